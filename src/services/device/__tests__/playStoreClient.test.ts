import { createFakeClock } from '../../../../dev/clock.fake';
import { createPlayStoreClient } from '../playStoreClient';

const PRODUCT_ID = 'membership_monthly';
const product = {
  productId: PRODUCT_ID,
  oneTimePrice: null,
  subscriptionOffers: [
    { offerId: 'promotion', offerToken: 'promotion-token', recurringPrice: '£1.99' },
    { offerId: null, offerToken: 'base-token', recurringPrice: '£4.99' },
  ],
};
const purchase = {
  purchaseToken: 'token',
  productId: PRODUCT_ID,
  purchaseTime: Date.parse('2026-10-31'),
  purchaseState: 1,
  isAcknowledged: false,
  isSuspended: false,
};

let nativeModule, client;

beforeEach(() => {
  nativeModule = {
    startConnection: jest.fn(async () => ({ responseCode: 0 })),
    queryProducts: jest.fn(async () => ({ responseCode: 0, products: [product] })),
    queryPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(async () => ({ responseCode: 0 })),
    launchBillingFlow: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  client = createPlayStoreClient(nativeModule, createFakeClock('2027-01-09'));
});

function setFlowResult(responseCode, purchases = []) {
  nativeModule.launchBillingFlow.mockImplementation(async () => {
    const [, listener] = nativeModule.addListener.mock.lastCall;
    setTimeout(() => listener({ responseCode, purchases }));
    return { responseCode: 0 };
  });
}

function setSubscriptions(purchases) {
  nativeModule.queryPurchases.mockImplementation(async (productType) => ({
    responseCode: 0,
    purchases: productType === 'subs' ? purchases : [],
  }));
}

test('plans and courses are queried with their own product type', async () => {
  await client.getProducts([PRODUCT_ID, 'course_colour']);
  expect(nativeModule.queryProducts.mock.calls).toEqual([
    ['subs', [PRODUCT_ID]],
    ['inapp', ['course_colour']],
  ]);
});

test('the price is that of the offer without an offerId', async () => {
  expect(await client.getProducts([PRODUCT_ID])).toMatchObject([{ displayPrice: '£4.99' }]);
});

test('a purchase uses the token of the base plan', async () => {
  setFlowResult(0, [purchase]);
  await client.purchaseProduct(PRODUCT_ID);
  expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(PRODUCT_ID, 'base-token');
});

test.each([
  [-2, 'unavailable'],
  [-1, 'unavailable'],
  [1, 'cancelled'],
  [2, 'network'],
  [3, 'unavailable'],
  [4, 'unavailable'],
  [5, 'refused'],
  [6, 'refused'],
  [12, 'network'],
])('responseCode %d maps to %s', async (responseCode, reason) => {
  setFlowResult(responseCode);
  await expect(client.purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({ reason });
});

test('a flow that fails to launch rejects without waiting for an event', async () => {
  nativeModule.launchBillingFlow.mockResolvedValue({ responseCode: 3 });
  await expect(client.purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({ reason: 'unavailable' });
});

test('responseCode 7 returns the purchase that is already owned', async () => {
  setFlowResult(7);
  setSubscriptions([purchase]);
  expect(await client.purchaseProduct(PRODUCT_ID)).toMatchObject({ id: 'token' });
});

test('a pending purchase rejects as pending', async () => {
  setFlowResult(0, [{ ...purchase, purchaseState: 2 }]);
  await expect(client.purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({ reason: 'pending' });
});

test.each([{ purchaseState: 2 }, { isSuspended: true }])('a purchase with %j is not listed', async (fields) => {
  setSubscriptions([{ ...purchase, ...fields }]);
  expect(await client.listTransactions()).toEqual([]);
});

test('a subscription expires at its next anniversary', async () => {
  setSubscriptions([purchase]);
  expect(await client.listTransactions()).toMatchObject([{ expiresAt: '2027-01-31T00:00:00.000Z' }]);
});

test.each([-1, 6])('a request that fails with responseCode %d is retried', async (responseCode) => {
  nativeModule.acknowledgePurchase.mockResolvedValueOnce({ responseCode });
  await client.finishTransaction('token');
  expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
});

test('a failed connection rejects instead of listing no purchases', async () => {
  nativeModule.startConnection.mockResolvedValue({ responseCode: 3 });
  await expect(client.listTransactions()).rejects.toMatchObject({ reason: 'unavailable' });
});
