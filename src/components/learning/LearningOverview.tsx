import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { RecordedLesson } from '@/lib/learning/recordedLessons';
import type { Work } from '@/lib/works/work';

import { ChipSelector } from '../ui/ChipSelector';
import { Text } from '../ui/Text';
import { Glossary } from './Glossary';
import { LessonRecordList } from './LessonRecordList';
import { PreferenceSummary } from './PreferenceSummary';
import { WorkList } from './WorkList';

const SECTION_NAMES = ['preferences', 'glossary', 'records', 'works'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export function LearningOverview({
  recordedLessons,
  works,
}: {
  recordedLessons: RecordedLesson[];
  works: Work[];
}): ReactNode {
  const { t } = useTranslation();
  const { gridWidth } = useLayout();
  const [sectionName, setSectionName] = useState<SectionName>('preferences');
  return (
    <>
      <View style={{ alignSelf: 'center', width: gridWidth, gap: spacing.sm, paddingBottom: spacing.xs }}>
        <Text role="heading" variant="title">
          {t('learning.title')}
        </Text>
        <ChipSelector
          options={SECTION_NAMES.map((value) => ({ value, label: t(`learning.${value}`) }))}
          value={sectionName}
          onChange={(value) => setSectionName(value)}
        />
      </View>
      {sectionName === 'preferences' && <PreferenceSummary recordedLessons={recordedLessons} />}
      {sectionName === 'glossary' && <Glossary recordedLessons={recordedLessons} />}
      {sectionName === 'records' && <LessonRecordList recordedLessons={recordedLessons} />}
      {sectionName === 'works' && <WorkList works={works} />}
    </>
  );
}
