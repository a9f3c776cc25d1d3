import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Course } from '@/lib/catalogue/schemas/course';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { listCourseProgress, setCoursePaused } from '@/lib/progress/courseProgress';
import type { LearnerState } from '@/lib/progress/courseStatus';
import { EMPTY_LESSON_INPUT, type LessonInput, type LessonRecord } from '@/lib/progress/lessonRecord';
import { findLessonRecord, saveLessonRecord } from '@/lib/progress/lessonRecordRepository';
import { useServices } from '@/services/ServicesContext';

import { useAutosave, type Autosave } from './useAutosave';
import { useInitialQuery, useScreenQuery } from './useScreenQuery';

export type LessonEditor = Autosave<LessonInput>;

export function useLearnerState(): UseQueryResult<LearnerState> {
  const { database, billing } = useServices();
  return useScreenQuery(['learnerState'], async () => ({
    progressList: await listCourseProgress(database),
    entitlements: await billing.getEntitlements(),
  }));
}

export function useSetCoursePaused(course: Course): UseMutationResult<void, Error, boolean> {
  const { database } = useServices();
  return useMutation({ mutationFn: (isPaused) => setCoursePaused(database, course, isPaused) });
}

/** `record` is null for a lesson that is not started. */
export function useInitialLessonRecord(lessonId: string): UseQueryResult<{ record: LessonRecord | null }> {
  const { database } = useServices();
  return useInitialQuery(['lessonRecord', lessonId], async () => ({
    record: await findLessonRecord(database, lessonId),
  }));
}

export function useLessonEditor(lesson: Lesson, initialRecord: LessonRecord | null): LessonEditor {
  const services = useServices();
  return useAutosave<LessonInput>(initialRecord ?? EMPTY_LESSON_INPUT, (changes) =>
    saveLessonRecord(services, lesson, changes),
  );
}

/** Completes the lesson or starts a redo. Both return the player to its first step. */
export function useSetLessonStatus(lesson: Lesson): UseMutationResult<LessonRecord, Error, LessonInput['status']> {
  const services = useServices();
  return useMutation({ mutationFn: (status) => saveLessonRecord(services, lesson, { status, stepId: null }) });
}
