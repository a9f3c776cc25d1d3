import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { ImageSource } from '@/lib/media/storedPhoto';
import {
  addLessonPhotos,
  listAllLessonPhotos,
  listLessonPhotos,
  removeLessonPhoto,
  type LessonPhoto,
} from '@/lib/progress/lessonPhotos';
import { useServices } from '@/services/ServicesContext';

import { useScreenQuery } from './useScreenQuery';

export function useLessonPhotos(lessonId: string): UseQueryResult<LessonPhoto[]> {
  const { database } = useServices();
  return useScreenQuery(['lessonPhotos', lessonId], () => listLessonPhotos(database, lessonId));
}

export function useAllLessonPhotos(): UseQueryResult<LessonPhoto[]> {
  const { database } = useServices();
  return useScreenQuery(['allLessonPhotos'], () => listAllLessonPhotos(database));
}

export function useAddLessonPhotos(lesson: Lesson): UseMutationResult<void, Error, readonly ImageSource[]> {
  const services = useServices();
  return useMutation({ mutationFn: (sources) => addLessonPhotos(services, lesson, sources) });
}

export function useRemoveLessonPhoto(): UseMutationResult<void, Error, LessonPhoto> {
  const services = useServices();
  return useMutation({ mutationFn: (photo) => removeLessonPhoto(services, photo) });
}
