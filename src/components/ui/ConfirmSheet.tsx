import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called on cancel, and also before onConfirm. */
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="bodySmall" color="textSecondary">
        {message}
      </Text>
      <View style={{ gap: spacing.sm }}>
        <Button variant={isDestructive ? 'destructive' : 'primary'} label={confirmLabel} onPress={handleConfirm} />
        <Button variant="tonal" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
