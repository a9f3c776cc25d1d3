import type { FileStore } from '@/services/fileStore';
import type { PhotoLibrary } from '@/services/photoLibrary';

import type { Faults } from './faults';

const UNREADABLE_FILE_PATH = 'cache/picker/unreadable.jpg';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** The URIs that the next picks return. An empty array is a cancel. */
  queuedPicks: string[][];
  /** The URIs that getPendingImages returns once. */
  pendingUris: string[];
  savedImages: Uint8Array[];
}

export function createFakePhotoLibrary(
  faults: Faults,
  fileStore: FileStore,
  chooseImages: PhotoLibrary['pickImages'],
): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    queuedPicks: [],
    pendingUris: [],
    savedImages: [],
    async pickImages(maxCount) {
      if (!faults.has('unreadableImage'))
        return (library.queuedPicks.shift() ?? (await chooseImages(maxCount))).slice(0, maxCount);
      await fileStore.writeBytes(UNREADABLE_FILE_PATH, new TextEncoder().encode('not an image'));
      return [fileStore.getUri(UNREADABLE_FILE_PATH)];
    },
    getPendingImages: async () => library.pendingUris.splice(0),
    requestSavePermission: async () => !faults.has('photoLibraryDenied'),
    async saveImage(path) {
      if (faults.has('photoLibraryDenied')) throw new Error('Photo library permission is denied');
      if (faults.has('diskFull')) throw new Error('write failed: ENOSPC (No space left on device)');
      library.savedImages.push(await fileStore.readBytes(path));
    },
  };
  return library;
}
