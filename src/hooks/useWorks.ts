import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { ImageSource } from '@/lib/media/storedPhoto';
import { showToast } from '@/lib/state/toastStore';
import type { Work, WorkText, WorkVersion } from '@/lib/works/work';
import { addDraftImages, moveDraftImage, removeDraftImage, saveWorkText } from '@/lib/works/workDraft';
import { getWork, listWorks, listWorkVersions } from '@/lib/works/workRepository';
import { restoreWorkVersion, saveWorkVersion } from '@/lib/works/workVersions';
import { useServices } from '@/services/ServicesContext';

import { playHaptic } from './haptics';
import { useAutosave, type Autosave } from './useAutosave';
import { useScreenQuery } from './useScreenQuery';

/** Each mount has its own query, because the editor must not take its initial text from a stale cache. */
export function useWork(lessonId: string): UseQueryResult<Work> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['work', lessonId, useId()],
    queryFn: () => database.runTransaction((transaction) => getWork(transaction, lessonId)),
    gcTime: 0,
  });
}

export function useWorks(): UseQueryResult<Work[]> {
  const { database } = useServices();
  return useScreenQuery(['works'], () => listWorks(database));
}

export function useWorkVersions(lessonId: string): UseQueryResult<WorkVersion[]> {
  const { database } = useServices();
  return useScreenQuery(['workVersions', lessonId], () => listWorkVersions(database, lessonId));
}

export function useWorkText(lesson: Lesson, work: Work): Autosave<WorkText> {
  const services = useServices();
  return useAutosave({ title: work.title, caption: work.draft.caption }, (changes) =>
    saveWorkText(services, lesson, changes),
  );
}

export function useAddDraftImages(lesson: Lesson): UseMutationResult<void, Error, ImageSource[]> {
  const services = useServices();
  return useMutation({ mutationFn: (sources) => addDraftImages(services, lesson, sources) });
}

export function useRemoveDraftImage(lesson: Lesson): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (path) => removeDraftImage(services, lesson, path) });
}

export function useMoveDraftImage(
  lesson: Lesson,
): UseMutationResult<void, Error, { path: string; targetIndex: number }> {
  const services = useServices();
  return useMutation({ mutationFn: ({ path, targetIndex }) => moveDraftImage(services, lesson, path, targetIndex) });
}

/** Creates a version from the draft, or from the version whose number is given. */
export function useCreateVersion(
  lesson: Lesson,
  onCreated?: () => void,
): UseMutationResult<number, Error, number | 'draft'> {
  const { t } = useTranslation();
  const services = useServices();
  return useMutation({
    mutationFn: (source) =>
      source === 'draft' ? saveWorkVersion(services, lesson) : restoreWorkVersion(services, lesson, source),
    onSuccess(number) {
      playHaptic('success');
      showToast(t('works.versionSaved', { number }));
      onCreated?.();
    },
  });
}
