import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDayStatus } from '@/lib/progress/courseStatus';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import type { CourseDetailProps } from './CourseDetail';
import { DayRow } from './DayRow';

export function DayList({ course, learnerState }: CourseDetailProps): ReactNode {
  const { t } = useTranslation();
  const { catalogue } = useServices();

  function formatCaption(day: number): string {
    const { mark, isInProgress } = getDayStatus(course, day, learnerState);
    const dayLabel = t('courses.day', { day });
    if (isInProgress) return joinDetails(dayLabel, t('lesson.inProgress'));
    return joinDetails(dayLabel, mark === 'current' && t('courses.dayCurrent'));
  }

  return (
    <View>
      {catalogue.listLessons(course).map(({ day }) => (
        <DayRow key={day} course={course} day={day} learnerState={learnerState} caption={formatCaption(day)} />
      ))}
    </View>
  );
}
