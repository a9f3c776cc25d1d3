import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { useWorks } from '@/hooks/useWorks';
import type { Course } from '@/lib/catalogue/schemas/course';
import { listChosenImageIds } from '@/lib/learning/chosenImages';
import { listLearnedTerms } from '@/lib/learning/glossary';
import type { RecordedLesson } from '@/lib/learning/recordedLessons';

import { TermChips } from '../lesson/TermChips';
import { ContentImageRow } from '../ui/ContentImageRow';
import { ScrollContent } from '../ui/ScrollContent';
import { Section } from '../ui/Section';
import { StampHeading } from '../ui/StampHeading';
import { LessonWorkCard } from '../works/LessonWorkCard';

/** recordedLessons holds the records of `course` only, in day order. */
export function CourseSummary({
  course,
  recordedLessons,
}: {
  course: Course;
  recordedLessons: RecordedLesson[];
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { textWidth } = useLayout();
  const { data: allWorks = [] } = useWorks();
  const works = allWorks.filter((work) => recordedLessons.some(({ lesson }) => lesson.id === work.lessonId));
  const imageIds = listChosenImageIds(recordedLessons);
  return (
    <ScrollContent hasBottomInset columnStyle={{ gap: spacing.xl, paddingTop: spacing.sm }}>
      <StampHeading
        imageId={course.coverImageId}
        overline={t('learning.courseFinished')}
        title={course.title[language]}
        message={t('learning.courseFinishedMessage')}
      />
      {works.length > 0 && (
        <Section title={t('learning.worksMade')}>
          {works.map((work) => (
            <LessonWorkCard key={work.lessonId} work={work} />
          ))}
        </Section>
      )}
      {imageIds.length > 0 && (
        <Section title={t('learning.imagesChosen')}>
          <ContentImageRow imageIds={imageIds} width={textWidth} />
        </Section>
      )}
      <Section title={t('lesson.wordsLearned')}>
        <TermChips terms={listLearnedTerms(recordedLessons).map(({ term }) => term)} />
      </Section>
    </ScrollContent>
  );
}
