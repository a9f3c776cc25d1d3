import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Work } from '@/lib/works/work';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

interface SaveBeforeExportSheetProps {
  work: Work;
  onSave(): void;
  onSkip(): void;
  onClose(): void;
}

export function SaveBeforeExportSheet({
  work: { currentVersion },
  onSave,
  onSkip,
  onClose,
}: SaveBeforeExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const actions: SheetAction[] = [{ title: t('works.saveAndExport'), icon: 'check', onPress: onSave }];
  if (currentVersion)
    actions.push({ title: t('works.exportSaved', { number: currentVersion.number }), icon: 'clock', onPress: onSkip });
  return <ActionSheet title={t('works.saveFirstTitle')} actions={actions} onClose={onClose} />;
}
