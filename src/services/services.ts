import type { BillingService } from '@/lib/billing/billingService';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import type { Database } from '@/lib/database/database';

export interface Clock {
  getCurrentTime(): Date;
}

/** Everything that an entry point provides. Functions in lib/ take a `Pick` of the services that they use. */
export interface Services {
  billing: BillingService;
  catalogue: Catalogue;
  clock: Clock;
  createUuid(): string;
  database: Database;
}
