import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DiscardDraftSheetProps {
  isNewEntry: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function DiscardDraftSheet({ isNewEntry, onConfirm, onClose }: DiscardDraftSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t(isNewEntry ? 'journal.discardStampTitle' : 'journal.discardChangesTitle')}
      message={t(isNewEntry ? 'journal.discardStampMessage' : 'journal.discardChangesMessage')}
      confirmLabel={t(isNewEntry ? 'journal.discardStamp' : 'journal.discardChanges')}
      cancelLabel={t('journal.keepEditing')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
