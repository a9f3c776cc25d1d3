import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { DAY_MS } from '@/lib/time';
import { useServices } from '@/services/ServicesContext';

/** A longer delay could overflow the 32-bit timer. After it elapses, the timer is set again. */
const MAX_TIMER_DELAY_MS = DAY_MS;

/** Keeps access current: on launch, on foreground, on a store update and at expiry, for which stores send no event. */
export function useEntitlementSync(): void {
  const { billing, clock } = useServices();
  const queryClient = useQueryClient();
  const { data: entitlements, dataUpdatedAt } = useQuery({
    queryKey: ['entitlements'],
    queryFn: billing.getEntitlements,
  });
  const expiresAt = entitlements?.find(
    (entitlement) => entitlement.active && entitlement.expiresAt !== null,
  )?.expiresAt;

  useEffect(() => {
    void billing.refreshEntitlements();
    return billing.addEntitlementListener(() => queryClient.invalidateQueries());
  }, [billing, queryClient]);

  useEffect(() => {
    function recheckAccess(): void {
      void queryClient.invalidateQueries();
      void billing.refreshEntitlements();
    }

    const subscription = AppState.addEventListener('change', (state) => state === 'active' && recheckAccess());
    const remainingMs = expiresAt ? Date.parse(expiresAt) - clock.getCurrentTime().getTime() : Infinity;
    const timer = setTimeout(recheckAccess, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [billing, clock, queryClient, expiresAt, dataUpdatedAt]);
}
