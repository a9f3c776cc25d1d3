import isEqual from 'lodash.isequal';

import type { ArchiveEntry, TaskControl } from '@/services/archiver';
import type { PickedDocument } from '@/services/documentPicker';
import type { Services } from '@/services/services';

import { ensureFreeSpace, LowStorageError, mapStorageError } from '../media/storageSpace';
import { createTemporaryPath } from '../media/temporaryFiles';
import { assertFilesListed, getArchiveLayout } from './archiveLayout';
import { BackupError } from './backupError';
import type { DatabaseExport } from './databaseExport';
import { DATABASE_PATH, MANIFEST_PATH, parseManifest, type BackupManifest } from './manifest';
import { createPhaseControl, processItems, throwIfCancelled } from './taskControl';
import { parseDatabaseExport } from './validateExport';

const ZIP_SIGNATURE = 'PK';

export interface VerifiedBackup {
  manifest: BackupManifest;
  tables: DatabaseExport;
  stagingDirectory: string;
  /** Prepended to a path of the manifest, it gives the path of the extracted file. */
  pathPrefix: string;
}

async function listArchiveEntries({ archiver, fileStore }: Services, archivePath: string): Promise<ArchiveEntry[]> {
  const signature = String.fromCharCode(...(await fileStore.readFirstBytes(archivePath, ZIP_SIGNATURE.length)));
  if (signature !== ZIP_SIGNATURE) throw new BackupError('notBackup', 'The file does not start with the zip signature');
  return archiver.listEntries(archivePath).catch(throwArchiveError);
}

function throwArchiveError(error: unknown): never {
  if (mapStorageError(error) instanceof LowStorageError) throw error;
  throw new BackupError('corrupt', 'The archive cannot be read', { cause: error });
}

/** Extracts the manifest alone first, so that a backup that cannot be restored is refused quickly. */
async function extractBackup(
  services: Services,
  archivePath: string,
  outputDirectory: string,
  control: TaskControl,
): Promise<Pick<VerifiedBackup, 'manifest' | 'pathPrefix'>> {
  const { archiver, fileStore } = services;
  const layout = getArchiveLayout(await listArchiveEntries(services, archivePath));
  const pathPrefix = `${outputDirectory}/${layout.rootPrefix}`;
  await archiver
    .extractEntries(archivePath, outputDirectory, createPhaseControl(control, 0, 0), [layout.manifestEntryPath])
    .catch(throwArchiveError);
  const manifest = parseManifest(await fileStore.readText(pathPrefix + MANIFEST_PATH));
  assertFilesListed(layout, manifest);
  ensureFreeSpace(fileStore, layout.totalSize);
  await archiver.extractEntries(archivePath, outputDirectory, control).catch(throwArchiveError);
  return { manifest, pathPrefix };
}

/** Extracts `document` to a staging directory and checks all of it. It changes none of the learner's data. */
export async function verifyBackup(
  services: Services,
  { uri, size }: PickedDocument,
  control: TaskControl,
): Promise<VerifiedBackup> {
  const { fileStore } = services;
  const stagingDirectory = createTemporaryPath(services, 'restore');
  const archivePath = `${stagingDirectory}/backup.zip`;
  try {
    ensureFreeSpace(fileStore, size);
    await fileStore.importFile(uri, archivePath);
    const { manifest, pathPrefix } = await extractBackup(
      services,
      archivePath,
      `${stagingDirectory}/files`,
      createPhaseControl(control, 0.1, 0.6),
    );
    await fileStore.deleteFile(archivePath);
    await processItems([DATABASE_PATH, ...manifest.files], createPhaseControl(control, 0.6, 1), async (path) => {
      if (isEqual(await fileStore.getChecksum(pathPrefix + path), manifest.checksums[path])) return;
      throw new BackupError(path === DATABASE_PATH ? 'corrupt' : 'alteredMedia', `Checksum mismatch for path=${path}`);
    });
    const tables = parseDatabaseExport(await fileStore.readText(pathPrefix + DATABASE_PATH), manifest);
    return { manifest, tables, stagingDirectory, pathPrefix };
  } catch (error) {
    await fileStore.deleteDirectory(stagingDirectory);
    throwIfCancelled(control);
    throw mapStorageError(error);
  }
}
