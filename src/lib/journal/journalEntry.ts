import type { StoredPhoto } from '../media/storedPhoto';
import { countCodePoints } from '../text/countCodePoints';
import type { Effect } from './effects';
import type { Framing } from './stampFormat';
import { findTagError, type TagState } from './tags';

export const MAX_NOTE_LENGTH = 1000;

/** The fields that a draft and an entry share. */
export interface EntryContent extends Framing {
  id: string;
  /** Upright and uncropped. It never changes. */
  original: StoredPhoto;
  effect: Effect;
  note: string;
  tags: string[];
  favourite: boolean;
  sourceCaseId: string | null;
  /** YYYY-MM-DD in the time zone that the device had at createdAt. */
  localDate: string;
  createdAt: string;
}

export interface JournalEntry extends EntryContent {
  /** The original with the crop and the effect applied. */
  rendered: StoredPhoto;
  updatedAt: string;
}

/** An unsaved entry, or unsaved changes to the entry with the same id. It may exceed the length limits. */
export type JournalDraft = EntryContent & TagState;

export type DraftChanges = Partial<Omit<JournalDraft, 'id' | 'original' | 'localDate' | 'createdAt'>>;

export function isDraftWithinLimits(draft: JournalDraft): boolean {
  return countCodePoints(draft.note) <= MAX_NOTE_LENGTH && findTagError(draft) === null;
}
