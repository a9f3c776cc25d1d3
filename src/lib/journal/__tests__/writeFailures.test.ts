import { seedDraft, seedEntry } from '../../../../dev/seed/journal';
import { createInterceptedEnvironment } from '../../../../tests/utils/interceptedEnvironment';
import { listStoredPaths } from '../../../../tests/utils/learnerData';
import { listDrafts, updateDraft } from '../draftRepository';
import { listEntries } from '../entryRepository';
import { deleteEntry, saveDraft, updateEntry } from '../journalOperations';

const WRITE_METHOD_NAMES = ['writeBytes', 'moveFile', 'deleteFile', 'runStatement', 'runScript'];

async function readJournal({ services: { database } }) {
  return { entries: await listEntries(database), drafts: await listDrafts(database) };
}

async function seedEditedEntry(environment) {
  const { id } = await seedEntry(environment, { note: 'Saved' });
  await updateDraft(environment.services.database, id, { note: 'Edited', effect: 'warm' });
  return id;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['creating a draft', 5, seedDraft, (environment) => seedDraft(environment)],
  ['saving a new entry', 8, seedDraft, ({ services }, id) => saveDraft(services, id)],
  ['saving an edit', 10, seedEditedEntry, ({ services }, id) => saveDraft(services, id)],
  ['changing the effect', 10, seedEditedEntry, ({ services }, id) => updateEntry(services, id, { effect: 'mono' })],
  ['deleting', 8, seedEditedEntry, ({ services }, id) => deleteEntry(services, id)],
])('%s loses no file or draft if any of its %i writes fails', async (_name, writeCount, seedData, runOperation) => {
  for (let writeNumber = 1; writeNumber <= writeCount + 1; writeNumber += 1) {
    let remainingWriteCount = Infinity;
    const environment = createInterceptedEnvironment((methodName) => {
      if (WRITE_METHOD_NAMES.includes(methodName) && --remainingWriteCount === 0) throw new Error('Injected failure');
    });
    const entryId = await seedData(environment);
    const journalBefore = await readJournal(environment);

    remainingWriteCount = writeNumber;
    const [{ status }] = await Promise.allSettled([runOperation(environment, entryId)]);

    expect(remainingWriteCount <= 0).toBe(writeNumber <= writeCount);
    const referencedPaths = await listStoredPaths(environment.services.database);
    expect(await environment.fileStore.listFiles('media')).toEqual(expect.arrayContaining(referencedPaths));
    if (status === 'rejected') expect(await readJournal(environment)).toEqual(journalBefore);
    else expect(await readJournal(environment)).not.toEqual(journalBefore);
  }
});
