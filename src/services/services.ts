import type { BillingService } from '@/lib/billing/billingService';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import type { Database } from '@/lib/database/database';

import type { Camera } from './camera';
import type { FileStore } from './fileStore';
import type { ImageProcessor } from './imageProcessor';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';
import type { ViewCapture } from './viewCapture';

export interface Clock {
  getCurrentTime(): Date;
}

/** Everything that an entry point provides. Functions in lib/ take a `Pick` of the services that they use. */
export interface Services {
  billing: BillingService;
  camera: Camera;
  catalogue: Catalogue;
  clock: Clock;
  createUuid(): string;
  database: Database;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
}
