import { createBillingError, type BillingErrorReason } from '@/lib/billing/billingError';

import type { AppStoreModule, AppStoreTransaction } from '../../../modules/store-billing';
import type { StoreClient, StoreTransaction } from '../storeClient';

/** Keyed by error code or purchase status. Any other value means that the store refused. */
const REASON_BY_CODE: Record<string, BillingErrorReason | undefined> = {
  networkError: 'network',
  userCancelled: 'cancelled',
  pending: 'pending',
  notAvailableInStorefront: 'unavailable',
  productUnavailable: 'unavailable',
  systemError: 'unavailable',
};

function throwStoreError(error: { code: string }): never {
  throw createBillingError(REASON_BY_CODE[error.code] ?? 'refused', `StoreKit code=${error.code}`, { cause: error });
}

function convertTransaction(transaction: AppStoreTransaction, isFinished: boolean): StoreTransaction {
  const { id, productId, isRevoked, expirationTime, gracePeriodExpirationTime = 0 } = transaction;
  const expiresAt =
    expirationTime === undefined ? null : new Date(Math.max(expirationTime, gracePeriodExpirationTime)).toISOString();
  return { id, productId, expiresAt, isRevoked, isFinished };
}

export function createAppStoreClient(nativeModule: AppStoreModule): Omit<StoreClient, 'isOnline'> {
  return {
    subscriptionManagementUrl: 'https://apps.apple.com/account/subscriptions',
    getProducts: (productIds) => nativeModule.getProducts(productIds).catch(throwStoreError),
    finishTransaction: (transactionId) => nativeModule.finishTransaction(transactionId),
    syncAccount: () => nativeModule.syncAccount().catch(throwStoreError),
    addUpdateListener: (listener) => nativeModule.addListener('onTransactionUpdated', listener),

    async purchaseProduct(productId) {
      const result = await nativeModule.purchaseProduct(productId).catch(throwStoreError);
      if (result.status !== 'success') throwStoreError({ code: result.status });
      if (!result.transaction.isVerified)
        throw createBillingError('unconfirmed', `Unverified transaction for productId=${productId}`);
      return convertTransaction(result.transaction, false);
    },

    async listTransactions() {
      const [current, unfinished] = await Promise.all([
        nativeModule.getCurrentEntitlements(),
        nativeModule.getUnfinishedTransactions(),
      ]);
      const unfinishedIds = new Set(unfinished.map(({ id }) => id));
      return [...current.filter(({ id }) => !unfinishedIds.has(id)), ...unfinished]
        .filter((transaction) => transaction.isVerified)
        .map((transaction) => convertTransaction(transaction, !unfinishedIds.has(transaction.id)));
    },
  };
}
