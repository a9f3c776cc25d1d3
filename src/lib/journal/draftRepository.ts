import type { SqlExecutor } from '@/services/sqlConnection';

import type { Database } from '../database/database';
import { findEntry } from './entryRepository';
import { parseContentRow, serializeContent, upsertRow, type ContentRow } from './entryRows';
import type { DraftChanges, JournalDraft } from './journalEntry';

interface DraftRow extends ContentRow {
  tag_input: string;
}

function parseRow(row: DraftRow): JournalDraft {
  return { ...parseContentRow(row), tagInput: row.tag_input };
}

/** Returns every draft, newest first. */
export async function listDrafts(executor: SqlExecutor): Promise<JournalDraft[]> {
  return (await executor.getRows<DraftRow>('SELECT * FROM journal_drafts ORDER BY created_at DESC')).map(parseRow);
}

export async function findDraft(executor: SqlExecutor, entryId: string): Promise<JournalDraft | null> {
  const [row] = await executor.getRows<DraftRow>('SELECT * FROM journal_drafts WHERE id = ?', [entryId]);
  return row ? parseRow(row) : null;
}

/** Returns the stored draft of entryId, or else a draft that equals the saved entry. */
export async function findEditableDraft(
  executor: SqlExecutor,
  entryId: string,
): Promise<{ draft: JournalDraft; isNewEntry: boolean } | null> {
  const entry = await findEntry(executor, entryId);
  const draft = (await findDraft(executor, entryId)) ?? (entry && { ...entry, tagInput: '' });
  return draft && { draft, isNewEntry: entry === null };
}

export function upsertDraft(executor: SqlExecutor, draft: JournalDraft): Promise<void> {
  return upsertRow(executor, 'journal_drafts', { ...serializeContent(draft), tag_input: draft.tagInput });
}

/** Does nothing if the draft was discarded, so that a late autosave cannot reference deleted files. */
export function updateDraft(database: Database, entryId: string, changes: DraftChanges): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const editable = await findEditableDraft(transaction, entryId);
    if (editable) await upsertDraft(transaction, { ...editable.draft, ...changes });
  });
}

export function deleteDraftRow(executor: SqlExecutor, entryId: string): Promise<void> {
  return executor.runStatement('DELETE FROM journal_drafts WHERE id = ?', [entryId]);
}
