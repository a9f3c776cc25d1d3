import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCourseSummaryHref, getDayHref } from '@/hooks/navigation';
import type { Course } from '@/lib/catalogue/schemas/course';
import { getDayStatus, getNextDay, type LearnerState } from '@/lib/progress/courseStatus';

import { Button } from '../ui/Button';

interface NextDayButtonProps {
  course: Course;
  completedDay: number;
  learnerState: LearnerState;
}

/** Replaces the current screen with the next day, or with the course summary if no day is left. */
export function NextDayButton({ course, completedDay, learnerState }: NextDayButtonProps): ReactNode {
  const { t } = useTranslation();
  const day = getNextDay(course, completedDay, learnerState);
  if (day === null) {
    return (
      <Button
        variant="tonal"
        label={t('courses.seeSummary')}
        onPress={() => router.replace(getCourseSummaryHref(course))}
      />
    );
  }
  const isLocked = getDayStatus(course, day, learnerState).mark === 'locked';
  return (
    <Button
      variant="tonal"
      icon={isLocked ? 'lock' : undefined}
      label={t(day > completedDay ? 'lesson.goToDay' : 'lesson.goBackToDay', { day })}
      accessibilityHint={isLocked ? t('courses.locked') : undefined}
      onPress={() => router.replace(getDayHref(course, day, learnerState))}
    />
  );
}
