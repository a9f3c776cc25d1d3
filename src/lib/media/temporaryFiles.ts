import { CACHE_PATH_PREFIX } from '@/services/fileStore';
import type { Services } from '@/services/services';

/** Emptied at launch and not earlier, because another app may still be reading a shared file. */
export const TEMPORARY_DIRECTORY = `${CACHE_PATH_PREFIX}temporary`;

/** Returns an unused path that ends in fileName, which must not contain a path separator. */
export function createTemporaryPath({ createUuid }: Pick<Services, 'createUuid'>, fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${createUuid()}/${fileName}`;
}
