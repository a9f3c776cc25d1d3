import { randomUUID } from 'node:crypto';

import { createBillingService } from '@/lib/billing/billingService';

import { createFakeStore } from '../billing.fake';
import { createFakeClock, type FakeClock } from '../clock.fake';
import { createFaultyDatabase } from '../database.fake';
import type { DevEnvironment } from '../environment';
import type { Faults } from '../faults';
import { catalogue } from './contentLoader';
import { openSqlJsConnection } from './sqlJsConnection';

/** Returns the environment of a fresh install, for tests and benchmarks. */
export function createNodeEnvironment(): DevEnvironment & { clock: FakeClock } {
  const faults: Faults = new Set();
  const clock = createFakeClock();
  const database = createFaultyDatabase(openSqlJsConnection, faults);
  const store = createFakeStore(clock, faults);
  return {
    faults,
    store,
    clock,
    services: {
      billing: createBillingService(store, database, clock),
      catalogue,
      clock,
      createUuid: randomUUID,
      database,
    },
  };
}
