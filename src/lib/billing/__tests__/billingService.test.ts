import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { NetworkError } from '../billingError';

let billing, store, faults, clock;

beforeEach(() => {
  const environment = createNodeEnvironment();
  ({ store, faults, clock } = environment);
  billing = environment.services.billing;
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

async function getActiveIds() {
  return (await billing.getEntitlements()).filter(({ active }) => active).map(({ id }) => id);
}

function waitForCacheWrite() {
  return new Promise((resolve) => billing.addEntitlementListener(resolve));
}

describe('purchase', () => {
  test.each(['membership_monthly', 'membership_yearly'])('%s grants the membership', async (productId) => {
    expect(await billing.purchase(productId)).toMatchObject({ id: 'membership', kind: 'subscription', active: true });
  });

  test('a course grants a lifetime entitlement', async () => {
    expect(await billing.purchase('course_colour')).toMatchObject({
      id: 'course_colour',
      kind: 'lifetime',
      expiresAt: null,
    });
  });

  test.each(['purchaseRefused', 'purchaseCancelled', 'purchasePending'])('%s grants nothing', async (fault) => {
    faults.add(fault);
    await expect(billing.purchase('course_colour')).rejects.toThrow(fault);
    expect(await getActiveIds()).toEqual([]);
  });

  test('can be retried after a failure', async () => {
    faults.add('purchaseCancelled');
    await expect(billing.purchase('course_colour')).rejects.toMatchObject({ reason: 'cancelled' });
    faults.clear();
    expect(await billing.purchase('course_colour')).toMatchObject({ active: true });
  });

  test('an expired membership can be bought again', async () => {
    await billing.purchase('membership_monthly');
    clock.setTime('2027-03-01T00:00:00.000Z');
    expect(await billing.purchase('membership_yearly')).toMatchObject({
      active: true,
      expiresAt: '2028-03-01T00:00:00.000Z',
    });
  });

  test('a transaction that has already expired rejects as unconfirmed', async () => {
    const transaction = await store.purchaseProduct('membership_monthly');
    clock.setTime(transaction.expiresAt);
    jest.spyOn(store, 'purchaseProduct').mockResolvedValue(transaction);
    await expect(billing.purchase('membership_monthly')).rejects.toMatchObject({ reason: 'unconfirmed' });
  });

  test('a pending purchase is granted when the store approves it', async () => {
    store.account.pendingProductIds.push('course_colour');
    store.approvePendingPurchases();
    await waitForCacheWrite();
    expect(await getActiveIds()).toEqual(['course_colour']);
  });

  test('concurrent purchases of one product charge once', async () => {
    await Promise.all([billing.purchase('course_colour'), billing.purchase('course_colour')]);
    expect(store.account.transactions).toHaveLength(1);
  });

  test('a different product is refused while a purchase is in progress', async () => {
    const firstPurchase = billing.purchase('membership_yearly');
    await expect(billing.purchase('membership_monthly')).rejects.toMatchObject({ reason: 'busy' });
    await firstPurchase;
  });

  test('a member is not charged for a second plan', async () => {
    await billing.purchase('membership_yearly');
    await billing.purchase('membership_monthly');
    expect(store.account.transactions).toHaveLength(1);
  });

  test('a transaction is finished once its entitlement is stored', async () => {
    const finishTransaction = jest.spyOn(store, 'finishTransaction');
    await billing.purchase('course_colour');
    expect(finishTransaction.mock.calls).toEqual([[store.account.transactions[0].id]]);
  });

  test('a transaction stays unfinished if its entitlement cannot be stored', async () => {
    faults.add('databaseWrite');
    await expect(billing.purchase('course_colour')).rejects.toThrow('disk I/O error');
    expect(store.account.transactions[0].isFinished).toBe(false);
  });
});

test.each([
  ['getProducts', () => billing.getProducts(['course_colour'])],
  ['purchase', () => billing.purchase('course_colour')],
  ['restore', () => billing.restore()],
])(
  '%s rejects with NetworkError offline, even if the store would respond from its cache',
  async (_name, sendRequest) => {
    jest.spyOn(store, 'isOnline').mockResolvedValue(false);
    await expect(sendRequest()).rejects.toThrow(NetworkError);
  },
);

test('a removed entitlement listener is not called', async () => {
  const listener = jest.fn();
  const removeListener = billing.addEntitlementListener(listener);
  removeListener();
  await billing.purchase('course_colour');
  expect(listener).not.toHaveBeenCalled();
});

describe('cached entitlements offline', () => {
  test.each([
    { offsetMs: -1, expectedIds: ['membership'] },
    { offsetMs: 0, expectedIds: [] },
  ])('are $expectedIds at expiresAt + $offsetMs ms', async ({ offsetMs, expectedIds }) => {
    const { expiresAt } = await billing.purchase('membership_monthly');
    faults.add('offline');
    clock.setTime(expiresAt);
    clock.advanceTime(offsetMs);
    expect(await getActiveIds()).toEqual(expectedIds);
  });
});

describe('refreshEntitlements', () => {
  test('a refund removes the entitlement', async () => {
    await billing.purchase('course_colour');
    store.refundPurchases();
    await waitForCacheWrite();
    expect(await getActiveIds()).toEqual([]);
  });

  test('an earlier expiresAt from the store replaces the cached one', async () => {
    await billing.purchase('membership_yearly');
    store.expireSubscriptions();
    await waitForCacheWrite();
    expect(await getActiveIds()).toEqual([]);
  });

  test('a store error keeps the cache', async () => {
    await billing.purchase('course_colour');
    faults.add('storeUnavailable');
    await billing.refreshEntitlements();
    expect(await getActiveIds()).toEqual(['course_colour']);
  });

  test('an empty response from an offline store keeps the cache', async () => {
    await billing.purchase('course_colour');
    faults.add('offline');
    jest.spyOn(store, 'listTransactions').mockResolvedValue([]);
    await billing.refreshEntitlements();
    expect(await getActiveIds()).toEqual(['course_colour']);
  });

  test('a stale response does not erase a purchase made during the query', async () => {
    jest.spyOn(store, 'listTransactions').mockImplementationOnce(async () => {
      await billing.purchase('course_colour');
      return [];
    });
    await billing.refreshEntitlements();
    expect(await getActiveIds()).toEqual(['course_colour']);
  });

  test('a stale response does not erase the result of a later refresh', async () => {
    jest.spyOn(store, 'listTransactions').mockImplementationOnce(async () => {
      await store.purchaseProduct('course_colour');
      await billing.refreshEntitlements();
      return [];
    });
    await billing.refreshEntitlements();
    expect(await getActiveIds()).toEqual(['course_colour']);
  });

  test('an expired period listed after its renewal does not end the membership', async () => {
    await billing.purchase('membership_monthly');
    store.account.transactions.push({
      ...store.account.transactions[0],
      id: '1',
      expiresAt: '2026-01-01T00:00:00.000Z',
    });
    await billing.refreshEntitlements();
    expect(await getActiveIds()).toEqual(['membership']);
  });

  test('a finished transaction is not finished again', async () => {
    await store.finishTransaction((await store.purchaseProduct('course_colour')).id);
    const finishTransaction = jest.spyOn(store, 'finishTransaction');
    await billing.refreshEntitlements();
    expect(finishTransaction).not.toHaveBeenCalled();
  });

  test('a failed acknowledgement is retried', async () => {
    const finishTransaction = jest.spyOn(store, 'finishTransaction').mockRejectedValueOnce(new Error('timeout'));
    await billing.purchase('course_colour');
    await billing.refreshEntitlements();
    expect(finishTransaction.mock.calls).toEqual([['0'], ['0']]);
  });
});

test('restore returns a purchase that the store lists only after an account sync', async () => {
  jest.spyOn(store, 'syncAccount').mockImplementation(() => store.purchaseProduct('course_colour'));
  expect(await billing.restore()).toMatchObject([{ id: 'course_colour', active: true }]);
});
