import { BillingError, NetworkError } from '@/lib/billing/billingError';
import { addMonths } from '@/lib/billing/offlineDeadline';
import { findPlan } from '@/lib/billing/products';
import { COURSE_THEMES } from '@/lib/catalogue/schemas/course';
import type { Clock } from '@/services/services';
import type { StoreClient, StoreProduct, StoreTransaction } from '@/services/storeClient';

import type { Faults } from './faults';

/** Longer than the paywall's timeout. */
export const SLOW_RESPONSE_MS = 25_000;

const ACCOUNT_KEY = 'fakeStoreAccount';

const PRODUCTS: StoreProduct[] = [
  { id: 'membership_yearly', displayPrice: '$29.99' },
  { id: 'membership_monthly', displayPrice: '$4.99' },
  ...COURSE_THEMES.map((theme) => ({ id: `course_${theme}`, displayPrice: '$9.99' })),
];

interface StoreAccount {
  /** One per charge. */
  transactions: StoreTransaction[];
  pendingProductIds: string[];
}

export interface FakeStore extends StoreClient {
  account: StoreAccount;
  approvePendingPurchases(): void;
  refundPurchases(): void;
  expireSubscriptions(): void;
}

/** The account is held outside the app's database, in memory and in `storage` if given, so it survives a reinstall. */
export function createFakeStore(
  clock: Clock,
  faults: Faults,
  storage?: Pick<Storage, 'getItem' | 'setItem'>,
): FakeStore {
  const storedAccount = storage?.getItem(ACCOUNT_KEY);
  const account: StoreAccount = storedAccount ? JSON.parse(storedAccount) : { transactions: [], pendingProductIds: [] };
  let updateListener: (() => void) | undefined;

  function saveAccount(): void {
    storage?.setItem(ACCOUNT_KEY, JSON.stringify(account));
  }

  function publishUpdate(): void {
    saveAccount();
    updateListener?.();
  }

  async function simulateRequest(): Promise<void> {
    if (faults.has('offline')) throw new NetworkError('fault=offline');
    if (faults.has('storeUnavailable')) throw new BillingError('unavailable', 'fault=storeUnavailable');
    if (faults.has('storeSlow')) await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  function chargeAccount(productId: string): StoreTransaction {
    const plan = findPlan(productId);
    const expiresAt = plan ? addMonths(clock.getCurrentTime(), plan.periodMonths).toISOString() : null;
    const transaction = {
      id: String(account.transactions.length),
      productId,
      expiresAt,
      isRevoked: false,
      isFinished: false,
    };
    account.transactions.push(transaction);
    saveAccount();
    return transaction;
  }

  return {
    account,
    subscriptionManagementUrl: 'about:blank',
    isOnline: async () => !faults.has('offline'),
    syncAccount: simulateRequest,

    async getProducts(productIds) {
      await simulateRequest();
      return PRODUCTS.filter(({ id }) => productIds.includes(id));
    },

    async purchaseProduct(productId) {
      await simulateRequest();
      if (faults.has('purchaseRefused')) throw new BillingError('refused', 'fault=purchaseRefused');
      if (faults.has('purchaseCancelled')) throw new BillingError('cancelled', 'fault=purchaseCancelled');
      if (!faults.has('purchasePending')) return chargeAccount(productId);
      if (!account.pendingProductIds.includes(productId)) account.pendingProductIds.push(productId);
      saveAccount();
      throw new BillingError('pending', 'fault=purchasePending');
    },

    async listTransactions() {
      const transactionsAtRequestTime = account.transactions.map((transaction) => ({ ...transaction }));
      await simulateRequest();
      return transactionsAtRequestTime;
    },

    async finishTransaction(transactionId) {
      await simulateRequest();
      account.transactions[Number(transactionId)].isFinished = true;
      saveAccount();
    },

    addUpdateListener(listener) {
      updateListener = listener;
    },

    approvePendingPurchases() {
      account.pendingProductIds.splice(0).forEach(chargeAccount);
      publishUpdate();
    },

    refundPurchases() {
      for (const transaction of account.transactions) transaction.isRevoked = true;
      publishUpdate();
    },

    expireSubscriptions() {
      for (const transaction of account.transactions) transaction.expiresAt &&= clock.getCurrentTime().toISOString();
      publishUpdate();
    },
  };
}
