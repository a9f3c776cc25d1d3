import { createBillingError } from '@/lib/billing/billingError';
import { getOfflineDeadline } from '@/lib/billing/offlineDeadline';
import { findPlan } from '@/lib/billing/products';

import type {
  PlayProduct,
  PlayProductType,
  PlayPurchase,
  PlayPurchasesResponse,
  PlayStoreModule,
} from '../../../modules/store-billing';
import type { Clock } from '../services';
import type { StoreClient, StoreProduct, StoreTransaction } from '../storeClient';
import { assertResponseOk, createRequestSender, RESPONSE_CODES } from './playStoreRequests';

const PRODUCT_TYPES: PlayProductType[] = ['subs', 'inapp'];
/** Purchase.PurchaseState.PURCHASED. */
const PURCHASED_STATE = 1;

type Offer = StoreProduct & { offerToken: string | null };

/** Returns the one-time price or the subscription's base plan, which is the offer without an offerId. */
function listBaseOffers({ productId: id, oneTimePrice, subscriptionOffers }: PlayProduct): Offer[] {
  if (oneTimePrice !== null) return [{ id, displayPrice: oneTimePrice, offerToken: null }];
  return subscriptionOffers
    .filter((offer) => offer.offerId === null)
    .map(({ recurringPrice, offerToken }) => ({ id, displayPrice: recurringPrice, offerToken }));
}

export function createPlayStoreClient(nativeModule: PlayStoreModule, clock: Clock): Omit<StoreClient, 'isOnline'> {
  const sendRequest = createRequestSender(nativeModule);

  function convertPurchase({ purchaseToken, productId, purchaseTime, isAcknowledged }: PlayPurchase): StoreTransaction {
    const plan = findPlan(productId);
    const expiresAt = plan
      ? getOfflineDeadline(new Date(purchaseTime), plan.periodMonths, clock.getCurrentTime()).toISOString()
      : null;
    return { id: purchaseToken, productId, expiresAt, isRevoked: false, isFinished: isAcknowledged };
  }

  async function queryOffers(productIds: string[]): Promise<Offer[]> {
    const offers: Offer[] = [];
    for (const productType of PRODUCT_TYPES) {
      const idsOfType = productIds.filter((id) => (findPlan(id) ? 'subs' : 'inapp') === productType);
      if (idsOfType.length === 0) continue;
      const { products } = await sendRequest(() => nativeModule.queryProducts(productType, idsOfType));
      offers.push(...products.flatMap(listBaseOffers));
    }
    return offers;
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    const responses = await Promise.all(
      PRODUCT_TYPES.map((productType) => sendRequest(() => nativeModule.queryPurchases(productType))),
    );
    return responses.flatMap((response) => response.purchases);
  }

  /** The flow is never retried, because a retry would show the payment sheet again. */
  async function runBillingFlow({ id, offerToken }: Offer): Promise<PlayPurchase[]> {
    let subscription: { remove(): void } | undefined;
    const response = await new Promise<PlayPurchasesResponse>((resolve, reject) => {
      subscription = nativeModule.addListener('onPurchasesUpdated', resolve);
      nativeModule.launchBillingFlow(id, offerToken).then(({ responseCode }) => {
        if (responseCode !== RESPONSE_CODES.ok) resolve({ responseCode, purchases: [] });
      }, reject);
    }).finally(() => subscription?.remove());

    if (response.responseCode === RESPONSE_CODES.itemAlreadyOwned) return queryPurchases();
    assertResponseOk(response);
    return response.purchases;
  }

  return {
    subscriptionManagementUrl: 'https://play.google.com/store/account/subscriptions',
    getProducts: queryOffers,
    addUpdateListener: (listener) => nativeModule.addListener('onPurchasesUpdated', listener),
    // Play has no separate sync: queryPurchases already answers for the signed-in account.
    syncAccount: () => Promise.resolve(),

    async purchaseProduct(productId) {
      const [offer] = await queryOffers([productId]);
      if (!offer) throw createBillingError('unavailable', `No offer for productId=${productId}`);
      const purchase = (await runBillingFlow(offer)).find((candidate) => candidate.productId === productId);
      if (!purchase || purchase.isSuspended)
        throw createBillingError('unconfirmed', `No active purchase of productId=${productId}`);
      if (purchase.purchaseState !== PURCHASED_STATE)
        throw createBillingError('pending', `purchaseState=${purchase.purchaseState}`);
      return convertPurchase(purchase);
    },

    async listTransactions() {
      const purchases = await queryPurchases();
      return purchases
        .filter((purchase) => purchase.purchaseState === PURCHASED_STATE && !purchase.isSuspended)
        .map(convertPurchase);
    },

    async finishTransaction(purchaseToken) {
      await sendRequest(() => nativeModule.acknowledgePurchase(purchaseToken));
    },
  };
}
