import type { TFunction } from 'i18next';

import { joinDetails } from '@/lib/text/joinDetails';
import { hasUnsavedChanges, type Work } from '@/lib/works/work';

export function formatWorkStatus(work: Work, t: TFunction): string {
  if (!work.currentVersion) return t('works.draft');
  return joinDetails(
    t('works.version', { number: work.currentVersion.number }),
    hasUnsavedChanges(work) && t('works.unsavedChanges'),
  );
}
