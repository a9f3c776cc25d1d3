import type { SqlExecutor, SqlValue } from '@/services/sqlConnection';

import type { Effect } from './effects';
import type { EntryContent } from './journalEntry';
import type { StampFormat } from './stampFormat';

/** The columns that journal_entries and journal_drafts share. */
export interface ContentRow {
  id: string;
  original_path: string;
  original_thumbnail_path: string;
  original_width: number;
  original_height: number;
  format: StampFormat;
  crop: string;
  effect: Effect;
  note: string;
  tags: string;
  favourite: number;
  source_case_id: string | null;
  local_date: string;
  created_at: string;
}

export function parseContentRow(row: ContentRow): EntryContent {
  return {
    id: row.id,
    original: {
      path: row.original_path,
      thumbnailPath: row.original_thumbnail_path,
      width: row.original_width,
      height: row.original_height,
    },
    format: row.format,
    crop: JSON.parse(row.crop),
    effect: row.effect,
    note: row.note,
    tags: JSON.parse(row.tags),
    favourite: row.favourite === 1,
    sourceCaseId: row.source_case_id,
    localDate: row.local_date,
    createdAt: row.created_at,
  };
}

export function serializeContent(content: EntryContent): ContentRow {
  return {
    id: content.id,
    original_path: content.original.path,
    original_thumbnail_path: content.original.thumbnailPath,
    original_width: content.original.width,
    original_height: content.original.height,
    format: content.format,
    crop: JSON.stringify(content.crop),
    effect: content.effect,
    note: content.note,
    tags: JSON.stringify(content.tags),
    favourite: Number(content.favourite),
    source_case_id: content.sourceCaseId,
    local_date: content.localDate,
    created_at: content.createdAt,
  };
}

export function upsertRow(
  executor: SqlExecutor,
  tableName: 'journal_entries' | 'journal_drafts',
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  return executor.runStatement(
    `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    Object.values(row),
  );
}
