import type { SqlExecutor } from '@/services/sqlConnection';

import type { BackupCounts } from './manifest';
import { BACKUP_TABLES, type BackupTable, type Row } from './tables';

/** The rows of each of BACKUP_TABLES, by table name. */
export type DatabaseExport = Record<string, Row[]>;

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 200;

/** Call it inside a transaction, so that the tables form one snapshot. */
export async function exportDatabase(executor: SqlExecutor): Promise<DatabaseExport> {
  const tables: DatabaseExport = {};
  for (const { name, columns } of BACKUP_TABLES) {
    tables[name] = await executor.getRows(`SELECT ${Object.keys(columns).join(', ')} FROM ${name}`);
  }
  return tables;
}

async function insertRows(executor: SqlExecutor, table: BackupTable, exportedRows: Row[]): Promise<void> {
  const rows = exportedRows.map((row) => ({ ...row, ...table.getDerivedColumns?.(row) }));
  const columnNames = Object.keys({ ...table.columns, ...table.getDerivedColumns?.(exportedRows[0]) });
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
  await executor.runStatement(
    `INSERT INTO ${table.name} (${columnNames.join(', ')}) VALUES ${rows.map(() => rowPlaceholder).join(', ')}`,
    rows.flatMap((row) => columnNames.map((columnName) => row[columnName])),
  );
}

/** Replaces every row of BACKUP_TABLES. Call it inside a transaction. */
export async function importDatabase(executor: SqlExecutor, tables: DatabaseExport): Promise<void> {
  for (const { name } of [...BACKUP_TABLES].reverse()) await executor.runStatement(`DELETE FROM ${name}`);
  for (const table of BACKUP_TABLES) {
    const rows = tables[table.name];
    for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
      await insertRows(executor, table, rows.slice(offset, offset + INSERT_BATCH_SIZE));
    }
  }
}

export function countExportedRows(tables: DatabaseExport): BackupCounts {
  return { entries: tables.journal_entries.length, records: tables.lesson_records.length, works: tables.works.length };
}

function listPathColumns(row: Row): string[] {
  return Object.keys(row).filter((columnName) => columnName.endsWith('path'));
}

export function listMediaPaths(tables: DatabaseExport): string[] {
  return Object.values(tables)
    .flat()
    .flatMap((row) => listPathColumns(row).map((columnName) => String(row[columnName])));
}

/** Returns a copy of `tables` in which each media path that is a key of newPaths is replaced by its value. */
export function renameMediaPaths(tables: DatabaseExport, newPaths: ReadonlyMap<string, string>): DatabaseExport {
  function renameRowPaths(row: Row): Row {
    const renamedRow = { ...row };
    for (const columnName of listPathColumns(row))
      renamedRow[columnName] = newPaths.get(String(row[columnName])) ?? row[columnName];
    return renamedRow;
  }
  return Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.map(renameRowPaths)]));
}
