import type { UseQueryResult } from '@tanstack/react-query';

import { getDailyCase } from '@/lib/catalogue/cases';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';
import { useServices } from '@/services/ServicesContext';

import { useScreenQuery } from './useScreenQuery';

/** A query, so that the date is read again when the app returns to the foreground. */
export function useDailyCase(): UseQueryResult<DesignCase> {
  const { catalogue, clock } = useServices();
  return useScreenQuery(['dailyCase'], async () => getDailyCase(catalogue.listCases(), clock.getCurrentTime()));
}
