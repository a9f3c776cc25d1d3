import type { SqlExecutor } from '@/services/sqlConnection';

import { findEntry } from '../journal/entryRepository';
import type { ImageSource } from '../media/storedPhoto';

/** Route parameters cannot carry a callback, so the image source picker leaves its own here. */
let onStampSaved: ((source: ImageSource) => void) | null = null;

export function requestStamp(listener: (source: ImageSource) => void): void {
  onStampSaved = listener;
}

/** Passes the rendered image of a saved entry to the listener of the last requestStamp call. */
export async function deliverStamp(executor: SqlExecutor, entryId: string): Promise<void> {
  const entry = await findEntry(executor, entryId);
  if (!entry) throw new Error(`No entry with entryId=${entryId}`);
  onStampSaved?.({ kind: 'stored', photo: entry.rendered, journalEntryId: entry.id });
  onStampSaved = null;
}
