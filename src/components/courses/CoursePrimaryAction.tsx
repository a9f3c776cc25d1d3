import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCourseSummaryHref, getDayHref } from '@/hooks/navigation';
import { getCourseStatus, getDayStatus } from '@/lib/progress/courseStatus';

import { Button } from '../ui/Button';
import type { CourseDetailProps } from './CourseDetail';

export function CoursePrimaryAction({ course, learnerState }: CourseDetailProps): ReactNode {
  const { t } = useTranslation();
  const { currentDay, progress } = getCourseStatus(course, learnerState);
  if (currentDay === null) {
    return <Button label={t('courses.seeSummary')} onPress={() => router.navigate(getCourseSummaryHref(course))} />;
  }
  const isLocked = getDayStatus(course, currentDay, learnerState).mark === 'locked';
  const openLabel = progress ? t('courses.continueDay', { day: currentDay }) : t('courses.start');
  return (
    <Button
      label={isLocked ? t('courses.unlock') : openLabel}
      onPress={() => router.navigate(getDayHref(course, currentDay, learnerState))}
    />
  );
}
