import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui/ConfirmSheet';

export function PruneSheet(props: { onConfirm(): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('works.pruneTitle')}
      message={t('works.pruneMessage')}
      confirmLabel={t('works.pruneConfirm')}
      {...props}
    />
  );
}
