import { LowStorageError } from '@/lib/media/storageSpace';

import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedDraft, seedEntry } from '../../../../dev/seed/journal';
import { expectFilesToMatchReferences } from '../../../../tests/utils/mediaFiles';
import { findDraft, listDrafts, updateDraft } from '../draftRepository';
import { findEntry, listEntries } from '../entryRepository';
import { createDraft, deleteEntry, discardDraft, saveDraft, updateEntry } from '../journalOperations';

let environment, services, database;

beforeEach(() => {
  environment = createNodeEnvironment();
  ({ services } = environment);
  ({ database } = services);
});

test('saving removes the draft', async () => {
  await seedEntry(environment);
  expect(await listDrafts(database)).toEqual([]);
});

test('two concurrent saves create one entry', async () => {
  const entryId = await seedDraft(environment);
  await Promise.all([saveDraft(services, entryId), saveDraft(services, entryId)]);
  expect(await listEntries(database)).toHaveLength(1);
});

test('saving confirms the typed tags', async () => {
  expect((await seedEntry(environment, { tags: ['light'], tagInput: '#Window' })).tags).toEqual(['light', 'window']);
});

test('saving trims the note', async () => {
  expect((await seedEntry(environment, { note: ' A blue door\n' })).note).toBe('A blue door');
});

test('a note of 1000 emoji is saved whole', async () => {
  const note = '🌸'.repeat(1000);
  expect((await seedEntry(environment, { note })).note).toBe(note);
});

test('a note of 1001 characters is refused and stays in the draft', async () => {
  const entryId = await seedDraft(environment, { note: 'a'.repeat(1001) });
  await expect(saveDraft(services, entryId)).rejects.toThrow(RangeError);
  expect((await findDraft(database, entryId)).note).toHaveLength(1001);
});

test('a draft with 11 tags is refused', async () => {
  const entryId = await seedDraft(environment, { tagInput: 'a,b,c,d,e,f,g,h,i,j,k' });
  await expect(saveDraft(services, entryId)).rejects.toThrow(RangeError);
});

test('a full disk during an import is not reported as an unreadable image', async () => {
  environment.faults.add('diskFull');
  await expect(seedDraft(environment)).rejects.toThrow(LowStorageError);
});

test('a capture takes the format of the viewfinder', async () => {
  const source = { kind: 'file', uri: await environment.getSampleImageUri(0) };
  await createDraft(services, { source, viewfinder: { format: 'square', windowSize: { width: 390, height: 844 } } });
  expect(await listDrafts(database)).toMatchObject([{ format: 'square' }]);
});

test.each(['lowStorage', 'diskFull'])('saving with the fault %s throws LowStorageError', async (fault) => {
  const entryId = await seedDraft(environment);
  environment.faults.add(fault);
  await expect(saveDraft(services, entryId)).rejects.toThrow(LowStorageError);
});

test('editing only the note reuses the render', async () => {
  const { id, rendered } = await seedEntry(environment);
  await updateDraft(database, id, { note: 'Edited' });
  await saveDraft(services, id);
  expect(await findEntry(database, id)).toMatchObject({ note: 'Edited', rendered });
});

test('editing the crop renders the stamp again', async () => {
  const { id, original } = await seedEntry(environment);
  await updateDraft(database, id, { crop: { x: 0, y: 0, width: 0.5, height: 0.5 } });
  await saveDraft(services, id);
  expect((await findEntry(database, id)).rendered.width).toBe(original.width / 2);
});

test('saving an earlier draft keeps a later favourite', async () => {
  const { id } = await seedEntry(environment);
  await updateDraft(database, id, { note: 'Edited' });
  await updateEntry(services, id, { favourite: true });
  await saveDraft(services, id);
  expect((await findEntry(database, id)).favourite).toBe(true);
});

test('changing the effect deletes the previous render', async () => {
  await updateEntry(services, (await seedEntry(environment)).id, { effect: 'mono' });
  await expectFilesToMatchReferences(environment);
});

test('deleting an entry that has a draft deletes all of its files', async () => {
  const { id } = await seedEntry(environment);
  await updateDraft(database, id, { note: 'Edited' });
  await deleteEntry(services, id);
  expect(await environment.fileStore.listFiles('media')).toEqual([]);
});

test('discarding a new draft deletes its files', async () => {
  await discardDraft(services, await findDraft(database, await seedDraft(environment)));
  expect(await environment.fileStore.listFiles('media')).toEqual([]);
});

test('discarding an edit keeps the files of the entry', async () => {
  const { id } = await seedEntry(environment);
  await updateDraft(database, id, { note: 'Edited' });
  await discardDraft(services, await findDraft(database, id));
  await expectFilesToMatchReferences(environment);
});

test('an autosave after a discard does not recreate the draft', async () => {
  const entryId = await seedDraft(environment);
  await discardDraft(services, await findDraft(database, entryId));
  await updateDraft(database, entryId, { note: 'Late' });
  expect(await listDrafts(database)).toEqual([]);
});
