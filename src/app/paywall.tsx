import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Paywall } from '@/components/paywall/Paywall';
import { Screen } from '@/components/ui/Screen';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { getDayHref } from '@/hooks/navigation';
import { useLearnerState } from '@/hooks/useProgress';
import { getDayStatus } from '@/lib/progress/courseStatus';
import { useServices } from '@/services/ServicesContext';

/** With lessonId, that day opens as soon as it is unlocked. With courseId, the course is offered but nothing opens. */
export default function PaywallScreen(): ReactNode {
  const { lessonId = '', courseId = '' } = useLocalSearchParams<{ lessonId?: string; courseId?: string }>();
  const { catalogue } = useServices();
  const learnerStateQuery = useLearnerState();
  const lesson = catalogue.findLesson(lessonId);
  const course = lesson ? catalogue.getCourseOfLesson(lesson) : catalogue.findCourse(courseId);
  return (
    <ScreenLoader query={learnerStateQuery}>
      {(learnerState) =>
        lesson && course && getDayStatus(course, lesson.day, learnerState).access === 'full' ? (
          <Redirect href={getDayHref(course, lesson.day, learnerState)} />
        ) : (
          <Screen topInset="modal">
            <Paywall course={course} firstPreviewDay={lesson?.day ?? 1} entitlements={learnerState.entitlements} />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}
