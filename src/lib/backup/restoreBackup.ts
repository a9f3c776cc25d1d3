import isEqual from 'lodash.isequal';

import type { TaskControl } from '@/services/archiver';
import type { Services } from '@/services/services';

import { runMediaOperation } from '../media/mediaOperation';
import { deleteOrphanedFiles } from '../media/mediaReferences';
import { MEDIA_DIRECTORY } from '../media/storedPhoto';
import { saveSetting } from '../settings/settings';
import { importDatabase, renameMediaPaths } from './databaseExport';
import { processItems } from './taskControl';
import type { VerifiedBackup } from './verifyBackup';

/**
 * Moves the staged media in without overwriting anything, because the current rows are still live. A file whose name is
 * taken by different bytes gets a new name. Returns the new paths of such files.
 */
async function moveStagedMedia(
  { fileStore, createUuid }: Services,
  { manifest, pathPrefix }: VerifiedBackup,
  control: TaskControl,
): Promise<Map<string, string>> {
  const newPaths = new Map<string, string>();
  await processItems(manifest.files, control, async (path) => {
    const existingChecksum = await fileStore.getChecksum(path);
    if (isEqual(existingChecksum, manifest.checksums[path])) return;
    if (existingChecksum) newPaths.set(path, `${MEDIA_DIRECTORY}/${createUuid()}.jpg`);
    await fileStore.moveFile(pathPrefix + path, newPaths.get(path) ?? path);
  });
  return newPaths;
}

async function deleteUnusedFiles(services: Services, backup: VerifiedBackup): Promise<void> {
  await deleteOrphanedFiles(services);
  await services.fileStore.deleteDirectory(backup.stagingDirectory);
}

/** Replaces the learner's data with `backup`. If it rejects, the earlier data is complete and unchanged. */
export function restoreBackup(services: Services, backup: VerifiedBackup, control: TaskControl): Promise<void> {
  return runMediaOperation(services, async () => {
    try {
      const newPaths = await moveStagedMedia(services, backup, control);
      await services.database.runTransaction(async (transaction) => {
        await importDatabase(transaction, renameMediaPaths(backup.tables, newPaths));
        await saveSetting(transaction, 'lastBackupAt', backup.manifest.createdAt);
      });
    } finally {
      // An undeleted file loses no data, so this failure must not replace the outcome of the restore.
      await deleteUnusedFiles(services, backup).catch((error: unknown) =>
        console.warn('deleteUnusedFiles failed', error),
      );
    }
  });
}
