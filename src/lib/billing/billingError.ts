import { AppError } from '../errors';

export type BillingErrorReason =
  'network' | 'cancelled' | 'refused' | 'pending' | 'unavailable' | 'unconfirmed' | 'timeout' | 'busy';

export class BillingError extends AppError {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, message: string, options?: ErrorOptions) {
    super(`paywall.${reason}Error`, message, options);
    this.reason = reason;
  }
}

export class NetworkError extends BillingError {
  constructor(message: string, options?: ErrorOptions) {
    super('network', message, options);
  }
}

export function createBillingError(reason: BillingErrorReason, message: string, options?: ErrorOptions): BillingError {
  return reason === 'network' ? new NetworkError(message, options) : new BillingError(reason, message, options);
}
