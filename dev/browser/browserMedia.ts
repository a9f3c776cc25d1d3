import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';

import type { SkiaModule } from '@/services/device/skiaRenderer';
import type { Services } from '@/services/services';

import { createFakeArchiver } from '../archiver.fake';
import { createFakeCamera } from '../camera.fake';
import type { DevEnvironment } from '../environment';
import type { Faults } from '../faults';
import { createFakeFileStore, type FakeFileStore } from '../fileStore.fake';
import { createFakeImageProcessor } from '../imageProcessor.fake';
import { createFakePdfPrinter } from '../pdfPrinter.fake';
import { createFakePhotoLibrary } from '../photoLibrary.fake';
import { createFakeShareSheet, type SharedFile } from '../shareSheet.fake';
import { createCameraScene } from './cameraScene';
import { createObjectUrl, openIndexedDbBackend } from './indexedDbBackend';

type BrowserMedia = Pick<
  Services,
  | 'archiver'
  | 'camera'
  | 'documentPicker'
  | 'pdfPrinter'
  | 'imageProcessor'
  | 'photoLibrary'
  | 'shareSheet'
  | 'viewCapture'
> & {
  fileStore: FakeFileStore;
};

const AUTOMATED_PICK_COUNT = 3;

let skiaPromise: Promise<SkiaModule> | undefined;

function loadSkia(): Promise<SkiaModule> {
  skiaPromise ??= import('./initializeSkia').then(({ initializeSkia }) => initializeSkia());
  return skiaPromise;
}

function downloadFile({ fileName, mimeType, bytes }: SharedFile): void {
  Object.assign(document.createElement('a'), { href: createObjectUrl(bytes, mimeType), download: fileName }).click();
}

/** Opens the print dialog for the HTML that the fake printer wrote. The dialog can save it as a PDF. */
function printFile({ bytes }: SharedFile): void {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    srcdoc: new TextDecoder().decode(bytes),
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

export async function createBrowserMedia(
  faults: Faults,
  getSampleImageUri: DevEnvironment['getSampleImageUri'],
): Promise<BrowserMedia> {
  const fileStore = createFakeFileStore(faults, await openIndexedDbBackend());
  let pickedCount = 0;

  /** Opens the browser's file dialog. An automated browser picks sample images instead. */
  async function chooseImages(maxCount: number): Promise<string[]> {
    if (navigator.webdriver) {
      const length = Math.min(maxCount, AUTOMATED_PICK_COUNT);
      return Promise.all(Array.from({ length }, () => getSampleImageUri((pickedCount += 1))));
    }
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1 });
    return assets?.map(({ uri }) => uri) ?? [];
  }

  return {
    fileStore,
    archiver: createFakeArchiver(fileStore, faults),
    documentPicker: { pickDocument: async () => (await getDocumentAsync({ base64: false })).assets?.[0] ?? null },
    pdfPrinter: createFakePdfPrinter(fileStore),
    camera: createFakeCamera(faults, createCameraScene(getSampleImageUri)),
    imageProcessor: createFakeImageProcessor(fileStore, loadSkia),
    photoLibrary: createFakePhotoLibrary(faults, fileStore, chooseImages),
    shareSheet: createFakeShareSheet(fileStore, (file) =>
      file.mimeType === 'application/pdf' ? printFile(file) : downloadFile(file),
    ),
    viewCapture: { captureView: (viewRef) => captureRef(viewRef, { format: 'jpg', result: 'data-uri' }) },
  };
}
