import type { SqlExecutor, SqlValue } from '@/services/sqlConnection';

import { normalizeSearchText, splitSearchWords } from '../text/searchText';
import { parseContentRow, serializeContent, upsertRow, type ContentRow } from './entryRows';
import type { JournalEntry } from './journalEntry';

export const ENTRY_PAGE_SIZE = 40;
/** Bounds the cost of listRecentTags. */
const TAG_SOURCE_ENTRY_COUNT = 1000;

export interface EntryFilter {
  /** Every word must occur in the note or a tag. */
  query?: string;
  /** An entry must have at least one of these tags, whole. */
  tags?: readonly string[];
  isFavouritesOnly?: boolean;
  sourceCaseId?: string;
  isOldestFirst?: boolean;
}

export type EntryCursor = Pick<JournalEntry, 'createdAt' | 'id'>;

interface EntryRow extends ContentRow {
  rendered_path: string;
  rendered_thumbnail_path: string;
  rendered_width: number;
  rendered_height: number;
  updated_at: string;
}

function parseRow(row: EntryRow): JournalEntry {
  return {
    ...parseContentRow(row),
    rendered: {
      path: row.rendered_path,
      thumbnailPath: row.rendered_thumbnail_path,
      width: row.rendered_width,
      height: row.rendered_height,
    },
    updatedAt: row.updated_at,
  };
}

/** A tag contains no comma, so a substring search for its key matches the whole tag only. */
function getTagKey(tag: string): string {
  return `,${normalizeSearchText(tag)},`;
}

export function getSearchColumns({ note, tags }: Pick<JournalEntry, 'note' | 'tags'>): {
  search_text: string;
  tag_keys: string;
} {
  return { search_text: normalizeSearchText([note, ...tags].join('\n')), tag_keys: tags.map(getTagKey).join('') };
}

export async function findEntry(executor: SqlExecutor, entryId: string): Promise<JournalEntry | null> {
  const [row] = await executor.getRows<EntryRow>('SELECT * FROM journal_entries WHERE id = ?', [entryId]);
  return row ? parseRow(row) : null;
}

/** Returns up to ENTRY_PAGE_SIZE entries that follow `cursor`, newest first by default. */
export async function listEntries(
  executor: SqlExecutor,
  filter: EntryFilter = {},
  cursor: EntryCursor | null = null,
): Promise<JournalEntry[]> {
  const { query = '', tags, isFavouritesOnly, sourceCaseId, isOldestFirst } = filter;
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];

  function addCondition(sql: string, ...values: SqlValue[]): void {
    conditions.push(`(${sql})`);
    parameters.push(...values);
  }

  for (const word of splitSearchWords(query.replace(/[#＃]/g, ' '))) addCondition('instr(search_text, ?)', word);
  if (tags) addCondition(tags.map(() => 'instr(tag_keys, ?)').join(' OR ') || 'FALSE', ...tags.map(getTagKey));
  if (isFavouritesOnly) addCondition('favourite = 1');
  if (sourceCaseId) addCondition('source_case_id = ?', sourceCaseId);
  if (cursor) addCondition(`(created_at, id) ${isOldestFirst ? '>' : '<'} (?, ?)`, cursor.createdAt, cursor.id);

  const direction = isOldestFirst ? 'ASC' : 'DESC';
  const rows = await executor.getRows<EntryRow>(
    `SELECT * FROM journal_entries WHERE ${conditions.join(' AND ')}
     ORDER BY created_at ${direction}, id ${direction} LIMIT ${ENTRY_PAGE_SIZE}`,
    parameters,
  );
  return rows.map(parseRow);
}

/** Returns the tags of recent entries, most used first. */
export async function listRecentTags(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getRows<{ tag: string }>(
    `SELECT value AS tag
     FROM (SELECT tags, created_at FROM journal_entries ORDER BY created_at DESC LIMIT ?), json_each(tags)
     GROUP BY value ORDER BY count(*) DESC, max(created_at) DESC`,
    [TAG_SOURCE_ENTRY_COUNT],
  );
  return rows.map(({ tag }) => tag);
}

export function upsertEntry(executor: SqlExecutor, entry: JournalEntry): Promise<void> {
  return upsertRow(executor, 'journal_entries', {
    ...serializeContent(entry),
    ...getSearchColumns(entry),
    rendered_path: entry.rendered.path,
    rendered_thumbnail_path: entry.rendered.thumbnailPath,
    rendered_width: entry.rendered.width,
    rendered_height: entry.rendered.height,
    updated_at: entry.updatedAt,
  });
}
