import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/services';

import { createFakeArchiver } from '../archiver.fake';
import { createFakeCamera } from '../camera.fake';
import { createFakeDocumentPicker, type FakeDocumentPicker } from '../documentPicker.fake';
import type { DevEnvironment } from '../environment';
import type { Faults } from '../faults';
import { createFakeFileStore, type FakeFileStore, type FileBackend } from '../fileStore.fake';
import { createFakeImageProcessor } from '../imageProcessor.fake';
import { createFakePdfPrinter } from '../pdfPrinter.fake';
import { createFakePhotoLibrary, type FakePhotoLibrary } from '../photoLibrary.fake';
import { createFakeShareSheet, type FakeShareSheet } from '../shareSheet.fake';
import { loadSkia } from './loadSkia';

export interface NodeMediaServices extends Pick<
  Services,
  'archiver' | 'camera' | 'pdfPrinter' | 'imageProcessor' | 'viewCapture'
> {
  documentPicker: FakeDocumentPicker;
  fileStore: FakeFileStore;
  photoLibrary: FakePhotoLibrary;
  shareSheet: FakeShareSheet;
}

/** Each backend has its own root URI, as each iOS install has its own container. */
function createMemoryBackend(): FileBackend {
  const rootUri = `file:///${randomUUID()}/`;
  const files = new Map<string, Uint8Array>();
  return {
    files,
    getUri: (path) => rootUri + path,
    async readUri(uri) {
      const bytes = files.get(uri.replace(rootUri, ''));
      if (!bytes) throw new Error(`ENOENT: no file at uri=${uri}`);
      return bytes;
    },
  };
}

/** Returns a 60 × 80 PNG whose colour depends on `index`. */
async function createSampleImage(index: number): Promise<Uint8Array> {
  const { Skia } = await loadSkia();
  const surface = Skia.Surface.Make(60, 80);
  if (!surface) throw new Error('Skia Surface.Make returned null');
  surface.getCanvas().clear(Skia.Color(`hsl(${(index * 47) % 360}, 55%, 55%)`));
  return surface.makeImageSnapshot().encodeToBytes();
}

/** Every capture and every unqueued pick returns one new sample image. */
export function createNodeMedia(faults: Faults): NodeMediaServices & Pick<DevEnvironment, 'getSampleImageUri'> {
  const backend = createMemoryBackend();
  const fileStore = createFakeFileStore(faults, backend);
  let sampleCount = 0;

  async function getSampleImageUri(index: number): Promise<string> {
    const path = `cache/samples/${index}.png`;
    backend.files.set(path, await createSampleImage(index));
    return backend.getUri(path);
  }

  function getNextSampleUri(): Promise<string> {
    sampleCount += 1;
    return getSampleImageUri(sampleCount);
  }

  return {
    getSampleImageUri,
    fileStore,
    archiver: createFakeArchiver(fileStore, faults),
    documentPicker: createFakeDocumentPicker(fileStore),
    pdfPrinter: createFakePdfPrinter(fileStore),
    camera: createFakeCamera(faults, { captureImage: getNextSampleUri }),
    imageProcessor: createFakeImageProcessor(fileStore, loadSkia),
    photoLibrary: createFakePhotoLibrary(faults, fileStore, async () => [await getNextSampleUri()]),
    shareSheet: createFakeShareSheet(fileStore),
    viewCapture: { captureView: getNextSampleUri },
  };
}
