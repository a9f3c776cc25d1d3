export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
}

export interface StoreTransaction {
  id: string;
  productId: string;
  /** Null for a one-time purchase. */
  expiresAt: string | null;
  isRevoked: boolean;
  /** True once finished (App Store) or acknowledged (Google Play). */
  isFinished: boolean;
}

/** The platform store. Calls reject with BillingError. Pending, suspended and unverified purchases are never returned. */
export interface StoreClient {
  subscriptionManagementUrl: string;
  isOnline(): Promise<boolean>;
  /** Unknown ids are omitted. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string): Promise<StoreTransaction>;
  /** Returns what the account owns, and any unfinished transaction. */
  listTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** May prompt for sign-in, so only an explicit restore calls it. */
  syncAccount(): Promise<void>;
  /** `listener` is called when a transaction changes, such as on an approval, a renewal or a refund. */
  addUpdateListener(listener: () => void): void;
}
