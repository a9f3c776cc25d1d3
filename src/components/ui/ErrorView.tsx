import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/design/tokens';
import { AppError } from '@/lib/errors';

import { Button } from './Button';
import { MessageView } from './MessageView';

interface ErrorViewProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorView({ title, error, onRetry }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const message = t(error instanceof AppError ? error.messageKey : 'common.retryMessage');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MessageView icon="alert-circle" title={title} message={message}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </MessageView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.lg } });
