import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';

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
    <Sheet
      title={title}
      message={message}
      buttons={
        <>
          <Button variant={isDestructive ? 'destructive' : 'primary'} label={confirmLabel} onPress={handleConfirm} />
          <Button variant="tonal" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
      onClose={onClose}
    />
  );
}
