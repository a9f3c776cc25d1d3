import { createAppStoreClient } from '../appStoreClient';

const transaction = { id: '7', productId: 'membership_monthly', isVerified: true, isRevoked: false };

function listTransactions(current, unfinished = []) {
  return createAppStoreClient({
    getCurrentEntitlements: async () => current,
    getUnfinishedTransactions: async () => unfinished,
  }).listTransactions();
}

function purchaseProduct(nativeResult) {
  return createAppStoreClient({ purchaseProduct: async () => nativeResult }).purchaseProduct('membership_monthly');
}

test.each([
  ['networkError', 'network'],
  ['userCancelled', 'cancelled'],
  ['notAvailableInStorefront', 'unavailable'],
  ['productUnavailable', 'unavailable'],
  ['systemError', 'unavailable'],
  ['purchaseNotAllowed', 'refused'],
  ['unknown', 'refused'],
])('error code %s maps to %s', async (code, reason) => {
  await expect(purchaseProduct(Promise.reject({ code }))).rejects.toMatchObject({ reason });
});

test.each([
  ['userCancelled', 'cancelled'],
  ['pending', 'pending'],
])('purchase status %s rejects as %s', async (status, reason) => {
  await expect(purchaseProduct({ status })).rejects.toMatchObject({ reason });
});

test('a verified purchase is returned unfinished', async () => {
  expect(await purchaseProduct({ status: 'success', transaction })).toMatchObject({ id: '7', isFinished: false });
});

test('an unverified purchase is rejected', async () => {
  const result = { status: 'success', transaction: { ...transaction, isVerified: false } };
  await expect(purchaseProduct(result)).rejects.toMatchObject({ reason: 'unconfirmed' });
});

test('an unverified entitlement is not listed', async () => {
  expect(await listTransactions([{ ...transaction, isVerified: false }])).toEqual([]);
});

test.each([
  ['null for a course', {}, null],
  ['the expiration time of a subscription', { expirationTime: Date.parse('2027-02-01') }, '2027-02-01T00:00:00.000Z'],
  [
    'the end of a grace period',
    { expirationTime: Date.parse('2027-02-01'), gracePeriodExpirationTime: Date.parse('2027-02-17') },
    '2027-02-17T00:00:00.000Z',
  ],
])('expiresAt is %s', async (_description, times, expiresAt) => {
  expect(await listTransactions([{ ...transaction, ...times }])).toMatchObject([{ expiresAt }]);
});

test('a refunded transaction is listed as revoked', async () => {
  expect(await listTransactions([], [{ ...transaction, isRevoked: true }])).toMatchObject([{ isRevoked: true }]);
});

test('a current entitlement that is not unfinished is listed as finished', async () => {
  expect(await listTransactions([transaction])).toMatchObject([{ isFinished: true }]);
});

test('a current entitlement that is unfinished is listed once, as unfinished', async () => {
  expect(await listTransactions([transaction], [transaction])).toMatchObject([{ isFinished: false }]);
});

test('cancelling the sign-in of a restore rejects as cancelled', async () => {
  const client = createAppStoreClient({ syncAccount: () => Promise.reject({ code: 'userCancelled' }) });
  await expect(client.syncAccount()).rejects.toMatchObject({ reason: 'cancelled' });
});
