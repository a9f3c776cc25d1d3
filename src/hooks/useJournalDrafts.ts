import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { findEditableDraft, listDrafts, updateDraft } from '@/lib/journal/draftRepository';
import type { DraftChanges, JournalDraft } from '@/lib/journal/journalEntry';
import { createDraft, discardDraft, saveDraft, type DraftRequest } from '@/lib/journal/journalOperations';
import { useServices } from '@/services/ServicesContext';

import { useAutosave, type Autosave } from './useAutosave';
import { useInitialQuery, useScreenQuery } from './useScreenQuery';

export function useJournalDrafts(): JournalDraft[] {
  const { database } = useServices();
  return useScreenQuery(['journalDrafts'], () => listDrafts(database)).data ?? [];
}

export function useInitialDraft(entryId: string): UseQueryResult<Awaited<ReturnType<typeof findEditableDraft>>> {
  const { database } = useServices();
  return useInitialQuery(['journalDraft', entryId], () => findEditableDraft(database, entryId));
}

export function useDraftEditor(initialDraft: JournalDraft): Autosave<JournalDraft> {
  const { database } = useServices();
  return useAutosave(initialDraft, (changes) => updateDraft(database, initialDraft.id, changes));
}

export function useCreateDraft(meta?: { hasInlineError: boolean }): UseMutationResult<string, Error, DraftRequest> {
  const services = useServices();
  return useMutation({ mutationFn: (request) => createDraft(services, request), meta });
}

export function useUpdateDraft(entryId: string): UseMutationResult<void, Error, DraftChanges> {
  const { database } = useServices();
  return useMutation({ mutationFn: (changes) => updateDraft(database, entryId, changes) });
}

export function useSaveDraft(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (entryId) => saveDraft(services, entryId), meta: { hasInlineError: true } });
}

export function useDiscardDraft(): UseMutationResult<void, Error, JournalDraft> {
  const services = useServices();
  return useMutation({ mutationFn: (draft) => discardDraft(services, draft) });
}
