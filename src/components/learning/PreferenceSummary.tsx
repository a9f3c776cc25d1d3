import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/design/tokens';
import { listChosenImageIds } from '@/lib/learning/chosenImages';
import { summarizePreferences } from '@/lib/learning/preferences';
import type { RecordedLesson } from '@/lib/learning/recordedLessons';

import { ColumnList } from '../ui/ColumnList';
import { Text } from '../ui/Text';
import { ChosenImagesCard } from './ChosenImagesCard';
import { EmptySection } from './EmptySection';
import { PreferenceCard } from './PreferenceCard';

/** A card for each axis, then one for the choices that belong to no axis. */
export function PreferenceSummary({ recordedLessons }: { recordedLessons: RecordedLesson[] }): ReactNode {
  const { t } = useTranslation();
  const summaries = summarizePreferences(recordedLessons);
  const otherImageIds = listChosenImageIds(recordedLessons, ({ preferenceAxis }) => preferenceAxis === undefined);
  const items = otherImageIds.length > 0 ? [...summaries, { axis: null }] : summaries;
  const isAwaitingTendency = items.length > 0 && summaries.every(({ tendency }) => tendency === null);
  return (
    <ColumnList
      items={items}
      header={
        isAwaitingTendency && (
          <Text variant="bodySmall" color="textSecondary" style={{ paddingBottom: spacing.sm }}>
            {t('learning.tendencyHint')}
          </Text>
        )
      }
      itemGap={spacing.md}
      getKey={(item) => item.axis ?? 'other'}
      emptyState={<EmptySection sectionName="preferences" />}
      renderItem={(item) =>
        item.axis === null ? (
          <ChosenImagesCard
            overline={t('learning.imagesChosen')}
            title={t('learning.otherChoices')}
            imageIds={otherImageIds}
          />
        ) : (
          <PreferenceCard summary={item} />
        )
      }
    />
  );
}
