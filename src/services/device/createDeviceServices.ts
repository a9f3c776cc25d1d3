import { randomUUID } from 'expo-crypto';

import { createCatalogue } from '@/lib/catalogue/catalogue';
import { createDatabase } from '@/lib/database/database';

import type { Services } from '../services';
import { loadBundledContent } from './bundledContent';
import { camera } from './camera';
import { fileStore } from './fileStore';
import { imageProcessor } from './imageProcessor';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';
import { openSqliteConnection } from './sqliteConnection';
import { systemClock } from './systemClock';
import { viewCapture } from './viewCapture';

/** Returns every service except billing, whose store client the entry point chooses. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  return {
    camera,
    catalogue: createCatalogue(loadBundledContent),
    clock: systemClock,
    createUuid: randomUUID,
    database: createDatabase(openSqliteConnection),
    fileStore,
    imageProcessor,
    photoLibrary,
    shareSheet,
    viewCapture,
  };
}
