import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { useInitialLessonRecord } from '@/hooks/useProgress';
import type { LessonRecord } from '@/lib/progress/lessonRecord';

import { ScreenLoader } from '../ui/ScreenLoader';
import { LessonAccessGate, type AccessibleLesson } from './LessonAccessGate';

export interface LessonScreenProps extends AccessibleLesson {
  initialRecord: LessonRecord | null;
}

/** Loads the lesson that the route's lessonId names, with its record. */
export function LessonLoader({ component: Component }: { component: ComponentType<LessonScreenProps> }): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const recordQuery = useInitialLessonRecord(lessonId);
  return (
    <LessonAccessGate lessonId={lessonId}>
      {(accessibleLesson) => (
        <ScreenLoader query={recordQuery}>
          {({ record }) => <Component key={lessonId} {...accessibleLesson} initialRecord={record} />}
        </ScreenLoader>
      )}
    </LessonAccessGate>
  );
}
