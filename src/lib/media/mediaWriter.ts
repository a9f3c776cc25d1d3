import type { RenderOptions } from '@/services/imageProcessor';
import type { Services } from '@/services/services';

import type { Size } from '../catalogue/schemas/primitives';
import { AppError } from '../errors';
import { ensureFreeSpace, LowStorageError, mapStorageError } from './storageSpace';
import { MEDIA_DIRECTORY, type ImageSource, type PickedPhoto, type StoredPhoto } from './storedPhoto';
import { TEMPORARY_DIRECTORY } from './temporaryFiles';

export type MediaServices = Pick<Services, 'createUuid' | 'database' | 'fileStore' | 'imageProcessor'>;

type PhotoPaths = Pick<StoredPhoto, 'path' | 'thumbnailPath'>;

export interface MediaWriter {
  /** Stores an image file as an upright, uncropped JPEG with a thumbnail. */
  importPhoto(sourceUri: string): Promise<StoredPhoto>;
  /** Stores a cropped and graded copy of `original`. */
  renderPhoto(original: StoredPhoto, options: Omit<RenderOptions, 'maxDimension'>): Promise<StoredPhoto>;
  /** Imports each `file` source and shares the files of each `stored` source, in order. */
  storeSources(sources: readonly ImageSource[]): Promise<PickedPhoto[]>;
  /** Marks photos whose rows the operation removes. */
  releasePhotos(photos: readonly PhotoPaths[]): void;
}

const MAX_DIMENSIONS = { original: 4096, rendered: 2048, thumbnail: 640 };

function getStagingPath(path: string): string {
  return `${TEMPORARY_DIRECTORY}/${path}`;
}

/** The writer adds the path of every file that it writes or releases to candidatePaths. */
export function createMediaWriter(
  { createUuid, fileStore, imageProcessor }: MediaServices,
  candidatePaths: Set<string>,
): MediaWriter {
  /** Files are staged and then moved, so that the media directory never holds a partly encoded image. */
  async function storePhoto(writeImage: (stagingPath: string) => Promise<Size>): Promise<StoredPhoto> {
    ensureFreeSpace(fileStore);
    const path = `${MEDIA_DIRECTORY}/${createUuid()}.jpg`;
    const thumbnailPath = `${MEDIA_DIRECTORY}/${createUuid()}.jpg`;
    const size = await writeImage(getStagingPath(path));
    const stagedUri = fileStore.getUri(getStagingPath(path));
    await imageProcessor.normalizeImage(stagedUri, getStagingPath(thumbnailPath), MAX_DIMENSIONS.thumbnail);
    for (const targetPath of [path, thumbnailPath]) {
      candidatePaths.add(targetPath);
      await fileStore.moveFile(getStagingPath(targetPath), targetPath);
    }
    return { path, thumbnailPath, ...size };
  }

  async function writeOriginal(sourceUri: string, targetPath: string): Promise<Size> {
    try {
      return await imageProcessor.normalizeImage(sourceUri, targetPath, MAX_DIMENSIONS.original);
    } catch (error) {
      if (mapStorageError(error) instanceof LowStorageError) throw error;
      throw new AppError('media.unreadableImage', `Cannot import sourceUri=${sourceUri}`, { cause: error });
    }
  }

  function importPhoto(sourceUri: string): Promise<StoredPhoto> {
    return storePhoto((path) => writeOriginal(sourceUri, path));
  }

  async function storeSource(source: ImageSource): Promise<PickedPhoto> {
    if (source.kind === 'file') return { ...(await importPhoto(source.uri)), journalEntryId: null };
    const { path, thumbnailPath, width, height } = source.photo;
    if ((await fileStore.getFileSize(path)) === null)
      throw new AppError('media.unreadableImage', `No file at path=${path}`);
    return { path, thumbnailPath, width, height, journalEntryId: source.journalEntryId };
  }

  return {
    importPhoto,
    renderPhoto: (original, options) =>
      storePhoto(async (path) => {
        const [size] = await imageProcessor.renderImages(original.path, [
          { ...options, path, maxDimension: MAX_DIMENSIONS.rendered },
        ]);
        return size;
      }),
    async storeSources(sources) {
      const photos: PickedPhoto[] = [];
      for (const source of sources) photos.push(await storeSource(source));
      return photos;
    },
    releasePhotos(photos) {
      for (const { path, thumbnailPath } of photos) candidatePaths.add(path).add(thumbnailPath);
    },
  };
}
