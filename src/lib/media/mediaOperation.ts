import { Mutex } from 'async-mutex';

import { deleteUnreferencedFiles } from './mediaReferences';
import { createMediaWriter, type MediaServices, type MediaWriter } from './mediaWriter';
import { mapStorageError } from './storageSpace';

const mediaMutex = new Mutex();

/**
 * Runs `operation` under the media mutex, which is not re-entrant. The operation writes its files and then commits its
 * rows. Whether it succeeds or fails, each file that it wrote or released is then deleted unless a row references it.
 */
export function runMediaOperation<Result>(
  services: MediaServices,
  operation: (media: MediaWriter) => Promise<Result>,
): Promise<Result> {
  return mediaMutex.runExclusive(async () => {
    const candidatePaths = new Set<string>();
    try {
      return await operation(createMediaWriter(services, candidatePaths));
    } catch (error) {
      throw mapStorageError(error);
    } finally {
      // An undeleted file loses no data, so this failure must not replace the operation's outcome.
      await deleteUnreferencedFiles(services, candidatePaths).catch((error: unknown) =>
        console.warn('deleteUnreferencedFiles failed', error),
      );
    }
  });
}
