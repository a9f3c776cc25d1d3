import { findDraft, updateDraft } from '@/lib/journal/draftRepository';
import { findEntry, upsertEntry } from '@/lib/journal/entryRepository';
import type { DraftChanges, JournalEntry } from '@/lib/journal/journalEntry';
import { createDraft, saveDraft } from '@/lib/journal/journalOperations';
import { getCenteredFraming, type StampFormat } from '@/lib/journal/stampFormat';
import { DAY_MS } from '@/lib/time';

import type { DevEnvironment } from '../environment';

interface EntrySeed extends Omit<DraftChanges, 'format' | 'crop'> {
  format?: StampFormat;
  sampleIndex?: number;
  ageInDays?: number;
}

const SAMPLE_ENTRIES: EntrySeed[] = [
  { note: 'The light and its shadow at five.', tags: ['window', 'hard light'], favourite: true },
  { note: 'One colour needs the other.', tags: ['table'], format: 'square' },
  { note: '下午的光，把边缘都描了一遍。', tags: ['光影'], effect: 'warm', format: 'landscape' },
  { note: 'I walked past, then went back for another look', tags: ['home'], effect: 'faded', favourite: true },
  { effect: 'mono', format: 'square' },
  { note: 'Mostly empty, and better for it.', tags: ['white space', 'window'] },
];

/** Creates a draft from a sample image and returns its id. */
export async function seedDraft(
  { services, getSampleImageUri }: DevEnvironment,
  seed: EntrySeed = {},
): Promise<string> {
  const { format, sampleIndex = 0, ageInDays = 0, ...initialValues } = seed;
  const creationTime = new Date(services.clock.getCurrentTime().getTime() - ageInDays * DAY_MS);
  const entryId = await createDraft(
    { ...services, clock: { getCurrentTime: () => creationTime } },
    {
      source: { kind: 'file', uri: await getSampleImageUri(sampleIndex) },
      initialValues,
    },
  );
  const draft = await findDraft(services.database, entryId);
  if (draft && format) await updateDraft(services.database, entryId, getCenteredFraming(draft.original, format));
  return entryId;
}

export async function seedEntry(environment: DevEnvironment, seed: EntrySeed = {}): Promise<JournalEntry> {
  const entryId = await seedDraft(environment, seed);
  await saveDraft(environment.services, entryId);
  const entry = await findEntry(environment.services.database, entryId);
  if (!entry) throw new Error(`saveDraft created no entry for entryId=${entryId}`);
  return entry;
}

export async function seedJournal(environment: DevEnvironment): Promise<void> {
  for (const [index, seed] of SAMPLE_ENTRIES.entries())
    await seedEntry(environment, { ...seed, sampleIndex: index, ageInDays: index });
}

/** Adds entryCount entries that share one photo. The newest has the note "Stamp 1". */
export async function seedLongJournal(environment: DevEnvironment, entryCount: number): Promise<void> {
  const { database, createUuid } = environment.services;
  const entry = await seedEntry(environment, { note: 'Stamp 1' });
  await database.runTransaction(async (transaction) => {
    for (let number = 2; number <= entryCount; number += 1) {
      const createdAt = new Date(Date.parse(entry.createdAt) - number).toISOString();
      await upsertEntry(transaction, { ...entry, id: createUuid(), note: `Stamp ${number}`, createdAt });
    }
  });
}
