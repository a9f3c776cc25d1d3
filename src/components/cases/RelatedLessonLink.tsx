import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { useLearnerState } from '@/hooks/useProgress';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { DayRow } from '../courses/DayRow';
import { Section } from '../ui/Section';

export function RelatedLessonLink({ designCase }: { designCase: DesignCase }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: learnerState } = useLearnerState();
  const { courseId, day } = designCase.relatedLesson;
  const course = useServices().catalogue.findCourse(courseId);
  if (!course || !learnerState) return null;
  return (
    <Section title={t('cases.relatedLesson')}>
      <DayRow
        course={course}
        day={day}
        learnerState={learnerState}
        caption={joinDetails(course.title[language], t('courses.day', { day }))}
        hasDivider={false}
      />
    </Section>
  );
}
