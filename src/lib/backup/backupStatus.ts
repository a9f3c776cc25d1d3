import type { Services } from '@/services/services';
import type { SqlExecutor } from '@/services/sqlConnection';

import { getSettings } from '../settings/settings';
import type { BackupCounts } from './manifest';
import { BACKUP_TABLES } from './tables';

const REMINDER_ENTRY_COUNT = 20;
const SIZE_SAMPLE_COUNT = 200;

export async function countStoredRows(executor: SqlExecutor): Promise<BackupCounts> {
  const [counts] = await executor.getRows<BackupCounts>(
    `SELECT (SELECT count(*) FROM journal_entries) AS entries,
            (SELECT count(*) FROM lesson_records) AS records,
            (SELECT count(*) FROM works) AS works`,
  );
  return counts;
}

/** True if a restore would replace any row, including the drafts and progress that BackupCounts omits. */
export async function hasStoredData(executor: SqlExecutor): Promise<boolean> {
  const selections = BACKUP_TABLES.map(({ name }) => `SELECT 1 FROM ${name}`);
  const rows = await executor.getRows(`${selections.join(' UNION ALL ')} LIMIT 1`);
  return rows.length > 0;
}

/** Extrapolates the media size in bytes from a sample. Names are random UUIDs, so the first in order are unbiased. */
export async function estimateBackupSize({
  database,
  fileStore,
}: Pick<Services, 'database' | 'fileStore'>): Promise<number> {
  const samples = await database.getRows<{ path: string; fileCount: number }>(
    `WITH paths AS MATERIALIZED (SELECT DISTINCT path FROM media_references)
     SELECT path, (SELECT count(*) FROM paths) AS fileCount FROM paths ORDER BY path LIMIT ?`,
    [SIZE_SAMPLE_COUNT],
  );
  let estimatedSize = 0;
  for (const { path, fileCount } of samples)
    estimatedSize += (((await fileStore.getFileSize(path)) ?? 0) * fileCount) / samples.length;
  return estimatedSize;
}

/** True once REMINDER_ENTRY_COUNT entries are newer than both the last backup and the last dismissal. */
export async function isBackupReminderDue(executor: SqlExecutor): Promise<boolean> {
  const { lastBackupAt, backupReminderDismissedAt } = await getSettings(executor);
  const rows = await executor.getRows('SELECT 1 FROM journal_entries WHERE created_at > max(?, ?) LIMIT ?', [
    lastBackupAt ?? '',
    backupReminderDismissedAt ?? '',
    REMINDER_ENTRY_COUNT,
  ]);
  return rows.length === REMINDER_ENTRY_COUNT;
}
