import { Mutex } from 'async-mutex';

import { createBillingError, type BillingErrorReason } from '@/lib/billing/billingError';

import type { PlayResponse, PlayStoreModule } from '../../../modules/store-billing';

/** Values of BillingClient.BillingResponseCode. */
export const RESPONSE_CODES = {
  featureNotSupported: -2,
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  serviceUnavailable: 2,
  billingUnavailable: 3,
  itemUnavailable: 4,
  error: 6,
  itemAlreadyOwned: 7,
  networkError: 12,
};

/** Any other failure code means that the store refused. */
const REASON_BY_CODE: Record<number, BillingErrorReason | undefined> = {
  [RESPONSE_CODES.userCanceled]: 'cancelled',
  [RESPONSE_CODES.serviceUnavailable]: 'network',
  [RESPONSE_CODES.networkError]: 'network',
  [RESPONSE_CODES.billingUnavailable]: 'unavailable',
  [RESPONSE_CODES.featureNotSupported]: 'unavailable',
  [RESPONSE_CODES.itemUnavailable]: 'unavailable',
  [RESPONSE_CODES.serviceDisconnected]: 'unavailable',
};

const TRANSIENT_CODES = [RESPONSE_CODES.serviceDisconnected, RESPONSE_CODES.error];
const RETRY_DELAYS_MS = [500, 2000];

export function assertResponseOk({ responseCode }: PlayResponse): void {
  if (responseCode === RESPONSE_CODES.ok) return;
  throw createBillingError(REASON_BY_CODE[responseCode] ?? 'refused', `Play Billing responseCode=${responseCode}`);
}

type RequestSender = <Response extends PlayResponse>(request: () => Promise<Response>) => Promise<Response>;

/** Returns a function that connects, sends `request`, retries transient failures and throws on any other failure. */
export function createRequestSender(nativeModule: PlayStoreModule): RequestSender {
  // Play rejects startConnection while another connection attempt is in progress.
  const connectionMutex = new Mutex();

  async function sendOnce(request: () => Promise<PlayResponse>): Promise<PlayResponse> {
    const connection = await connectionMutex.runExclusive(() => nativeModule.startConnection());
    return connection.responseCode === RESPONSE_CODES.ok ? request() : connection;
  }

  return async <Response extends PlayResponse>(request: () => Promise<Response>) => {
    let response = await sendOnce(request);
    for (const delayMs of RETRY_DELAYS_MS) {
      if (!TRANSIENT_CODES.includes(response.responseCode)) break;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      response = await sendOnce(request);
    }
    assertResponseOk(response);
    return response as Response;
  };
}
