import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSettings, saveSetting, type Settings } from '@/lib/settings/settings';
import { useServices } from '@/services/ServicesContext';

export function useSettings(): UseQueryResult<Settings> {
  const { database } = useServices();
  return useQuery({ queryKey: ['settings'], queryFn: () => getSettings(database) });
}

export function useSaveSetting<Key extends keyof Settings>(key: Key): (value: Settings[Key]) => void {
  const { database } = useServices();
  const { mutate } = useMutation({
    mutationFn: ({ value }: { value: Settings[Key] }) => saveSetting(database, key, value),
  });
  return (value) => mutate({ value });
}
