import { z } from 'zod';

import { MEDIA_DIRECTORY } from '../media/storedPhoto';
import { BackupError } from './backupError';

export const BACKUP_FORMAT = 'linger-backup';
export const BACKUP_SCHEMA_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const DATABASE_PATH = 'database.json';

const MEDIA_PATH_PATTERN = new RegExp(`^${MEDIA_DIRECTORY}/[0-9a-z-]+\\.jpg$`, 'i');

/** The fields that every version of the format has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.int().positive() });

const manifestSchema = headerSchema.extend({
  createdAt: z.iso.datetime(),
  counts: z.object({ entries: z.int(), records: z.int(), works: z.int() }),
  /** The media files in the archive. */
  files: z.array(z.string()),
  /** Files that rows reference but that were already missing from the device. */
  missingFiles: z.array(z.string()),
  /** For DATABASE_PATH and each of `files`. */
  checksums: z.record(z.string(), z.object({ size: z.int(), md5: z.string() })),
});
export type BackupManifest = z.infer<typeof manifestSchema>;
export type BackupCounts = BackupManifest['counts'];

export function assertMediaPath(path: string): void {
  if (!MEDIA_PATH_PATTERN.test(path))
    throw new BackupError('unsafePath', `path=${path} is outside ${MEDIA_DIRECTORY}/`);
}

export function parseBackupJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError('corrupt', 'A backup file is not valid JSON', { cause: error });
  }
}

export function parseManifest(text: string): BackupManifest {
  const json = parseBackupJson(text);
  const { data: header } = headerSchema.safeParse(json);
  if (!header) throw new BackupError('notBackup', `${MANIFEST_PATH} lacks format=${BACKUP_FORMAT} or schemaVersion`);
  if (header.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError(
      'newerVersion',
      `schemaVersion=${header.schemaVersion} exceeds supported version ${BACKUP_SCHEMA_VERSION}`,
    );
  }
  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (error) throw new BackupError('corrupt', `${MANIFEST_PATH} is invalid: ${error.message}`);
  manifest.files.forEach(assertMediaPath);
  return manifest;
}
