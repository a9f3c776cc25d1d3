import type { Clock } from '@/services/services';
import type { StoreClient, StoreProduct, StoreTransaction } from '@/services/storeClient';

import type { Database } from '../database/database';
import { BillingError, NetworkError } from './billingError';
import type { Entitlement } from './entitlement';
import { grantEntitlement, listEntitlements, replaceEntitlements } from './entitlementCache';
import { getEntitlementId } from './products';

export interface BillingService {
  subscriptionManagementUrl: string;
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Never charges twice: it joins a purchase of productId that is in progress, and returns an entitlement already held. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement[]>;
  /** Reads the cache, so it works offline. */
  getEntitlements(): Promise<Entitlement[]>;
  /** Updates the cache without prompting. Offline or on a store error the cache is unchanged; it never rejects. */
  refreshEntitlements(): Promise<void>;
  /** `listener` is called after each write to the cache. Returns the function that removes it. */
  addEntitlementListener(listener: () => void): () => void;
}

export function createBillingService(storeClient: StoreClient, database: Database, clock: Clock): BillingService {
  const listeners = new Set<() => void>();
  let cacheRevision = 0;
  let activePurchase: { productId: string; result: Promise<Entitlement> } | null = null;

  function getEntitlements(): Promise<Entitlement[]> {
    return listEntitlements(database, clock.getCurrentTime());
  }

  async function findActiveEntitlement(productId: string): Promise<Entitlement | undefined> {
    return (await getEntitlements()).find(({ id, active }) => active && id === getEntitlementId(productId));
  }

  /** Both stores can answer from a cache, so their errors do not reliably report being offline. */
  async function assertOnline(): Promise<void> {
    if (!(await storeClient.isOnline())) throw new NetworkError('The device has no network connection');
  }

  /** Call after storeTransactions are persisted. One that fails to finish is listed again by the next refresh. */
  function completeTransactions(storeTransactions: StoreTransaction[]): void {
    listeners.forEach((listener) => listener());
    for (const { id } of storeTransactions.filter(({ isFinished }) => !isFinished)) {
      storeClient.finishTransaction(id).catch((error: unknown) => console.warn('finishTransaction failed', error));
    }
  }

  async function synchronizeCache(): Promise<void> {
    const revisionBeforeQuery = cacheRevision;
    const storeTransactions = await storeClient.listTransactions();
    // A write during the query may be newer than its answer, which must not erase that write.
    if (cacheRevision !== revisionBeforeQuery) return synchronizeCache();
    cacheRevision += 1;
    await database.runTransaction((transaction) =>
      replaceEntitlements(transaction, storeTransactions, clock.getCurrentTime()),
    );
    completeTransactions(storeTransactions);
  }

  async function refreshEntitlements(): Promise<void> {
    try {
      if (await storeClient.isOnline()) await synchronizeCache();
    } catch (error) {
      console.warn('Entitlement refresh failed; the cache is unchanged', error);
    }
  }

  async function runPurchase(productId: string): Promise<Entitlement> {
    await assertOnline();
    const heldEntitlement = await findActiveEntitlement(productId);
    if (heldEntitlement) return heldEntitlement;

    const storeTransaction = await storeClient.purchaseProduct(productId);
    cacheRevision += 1;
    await grantEntitlement(database, storeTransaction, clock.getCurrentTime());
    completeTransactions([storeTransaction]);

    const entitlement = await findActiveEntitlement(productId);
    if (!entitlement)
      throw new BillingError('unconfirmed', `productId=${productId} has expiresAt=${storeTransaction.expiresAt}`);
    return entitlement;
  }

  storeClient.addUpdateListener(refreshEntitlements);

  return {
    subscriptionManagementUrl: storeClient.subscriptionManagementUrl,
    getEntitlements,
    refreshEntitlements,

    async getProducts(productIds) {
      await assertOnline();
      return storeClient.getProducts(productIds);
    },

    async purchase(productId) {
      activePurchase ??= { productId, result: runPurchase(productId).finally(() => (activePurchase = null)) };
      if (activePurchase.productId !== productId)
        throw new BillingError('busy', `A purchase of productId=${activePurchase.productId} is in progress`);
      return activePurchase.result;
    },

    async restore() {
      await assertOnline();
      await storeClient.syncAccount();
      await synchronizeCache();
      return getEntitlements();
    },

    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
