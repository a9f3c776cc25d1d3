import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSettings, type Settings } from '@/lib/settings/settings';
import { useServices } from '@/services/ServicesContext';

export function useSettings(): UseQueryResult<Settings> {
  const { database } = useServices();
  return useQuery({ queryKey: ['settings'], queryFn: () => getSettings(database) });
}
