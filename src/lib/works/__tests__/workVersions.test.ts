import fc from 'fast-check';

import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { addSampleImages, seedWork } from '../../../../dev/seed/works';
import { deleteEntry, updateEntry } from '../../journal/journalOperations';
import { findVersionError } from '../work';
import { addDraftImages, moveDraftImage, removeDraftImage, saveWorkText } from '../workDraft';
import { getWork, listWorkVersions } from '../workRepository';
import { restoreWorkVersion, saveWorkVersion } from '../workVersions';

let environment, services, files, lesson;

async function createWork(versionCount) {
  environment = createNodeEnvironment();
  services = environment.services;
  files = environment.fileStore.files;
  lesson = await seedWork(environment, versionCount);
}

const readWork = () => getWork(services.database, lesson.id);
const readVersions = () => listWorkVersions(services.database, lesson.id);

function addEntryImage(entry) {
  return addDraftImages(services, lesson, [{ kind: 'stored', photo: entry.rendered, journalEntryId: entry.id }]);
}

describe('a work with two versions', () => {
  beforeEach(() => createWork(2));

  test('stores each image and its thumbnail once', () => {
    expect([...files.keys()].filter((path) => path.startsWith('media/'))).toHaveLength(8);
  });

  test.each([
    ['no change', {}, 'works.noChanges'],
    ['only a new title', { title: 'Renamed' }, 'works.noChanges'],
    ['a 61-character title', { title: '光'.repeat(61), caption: 'New' }, 'works.titleTooLong'],
    ['a 1001-character caption', { caption: '光'.repeat(1001) }, 'works.captionTooLong'],
  ])('refuses a version with %s', async (_description, text, messageKey) => {
    await saveWorkText(services, lesson, text);
    await expect(saveWorkVersion(services, lesson)).rejects.toMatchObject({ messageKey });
  });

  test('refuses a version without images', async () => {
    for (const { path } of (await readWork()).draft.images) await removeDraftImage(services, lesson, path);
    await expect(saveWorkVersion(services, lesson)).rejects.toMatchObject({ messageKey: 'works.noImages' });
  });

  test('accepts a version that only reorders the images', async () => {
    await moveDraftImage(services, lesson, (await readWork()).draft.images[0].path, 2);
    expect(await saveWorkVersion(services, lesson)).toBe(3);
  });

  test('refuses a tenth image', async () => {
    await expect(addSampleImages(environment, lesson, [4, 5, 6, 7, 8, 9])).rejects.toThrow('imageCount=10');
  });

  test('keeps the draft when saving a version fails', async () => {
    await addSampleImages(environment, lesson, [4]);
    const expectedWork = await readWork();
    environment.faults.add('databaseWrite');
    await expect(saveWorkVersion(services, lesson)).rejects.toThrow('disk I/O error');
    expect(await readWork()).toEqual(expectedWork);
  });

  test.each([
    ['is deleted', (entry) => deleteEntry(services, entry.id)],
    ['changes its effect', (entry) => updateEntry(services, entry.id, { effect: 'mono' })],
  ])('keeps the image of a journal entry that %s', async (_description, changeEntry) => {
    const entry = await seedEntry(environment);
    await addEntryImage(entry);
    await changeEntry(entry);
    expect(files.has(entry.rendered.path)).toBe(true);
  });

  test('deletes a file once the last version that uses it is pruned', async () => {
    const [{ path }] = (await readWork()).draft.images;
    await removeDraftImage(services, lesson, path);
    for (let index = 0; index < 50; index += 1) {
      await saveWorkText(services, lesson, { caption: String(index) });
      await saveWorkVersion(services, lesson);
    }
    expect(files.has(path)).toBe(false);
  });
});

test('the 51st version prunes version 1 without reusing its number', async () => {
  await createWork(50);
  await restoreWorkVersion(services, lesson, 1);
  expect((await readVersions()).map(({ number }) => number)).toEqual(
    Array.from({ length: 50 }, (_, index) => 51 - index),
  );
});

test('after any sequence of operations, each kept version is unchanged and has its files', async () => {
  const OPERATIONS = {
    async replaceImage(value, { draft }) {
      await removeDraftImage(services, lesson, draft.images[value % draft.images.length].path);
      await addEntryImage(await seedEntry(environment, { sampleIndex: value }));
    },
    async deleteEntries(_value, _work) {
      for (const { id } of await services.database.getRows('SELECT id FROM journal_entries'))
        await deleteEntry(services, id);
    },
    async saveVersion(_value, work) {
      if (!findVersionError(work, work.draft)) await saveWorkVersion(services, lesson);
    },
    async restoreVersion(value, work) {
      const version = (await readVersions()).at(-1 - value);
      if (!findVersionError(work, version)) await restoreWorkVersion(services, lesson, version.number);
    },
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(47)), {
    minLength: 12,
    maxLength: 24,
  });

  const property = fc.asyncProperty(steps, async (sequence) => {
    await createWork(48);
    const firstSeenVersions = new Map((await readVersions()).map((version) => [version.number, version]));
    for (const [operationName, value] of sequence) {
      await OPERATIONS[operationName](value, await readWork());
      for (const version of await readVersions()) {
        if (!firstSeenVersions.has(version.number)) firstSeenVersions.set(version.number, version);
        const storedImages = version.images.filter(
          ({ path, thumbnailPath }) => files.has(path) && files.has(thumbnailPath),
        );
        expect({ ...version, images: storedImages }).toEqual(firstSeenVersions.get(version.number));
      }
    }
  });
  await fc.assert(property, { seed: 20270109, numRuns: 10 });
});
