import { randomUUID } from 'expo-crypto';

import { createCatalogue } from '@/lib/catalogue/catalogue';
import { createDatabase } from '@/lib/database/database';

import type { Services } from '../services';
import { loadBundledContent } from './bundledContent';
import { openSqliteConnection } from './sqliteConnection';
import { systemClock } from './systemClock';

/** Returns every service except billing, whose store client the entry point chooses. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  return {
    catalogue: createCatalogue(loadBundledContent),
    clock: systemClock,
    createUuid: randomUUID,
    database: createDatabase(openSqliteConnection),
  };
}
