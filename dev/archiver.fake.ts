import { unzipSync, zipSync } from 'fflate';

import type { ArchiveEntry, Archiver, TaskControl } from '@/services/archiver';
import { CACHE_PATH_PREFIX } from '@/services/fileStore';

import type { Faults } from './faults';
import type { FakeFileStore } from './fileStore.fake';

const SLOW_BACKUP_DELAY_MS = 5000;

/** Reads and writes real zip files in the fake file store. */
export function createFakeArchiver(fileStore: FakeFileStore, faults: Faults): Archiver {
  async function writeArchive(archivePath: string, { onProgress }: TaskControl): Promise<void> {
    if (faults.has('backupSlow')) {
      onProgress(0.5);
      await new Promise((resolve) => setTimeout(resolve, SLOW_BACKUP_DELAY_MS));
    }
    const documents = [...fileStore.files].filter(([path]) => !path.startsWith(CACHE_PATH_PREFIX));
    await fileStore.writeBytes(archivePath, zipSync(Object.fromEntries(documents), { level: 0 }));
  }

  return {
    // As on a device, an abort rejects at once while the archive is still being written.
    async zipDocuments(archivePath, control) {
      await new Promise((resolve, reject) => {
        control.signal.addEventListener('abort', () => reject(new Error('ERR_CANCELLED')));
        writeArchive(archivePath, control).then(resolve, reject);
      });
      control.onProgress(1);
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await fileStore.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize });
          return false;
        },
      });
      return entries;
    },

    async extractEntries(archivePath, directoryPath, { onProgress }, entryPaths) {
      const files = unzipSync(await fileStore.readBytes(archivePath), {
        filter: ({ name }) => !name.endsWith('/') && (entryPaths?.includes(name) ?? true),
      });
      // Both native libraries treat a backslash as a separator.
      for (const [name, bytes] of Object.entries(files))
        await fileStore.writeBytes(`${directoryPath}/${name.replaceAll('\\', '/')}`, bytes);
      onProgress(1);
    },
  };
}
