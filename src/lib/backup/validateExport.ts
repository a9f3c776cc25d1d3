import isEqual from 'lodash.isequal';
import { z } from 'zod';

import { BackupError } from './backupError';
import { countExportedRows, listMediaPaths, type DatabaseExport } from './databaseExport';
import { assertMediaPath, parseBackupJson, type BackupManifest } from './manifest';
import { BACKUP_TABLES, type BackupTable, type Row } from './tables';

const exportSchema = z.object(
  Object.fromEntries(BACKUP_TABLES.map(({ name, columns }) => [name, z.array(z.object(columns))])),
);

function getKey(row: Row, columnNames: string[]): string {
  return JSON.stringify(columnNames.map((columnName) => row[columnName]));
}

function assertValidKeys({ name, uniqueKeys, foreignKeys = [] }: BackupTable, tables: DatabaseExport): void {
  const rows = tables[name];
  for (const columns of uniqueKeys) {
    const keys = new Set(rows.map((row) => getKey(row, columns)));
    if (keys.size !== rows.length)
      throw new BackupError('invalidRow', `table=${name} repeats a value of columns=${columns}`);
  }
  for (const { columns, parentTable, parentColumns } of foreignKeys) {
    const parentKeys = new Set(tables[parentTable].map((row) => getKey(row, parentColumns)));
    const orphan = rows.find((row) => row[columns[0]] !== null && !parentKeys.has(getKey(row, columns)));
    if (orphan)
      throw new BackupError(
        'invalidRow',
        `table=${name} refers to missing key=${getKey(orphan, columns)} of ${parentTable}`,
      );
  }
}

/** Parses the text of a database export, and throws unless its rows are valid and agree with `manifest`. */
export function parseDatabaseExport(text: string, manifest: BackupManifest): DatabaseExport {
  const { data: tables, error } = exportSchema.safeParse(parseBackupJson(text));
  if (error) throw new BackupError('invalidRow', `${error.issues[0].path.join('.')}: ${error.issues[0].message}`);

  const counts = countExportedRows(tables);
  if (!isEqual(counts, manifest.counts)) {
    throw new BackupError(
      'countMismatch',
      `counts=${JSON.stringify(counts)} differ from ${JSON.stringify(manifest.counts)}`,
    );
  }
  for (const table of BACKUP_TABLES) assertValidKeys(table, tables);

  const listedPaths = new Set([...manifest.files, ...manifest.missingFiles]);
  for (const path of listMediaPaths(tables)) {
    assertMediaPath(path);
    if (!listedPaths.has(path)) throw new BackupError('missingMedia', `path=${path} is not in the manifest`);
  }
  return tables;
}
