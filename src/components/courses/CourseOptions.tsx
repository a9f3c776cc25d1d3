import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetCoursePaused } from '@/hooks/useProgress';
import { getCourseStatus, listAvailableVersions } from '@/lib/progress/courseStatus';
import { showToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

import { Chip, ChipGroup } from '../ui/Chip';
import type { CourseDetailProps } from './CourseDetail';

/** The secondary actions that apply to the course: pause or resume, switch version, and buy outright. */
export function CourseOptions({ course, learnerState }: CourseDetailProps): ReactNode {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const { mutate: setPaused } = useSetCoursePaused(course);
  const { badge, progress, currentDay } = getCourseStatus(course, learnerState);
  const otherVersions = listAvailableVersions(catalogue, course.id, learnerState.progressList).filter(
    ({ version }) => version !== course.version,
  );
  const canPause = progress !== undefined && !progress.isPaused && currentDay !== null;
  return (
    <ChipGroup>
      {canPause && (
        <Chip
          label={t('courses.pause')}
          onPress={() => setPaused(true, { onSuccess: () => showToast(t('courses.pausedToast')) })}
        />
      )}
      {progress?.isPaused && <Chip label={t('courses.resume')} onPress={() => setPaused(false)} />}
      {otherVersions.map(({ version }) => (
        <Chip
          key={version}
          label={t('courses.openVersion', { version })}
          onPress={() => router.setParams({ version })}
        />
      ))}
      {badge === 'member' && course.productId !== null && (
        <Chip
          label={t('courses.buyToKeep')}
          onPress={() => router.navigate({ pathname: '/paywall', params: { courseId: course.id } })}
        />
      )}
    </ChipGroup>
  );
}
