import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { BillingError } from '@/lib/billing/billingError';
import type { Entitlement } from '@/lib/billing/entitlement';
import { rejectAfterTimeout } from '@/lib/rejectAfterTimeout';
import { showErrorToast, showToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';
import type { StoreProduct } from '@/services/storeClient';

import { playHaptic } from './haptics';

const STORE_TIMEOUT_MS = 20_000;

function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return rejectAfterTimeout(
    request,
    STORE_TIMEOUT_MS,
    new BillingError('timeout', `No store response in ${STORE_TIMEOUT_MS} ms`),
  );
}

export function useProducts(productIds: string[]): UseQueryResult<StoreProduct[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products', productIds],
    queryFn: () => applyStoreTimeout(billing.getProducts(productIds)),
    // 'static' exempts the query from the invalidation that follows each mutation.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function usePurchase(): UseMutationResult<Entitlement, Error, string> {
  const { billing } = useServices();
  return useMutation({
    mutationFn: (productId) => applyStoreTimeout(billing.purchase(productId)),
    meta: { hasInlineError: true },
    onSuccess: () => playHaptic('success'),
  });
}

export function useRestorePurchases(): UseMutationResult<Entitlement[], Error, void> {
  const { t } = useTranslation();
  const { billing } = useServices();
  return useMutation({
    mutationFn: () => applyStoreTimeout(billing.restore()),
    onSuccess: (entitlements) =>
      showToast(t(entitlements.some(({ active }) => active) ? 'paywall.restored' : 'paywall.nothingToRestore')),
  });
}

export function useOpenSubscriptionManagement(): () => void {
  const { billing } = useServices();
  return () => Linking.openURL(billing.subscriptionManagementUrl).catch(showErrorToast);
}
