import type { BillingService } from '@/lib/billing/billingService';
import type { Catalogue } from '@/lib/catalogue/catalogue';
import type { Database } from '@/lib/database/database';

import type { Archiver } from './archiver';
import type { Camera } from './camera';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { ImageProcessor } from './imageProcessor';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';
import type { ViewCapture } from './viewCapture';

export interface Clock {
  getCurrentTime(): Date;
}

/** Everything that an entry point provides. Functions in lib/ take a `Pick` of the services that they use. */
export interface Services {
  archiver: Archiver;
  billing: BillingService;
  camera: Camera;
  catalogue: Catalogue;
  clock: Clock;
  createUuid(): string;
  database: Database;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  pdfPrinter: PdfPrinter;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
}
