import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  ENTRY_PAGE_SIZE,
  findEntry,
  listEntries,
  listRecentTags,
  type EntryCursor,
  type EntryFilter,
} from '@/lib/journal/entryRepository';
import type { JournalEntry } from '@/lib/journal/journalEntry';
import { deleteEntry, updateEntry, type EntryChanges } from '@/lib/journal/journalOperations';
import { useServices } from '@/services/ServicesContext';

import { useInitialQuery, useScreenQuery } from './useScreenQuery';

interface EntriesQuery {
  data: JournalEntry[] | undefined;
  error: Error | null;
  refetch(): unknown;
  loadNextPage(): void;
}

/** Returns the pages loaded so far as one list. The previous list stays visible while a new filter loads. */
export function useJournalEntries(filter: EntryFilter): EntriesQuery {
  const { database } = useServices();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['journalEntries', filter],
    queryFn: ({ pageParam }) => listEntries(database, filter, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (page): EntryCursor | null => page[ENTRY_PAGE_SIZE - 1] ?? null,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data, error, refetch, loadNextPage };
}

export function useJournalEntry(entryId: string): UseQueryResult<JournalEntry | null> {
  const { database } = useServices();
  return useScreenQuery(['journalEntry', entryId], () => findEntry(database, entryId));
}

export function useRecentTags(): string[] {
  const { database } = useServices();
  return useInitialQuery(['recentTags'], () => listRecentTags(database)).data ?? [];
}

export function useUpdateEntry(entryId: string): UseMutationResult<void, Error, EntryChanges> {
  const services = useServices();
  return useMutation({ mutationFn: (changes) => updateEntry(services, entryId, changes) });
}

export function useDeleteEntry(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (entryId) => deleteEntry(services, entryId) });
}
