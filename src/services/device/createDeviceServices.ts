import { randomUUID } from 'expo-crypto';

import { createCatalogue } from '@/lib/catalogue/catalogue';
import { createDatabase } from '@/lib/database/database';

import type { Services } from '../services';
import { archiver } from './archiver';
import { loadBundledContent } from './bundledContent';
import { camera } from './camera';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { imageProcessor } from './imageProcessor';
import { pdfPrinter } from './pdfPrinter';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';
import { openSqliteConnection } from './sqliteConnection';
import { systemClock } from './systemClock';
import { viewCapture } from './viewCapture';

/** Returns every service except billing, whose store client the entry point chooses. */
export function createDeviceServices(): Omit<Services, 'billing'> {
  return {
    archiver,
    camera,
    catalogue: createCatalogue(loadBundledContent),
    clock: systemClock,
    createUuid: randomUUID,
    database: createDatabase(openSqliteConnection),
    documentPicker,
    fileStore,
    imageProcessor,
    pdfPrinter,
    photoLibrary,
    shareSheet,
    viewCapture,
  };
}
