import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';

import type { SkiaModule } from '@/services/device/skiaRenderer';
import type { Services } from '@/services/services';

import { createFakeCamera } from '../camera.fake';
import type { DevEnvironment } from '../environment';
import type { Faults } from '../faults';
import { createFakeFileStore, type FakeFileStore } from '../fileStore.fake';
import { createFakeImageProcessor } from '../imageProcessor.fake';
import { createFakePhotoLibrary } from '../photoLibrary.fake';
import { createFakeShareSheet, type SharedFile } from '../shareSheet.fake';
import { createCameraScene } from './cameraScene';
import { createObjectUrl, openIndexedDbBackend } from './indexedDbBackend';

type BrowserMedia = Pick<Services, 'camera' | 'imageProcessor' | 'photoLibrary' | 'shareSheet' | 'viewCapture'> & {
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
    camera: createFakeCamera(faults, createCameraScene(getSampleImageUri)),
    imageProcessor: createFakeImageProcessor(fileStore, loadSkia),
    photoLibrary: createFakePhotoLibrary(faults, fileStore, chooseImages),
    shareSheet: createFakeShareSheet(fileStore, downloadFile),
    viewCapture: { captureView: (viewRef) => captureRef(viewRef, { format: 'jpg', result: 'data-uri' }) },
  };
}
