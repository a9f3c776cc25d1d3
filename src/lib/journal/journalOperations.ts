import isEqual from 'lodash.isequal';

import type { Services } from '@/services/services';

import type { Size } from '../catalogue/schemas/primitives';
import { runMediaOperation } from '../media/mediaOperation';
import type { MediaServices, MediaWriter } from '../media/mediaWriter';
import type { ImageSource, StoredPhoto } from '../media/storedPhoto';
import { deleteDraftRow, findDraft, upsertDraft } from './draftRepository';
import { COLOR_GRADES } from './effects';
import { findEntry, upsertEntry } from './entryRepository';
import { isDraftWithinLimits, type DraftChanges, type EntryContent, type JournalEntry } from './journalEntry';
import { getLocalDate } from './localDate';
import { getCapturedFormat, getCenteredFraming, getNearestFormat, type StampFormat } from './stampFormat';
import { confirmTagInput } from './tags';

type JournalServices = MediaServices & Pick<Services, 'clock'>;

export interface DraftRequest {
  source: ImageSource;
  /** The viewfinder at the moment of capture. Without it, the format follows the photo's own orientation. */
  viewfinder?: { format: StampFormat; windowSize: Size };
  initialValues?: DraftChanges;
}

export type EntryChanges = Partial<Pick<JournalEntry, 'effect' | 'favourite'>>;

/** Reuses the render of storedEntry if its crop and effect are those of `content`, and otherwise replaces it. */
async function renderStamp(
  media: MediaWriter,
  { original, crop, effect }: EntryContent,
  storedEntry: JournalEntry | null,
): Promise<StoredPhoto> {
  if (storedEntry?.effect === effect && isEqual(storedEntry.crop, crop)) return storedEntry.rendered;
  if (storedEntry) media.releasePhotos([storedEntry.rendered]);
  return media.renderPhoto(original, { crop, colorGrade: COLOR_GRADES[effect] });
}

/** Stores the photo as a new draft and returns its id. */
export function createDraft(
  services: JournalServices,
  { source, viewfinder, initialValues }: DraftRequest,
): Promise<string> {
  return runMediaOperation(services, async (media) => {
    const currentTime = services.clock.getCurrentTime();
    const [original] = await media.storeSources([source]);
    const format = viewfinder
      ? getCapturedFormat(original, viewfinder.format, viewfinder.windowSize)
      : getNearestFormat(original);
    const id = services.createUuid();
    await upsertDraft(services.database, {
      id,
      original,
      ...getCenteredFraming(original, format),
      effect: 'original',
      note: '',
      tags: [],
      tagInput: '',
      favourite: false,
      sourceCaseId: null,
      localDate: getLocalDate(currentTime),
      createdAt: currentTime.toISOString(),
      ...initialValues,
    });
    return id;
  });
}

/** Replaces the stored draft with an entry. Does nothing if there is no draft. */
export function saveDraft(services: JournalServices, entryId: string): Promise<void> {
  const { database, clock } = services;
  return runMediaOperation(services, async (media) => {
    const draft = await findDraft(database, entryId);
    if (!draft) return;
    if (!isDraftWithinLimits(draft)) throw new RangeError(`The note or tags of entryId=${entryId} exceed their limits`);
    const entry: JournalEntry = {
      ...draft,
      note: draft.note.trim(),
      tags: confirmTagInput(draft).tags,
      rendered: await renderStamp(media, draft, await findEntry(database, entryId)),
      updatedAt: clock.getCurrentTime().toISOString(),
    };
    await database.runTransaction(async (transaction) => {
      await upsertEntry(transaction, entry);
      await deleteDraftRow(transaction, entryId);
    });
  });
}

export function discardDraft(services: MediaServices, draft: EntryContent): Promise<void> {
  return runMediaOperation(services, (media) => {
    media.releasePhotos([draft.original]);
    return deleteDraftRow(services.database, draft.id);
  });
}

/** Applies `changes` to the entry and to its draft, if any, so that saving the draft does not revert them. */
export function updateEntry(services: JournalServices, entryId: string, changes: EntryChanges): Promise<void> {
  const { database, clock } = services;
  return runMediaOperation(services, async (media) => {
    const storedEntry = await findEntry(database, entryId);
    if (!storedEntry) throw new Error(`Unknown entryId=${entryId}`);
    const entry = { ...storedEntry, ...changes, updatedAt: clock.getCurrentTime().toISOString() };
    const rendered = await renderStamp(media, entry, storedEntry);
    await database.runTransaction(async (transaction) => {
      await upsertEntry(transaction, { ...entry, rendered });
      const draft = await findDraft(transaction, entryId);
      if (draft) await upsertDraft(transaction, { ...draft, ...changes });
    });
  });
}

/** A file that a work or a lesson also references is kept. */
export function deleteEntry(services: MediaServices, entryId: string): Promise<void> {
  return runMediaOperation(services, (media) =>
    services.database.runTransaction(async (transaction) => {
      const entry = await findEntry(transaction, entryId);
      if (!entry) return;
      media.releasePhotos([entry.original, entry.rendered]);
      await transaction.runStatement('DELETE FROM journal_entries WHERE id = ?', [entryId]);
      await deleteDraftRow(transaction, entryId);
    }),
  );
}
