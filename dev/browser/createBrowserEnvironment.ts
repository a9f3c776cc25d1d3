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
import { getBundledSampleUri } from '../sampleImages';
import { createBrowserMedia } from './browserMedia';

export async function createBrowserEnvironment(faults: Faults): Promise<DevEnvironment> {
  const database = createFaultyDatabase(openSqliteConnection, faults);
  const store = createFakeStore(systemClock, faults, localStorage);
  const catalogue = createCatalogue(loadBundledContent);
  const getSampleImageUri = (index: number): Promise<string> => getBundledSampleUri(catalogue, index);
  const media = await createBrowserMedia(faults, getSampleImageUri);
  return {
    getSampleImageUri,
    faults,
    store,
    services: {
      ...media,
      billing: createBillingService(store, database, systemClock),
      catalogue,
      clock: systemClock,
      createUuid: randomUUID,
      database,
    },
  };
}
