import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { useWork } from '@/hooks/useWorks';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { Work } from '@/lib/works/work';

import { LessonAccessGate } from '../lesson/LessonAccessGate';
import { ScreenLoader } from '../ui/ScreenLoader';

export interface WorkScreenProps {
  lesson: Lesson;
  work: Work;
}

/** Loads the work of the lesson that the route's lessonId names. */
export function WorkLoader({ component: Component }: { component: ComponentType<WorkScreenProps> }): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const workQuery = useWork(lessonId);
  return (
    <LessonAccessGate lessonId={lessonId}>
      {({ lesson }) => (
        <ScreenLoader query={workQuery}>
          {(work) => <Component key={lessonId} lesson={lesson} work={work} />}
        </ScreenLoader>
      )}
    </LessonAccessGate>
  );
}
