import { DAY_MS } from '../time';

const MIN_OFFLINE_DURATION_MS = 3 * DAY_MS;

/** Adds calendar months in UTC. A day that the target month lacks becomes that month's last day. */
export function addMonths(date: Date, monthCount: number): Date {
  const result = new Date(date);
  result.setUTCMonth(date.getUTCMonth() + monthCount);
  if (result.getUTCDate() !== date.getUTCDate()) result.setUTCDate(0);
  return result;
}

/**
 * Google Play reports no expiry date. Returns the time until which a subscription that Play has just confirmed works
 * offline: the next billing anniversary, or three days from currentTime if that is later. It is not a renewal date.
 */
export function getOfflineDeadline(purchaseTime: Date, periodMonths: number, currentTime: Date): Date {
  let monthCount = periodMonths;
  while (addMonths(purchaseTime, monthCount) <= currentTime) monthCount += periodMonths;
  return new Date(
    Math.max(addMonths(purchaseTime, monthCount).getTime(), currentTime.getTime() + MIN_OFFLINE_DURATION_MS),
  );
}
