import type { ArchiveEntry } from '@/services/archiver';

import { BackupError } from './backupError';
import { DATABASE_PATH, MANIFEST_PATH, type BackupManifest } from './manifest';

const MEGABYTE = 1024 * 1024;
const LIMITS = { fileCount: 200_000, manifestSize: 64 * MEGABYTE, databaseSize: 256 * MEGABYTE };

/** An absolute path, a drive letter or a ".." segment. */
const ESCAPING_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

interface ArchiveLayout {
  /** The directory that holds the backup: empty, or ending in "/" if the backup was zipped again inside a directory. */
  rootPrefix: string;
  /** The manifest's entry path, as the archive spells it. */
  manifestEntryPath: string;
  /** By path relative to rootPrefix. */
  sizes: Map<string, number>;
  totalSize: number;
}

function assertWithinLimit(name: keyof typeof LIMITS, value = 0): void {
  if (value > LIMITS[name]) throw new BackupError('tooLarge', `${name}=${value} exceeds ${LIMITS[name]}`);
}

/** Locates the backup in an archive's listing, and throws if it is absent, unsafe to extract or beyond LIMITS. */
export function getArchiveLayout(archiveEntries: readonly ArchiveEntry[]): ArchiveLayout {
  assertWithinLimit('fileCount', archiveEntries.length);
  const entries = archiveEntries.map(({ path, size }) => ({ entryPath: path, path: path.replaceAll('\\', '/'), size }));
  const escapingEntry = entries.find(({ path }) => ESCAPING_PATH_PATTERN.test(path));
  if (escapingEntry) throw new BackupError('unsafePath', `Entry path=${escapingEntry.path} leaves the archive`);
  const manifestEntry = entries.find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestEntry) throw new BackupError('notBackup', `The archive has no ${MANIFEST_PATH}`);

  const rootPrefix = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const sizes = new Map(
    entries
      .filter(({ path }) => path.startsWith(rootPrefix))
      .map(({ path, size }) => [path.slice(rootPrefix.length), size]),
  );
  assertWithinLimit('manifestSize', manifestEntry.size);
  assertWithinLimit('databaseSize', sizes.get(DATABASE_PATH));
  return {
    rootPrefix,
    manifestEntryPath: manifestEntry.entryPath,
    sizes,
    totalSize: entries.reduce((total, { size }) => total + size, 0),
  };
}

/** Throws unless the archive lists each file of `manifest` at its recorded size. */
export function assertFilesListed({ sizes }: ArchiveLayout, { files, checksums }: BackupManifest): void {
  if (!sizes.has(DATABASE_PATH) || sizes.get(DATABASE_PATH) !== checksums[DATABASE_PATH]?.size) {
    throw new BackupError('corrupt', `${DATABASE_PATH} has size=${sizes.get(DATABASE_PATH)}`);
  }
  for (const path of files) {
    if (!sizes.has(path)) throw new BackupError('missingMedia', `path=${path} is not in the archive`);
    if (sizes.get(path) !== checksums[path]?.size)
      throw new BackupError('alteredMedia', `path=${path} has size=${sizes.get(path)}`);
  }
}
