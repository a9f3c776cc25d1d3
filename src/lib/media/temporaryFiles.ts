import { CACHE_PATH_PREFIX } from '@/services/fileStore';
import type { Services } from '@/services/services';

/** Emptied at launch and not earlier, because another app may still be reading a shared file. */
export const TEMPORARY_DIRECTORY = `${CACHE_PATH_PREFIX}temporary`;

/** Where Expo modules leave each capture, picked backup and PDF. ImagePicker is absent: it may hold a pending pick. */
const MODULE_CACHE_DIRECTORIES = ['Camera', 'DocumentPicker', 'Print'].map((name) => CACHE_PATH_PREFIX + name);

export async function deleteTemporaryFiles({ fileStore }: Pick<Services, 'fileStore'>): Promise<void> {
  for (const directoryPath of [TEMPORARY_DIRECTORY, ...MODULE_CACHE_DIRECTORIES])
    await fileStore.deleteDirectory(directoryPath);
}

/** Returns an unused path that ends in fileName, which must not contain a path separator. */
export function createTemporaryPath({ createUuid }: Pick<Services, 'createUuid'>, fileName: string): string {
  return `${TEMPORARY_DIRECTORY}/${createUuid()}/${fileName}`;
}
