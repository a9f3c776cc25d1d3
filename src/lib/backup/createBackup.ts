import type { TaskControl } from '@/services/archiver';
import type { Services } from '@/services/services';

import { getLocalDate } from '../journal/localDate';
import { runMediaOperation } from '../media/mediaOperation';
import { deleteOrphanedFiles, listReferencedPaths } from '../media/mediaReferences';
import { ensureFreeSpace } from '../media/storageSpace';
import { createTemporaryPath } from '../media/temporaryFiles';
import { assertFilesListed, getArchiveLayout } from './archiveLayout';
import { BackupError } from './backupError';
import { estimateBackupSize } from './backupStatus';
import { countExportedRows, exportDatabase } from './databaseExport';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  DATABASE_PATH,
  MANIFEST_PATH,
  parseManifest,
  type BackupManifest,
} from './manifest';
import { createPhaseControl, processItems, throwIfCancelled } from './taskControl';
import { parseDatabaseExport } from './validateExport';

export interface CreatedBackup {
  archivePath: string;
  manifest: BackupManifest;
}

/** Writes the database export and the manifest beside the media directory, so that no media is copied for zipping. */
async function writeBackupFiles(
  { database, fileStore, clock }: Services,
  control: TaskControl,
): Promise<BackupManifest> {
  const createdAt = clock.getCurrentTime().toISOString();
  const { tables, mediaPaths } = await database.runTransaction(async (transaction) => ({
    tables: await exportDatabase(transaction),
    mediaPaths: await listReferencedPaths(transaction),
  }));
  await fileStore.writeText(DATABASE_PATH, JSON.stringify(tables));

  const checksums: BackupManifest['checksums'] = {};
  await processItems([DATABASE_PATH, ...mediaPaths], control, async (path) => {
    const checksum = await fileStore.getChecksum(path);
    if (checksum) checksums[path] = checksum;
  });
  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt,
    counts: countExportedRows(tables),
    files: mediaPaths.filter((path) => path in checksums),
    missingFiles: mediaPaths.filter((path) => !(path in checksums)),
    checksums,
  };
  await fileStore.writeText(MANIFEST_PATH, JSON.stringify(manifest));
  return manifest;
}

/** Applies the checks of a restore to the written files and to the archive's listing. */
async function validateBackup({ archiver, fileStore }: Services, archivePath: string): Promise<void> {
  try {
    const manifest = parseManifest(await fileStore.readText(MANIFEST_PATH));
    parseDatabaseExport(await fileStore.readText(DATABASE_PATH), manifest);
    assertFilesListed(getArchiveLayout(await archiver.listEntries(archivePath)), manifest);
  } catch (error) {
    throw new BackupError('exportFailed', `archivePath=${archivePath} failed validation`, { cause: error });
  }
}

/** Writes a backup of all of the learner's data to a temporary zip file. */
export function createBackup(services: Services, control: TaskControl): Promise<CreatedBackup> {
  const { archiver, clock, fileStore } = services;
  return runMediaOperation(services, async () => {
    const archivePath = createTemporaryPath(services, `Linger-backup-${getLocalDate(clock.getCurrentTime())}.zip`);
    await deleteOrphanedFiles(services);
    ensureFreeSpace(fileStore, await estimateBackupSize(services));
    try {
      const manifest = await writeBackupFiles(services, createPhaseControl(control, 0, 0.5));
      ensureFreeSpace(
        fileStore,
        Object.values(manifest.checksums).reduce((total, { size }) => total + size, 0),
      );
      await archiver.zipDocuments(archivePath, createPhaseControl(control, 0.5, 1));
      await validateBackup(services, archivePath);
      throwIfCancelled(control);
      return { archivePath, manifest };
    } catch (error) {
      await fileStore.deleteFile(archivePath);
      throwIfCancelled(control);
      throw error;
    } finally {
      await fileStore.deleteFile(DATABASE_PATH);
      await fileStore.deleteFile(MANIFEST_PATH);
    }
  });
}
