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

let nativeModule, client, removeListener;

beforeEach(() => {
  removeListener = jest.fn();
  nativeModule = {
    startConnection: jest.fn(async () => ({ responseCode: 0 })),
    queryProducts: jest.fn(async () => ({ responseCode: 0, products: [product] })),
    queryPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(async () => ({ responseCode: 0 })),
    launchBillingFlow: jest.fn(),
    addListener: jest.fn(() => ({ remove: removeListener })),
  };
  client = createPlayStoreClient(nativeModule, createFakeClock('2027-01-09'));
});

afterEach(() => jest.useRealTimers());

function setFlowResult(responseCode, purchases = []) {
  nativeModule.launchBillingFlow.mockImplementation(async () => {
    const [, listener] = nativeModule.addListener.mock.lastCall;
    setTimeout(() => listener({ responseCode, purchases }));
    return { responseCode: 0 };
  });
}

function setPurchases(ownedProductType, purchases) {
  nativeModule.queryPurchases.mockImplementation(async (productType) => ({
    responseCode: 0,
    purchases: productType === ownedProductType ? purchases : [],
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

test('the price of a course is its one-time price', async () => {
  const course = { productId: 'course_colour', oneTimePrice: '£9.99', subscriptionOffers: [] };
  nativeModule.queryProducts.mockResolvedValue({ responseCode: 0, products: [course] });
  expect(await client.getProducts(['course_colour'])).toMatchObject([{ id: 'course_colour', displayPrice: '£9.99' }]);
});

test('buying a product that the store omits rejects as unavailable', async () => {
  nativeModule.queryProducts.mockResolvedValue({ responseCode: 0, products: [] });
  await expect(client.purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({ reason: 'unavailable' });
});

test('a completed flow removes its listener', async () => {
  setFlowResult(0, [purchase]);
  await client.purchaseProduct(PRODUCT_ID);
  expect(removeListener).toHaveBeenCalledTimes(1);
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
  [8, 'refused'],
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
  setPurchases('subs', [purchase]);
  expect(await client.purchaseProduct(PRODUCT_ID)).toMatchObject({ id: 'token' });
});

test.each([
  [{ purchaseState: 2 }, 'pending'],
  [{ isSuspended: true }, 'unconfirmed'],
])('a flow that returns a purchase with %j rejects as %s', async (fields, reason) => {
  setFlowResult(0, [{ ...purchase, ...fields }]);
  await expect(client.purchaseProduct(PRODUCT_ID)).rejects.toMatchObject({ reason });
});

test.each([{ purchaseState: 2 }, { isSuspended: true }])('a purchase with %j is not listed', async (fields) => {
  setPurchases('subs', [{ ...purchase, ...fields }]);
  expect(await client.listTransactions()).toEqual([]);
});

test('a subscription expires at its next anniversary', async () => {
  setPurchases('subs', [purchase]);
  expect(await client.listTransactions()).toMatchObject([{ expiresAt: '2027-01-31T00:00:00.000Z' }]);
});

test('a course is listed without an expiry', async () => {
  setPurchases('inapp', [{ ...purchase, productId: 'course_colour' }]);
  expect(await client.listTransactions()).toMatchObject([{ productId: 'course_colour', expiresAt: null }]);
});

test.each([false, true])('isAcknowledged=%s is listed as isFinished', async (isAcknowledged) => {
  setPurchases('subs', [{ ...purchase, isAcknowledged }]);
  expect(await client.listTransactions()).toMatchObject([{ isFinished: isAcknowledged }]);
});

test.each([-1, 6])('a request that fails with responseCode %d is retried', async (responseCode) => {
  jest.useFakeTimers();
  nativeModule.acknowledgePurchase.mockResolvedValueOnce({ responseCode });
  await Promise.all([client.finishTransaction('token'), jest.runAllTimersAsync()]);
  expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token'], ['token']]);
});

test('a request that fails with a permanent responseCode is not retried', async () => {
  nativeModule.acknowledgePurchase.mockResolvedValueOnce({ responseCode: 5 });
  await expect(client.finishTransaction('token')).rejects.toMatchObject({ reason: 'refused' });
});

test('concurrent requests start one connection at a time', async () => {
  jest.useFakeTimers();
  nativeModule.startConnection.mockReturnValue(new Promise(() => {}));
  void client.finishTransaction('first-token');
  void client.finishTransaction('second-token');
  await jest.runAllTimersAsync();
  expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
});

test('a failed connection rejects instead of listing no purchases', async () => {
  nativeModule.startConnection.mockResolvedValue({ responseCode: 3 });
  await expect(client.listTransactions()).rejects.toMatchObject({ reason: 'unavailable' });
});
