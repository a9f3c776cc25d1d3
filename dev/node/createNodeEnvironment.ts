import { randomUUID } from 'node:crypto';

import { createBillingService } from '@/lib/billing/billingService';

import { createFakeStore } from '../billing.fake';
import { createFakeClock, type FakeClock } from '../clock.fake';
import { createFaultyDatabase } from '../database.fake';
import type { DevEnvironment } from '../environment';
import type { Faults } from '../faults';
import { catalogue } from './contentLoader';
import { createNodeMedia, type NodeMediaServices } from './nodeMedia';
import { openSqlJsConnection } from './sqlJsConnection';

/** Returns the environment of a fresh install, for tests and benchmarks. */
export function createNodeEnvironment(): DevEnvironment & NodeMediaServices & { clock: FakeClock } {
  const faults: Faults = new Set();
  const clock = createFakeClock();
  const database = createFaultyDatabase(openSqlJsConnection, faults);
  const store = createFakeStore(clock, faults);
  const { getSampleImageUri, ...media } = createNodeMedia(faults);
  return {
    ...media,
    getSampleImageUri,
    faults,
    store,
    clock,
    services: {
      ...media,
      billing: createBillingService(store, database, clock),
      catalogue,
      clock,
      createUuid: randomUUID,
      database,
    },
  };
}
