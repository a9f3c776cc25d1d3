import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';

/** Reads stored data for a screen. After a mutation it refetches at once if focused, otherwise on the next focus. */
export function useScreenQuery<Data>(queryKey: QueryKey, loadData: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn: loadData, subscribed: useIsFocused() });
}

/** Reads stored data once per mount, bypassing the cache. Editors take their initial value from it. */
export function useInitialQuery<Data>(queryKey: QueryKey, loadData: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey: [...queryKey, useId()], queryFn: loadData, staleTime: 'static', gcTime: 0 });
}
