import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/design/tokens';

import { Card } from './Card';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps {
  message: string;
  isError?: boolean;
  onRetry?(): void;
  onDismiss?(): void;
}

/** A notice that stays on screen and is announced to screen readers. */
export function Banner({ message, isError = false, onRetry, onDismiss }: BannerProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Card style={styles.banner}>
      <Icon name={isError ? 'alert-circle' : 'info'} color={isError ? 'destructive' : 'textSecondary'} />
      <Text role="alert" variant="caption" color="text" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {onRetry && <Chip label={t('common.retry')} onPress={onRetry} />}
      {onDismiss && <IconButton icon="x" label={t('common.dismiss')} onPress={onDismiss} style={styles.dismiss} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    gap: spacing.gutter,
  },
  message: { flex: 1 },
  dismiss: { marginHorizontal: -spacing.gutter },
});
