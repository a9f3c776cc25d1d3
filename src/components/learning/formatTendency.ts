import type { TFunction } from 'i18next';

import type { AxisSummary } from '@/lib/learning/preferences';

export function formatTendency({ axis, tendency }: AxisSummary, t: TFunction): string {
  if (tendency === null) return t('learning.choicesSoFar');
  return tendency === 'both' ? t(`evenSplitSentences.${axis}`) : t(`poleSentences.${tendency}`);
}
