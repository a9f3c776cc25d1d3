import { randomUUID } from 'expo-crypto';

import { createBillingService } from '@/lib/billing/billingService';
import { createCatalogue } from '@/lib/catalogue/catalogue';
import { loadBundledContent } from '@/services/device/bundledContent';
import { openSqliteConnection } from '@/services/device/sqliteConnection';
import { systemClock } from '@/services/device/systemClock';

import { createFakeStore } from '../billing.fake';
import { createFaultyDatabase } from '../database.fake';
import type { DevEnvironment } from '../environment';
import type { Faults } from '../faults';

export async function createBrowserEnvironment(faults: Faults): Promise<DevEnvironment> {
  const database = createFaultyDatabase(openSqliteConnection, faults);
  const store = createFakeStore(systemClock, faults, localStorage);
  return {
    faults,
    store,
    services: {
      billing: createBillingService(store, database, systemClock),
      catalogue: createCatalogue(loadBundledContent),
      clock: systemClock,
      createUuid: randomUUID,
      database,
    },
  };
}
