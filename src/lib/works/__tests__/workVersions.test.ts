import fc from 'fast-check';

import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { addSampleImages, seedWork } from '../../../../dev/seed/works';
import { createEntrySource } from '../../../../tests/utils/learnerData';
import { expectFilesToMatchReferences } from '../../../../tests/utils/mediaFiles';
import { deleteEntry } from '../../journal/journalOperations';
import { findVersionError, willPruneOldestVersion } from '../work';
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

function readWork() {
  return getWork(services.database, lesson.id);
}

/** Passes a maxCount above the version limit, so that a version that was not pruned is returned. */
function readVersions() {
  return listWorkVersions(services.database, lesson.id, 100);
}

async function saveCaptionVersions(workLesson, versionCount) {
  for (let index = 0; index < versionCount; index += 1) {
    await saveWorkText(services, workLesson, { caption: String(index) });
    await saveWorkVersion(services, workLesson);
  }
}

describe('a work with two versions', () => {
  beforeEach(() => createWork(2));

  test('stores each of its four images and their thumbnails once', async () => {
    expect(await environment.fileStore.listFiles('media')).toHaveLength(8);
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

  test('refuses a version that only adds white space around the caption', async () => {
    await saveWorkText(services, lesson, { caption: ` ${(await readWork()).draft.caption}\n` });
    await expect(saveWorkVersion(services, lesson)).rejects.toMatchObject({ messageKey: 'works.noChanges' });
  });

  test('refuses a version without images', async () => {
    for (const { path } of (await readWork()).draft.images) await removeDraftImage(services, lesson, path);
    await expect(saveWorkVersion(services, lesson)).rejects.toMatchObject({ messageKey: 'works.noImages' });
  });

  test('accepts a version that only reorders the images', async () => {
    await moveDraftImage(services, lesson, (await readWork()).draft.images[0].path, 2);
    expect(await saveWorkVersion(services, lesson)).toBe(3);
  });

  test('accepts a title of 60 emoji and a caption of 1000', async () => {
    await saveWorkText(services, lesson, { title: '🌸'.repeat(60), caption: '🌸'.repeat(1000) });
    expect(await saveWorkVersion(services, lesson)).toBe(3);
  });

  test('keeps the draft when saving a version fails', async () => {
    await addSampleImages(environment, lesson, [4]);
    const expectedWork = await readWork();
    environment.faults.add('databaseWrite');
    await expect(saveWorkVersion(services, lesson)).rejects.toThrow('disk I/O error');
    expect(await readWork()).toEqual(expectedWork);
  });

  test('makes a restored version the draft', async () => {
    const { caption, images } = (await readVersions()).at(-1);
    await restoreWorkVersion(services, lesson, 1);
    expect((await readWork()).draft).toEqual({ caption, images });
  });

  test('deletes the files of an unsaved image that a restore replaces', async () => {
    await addSampleImages(environment, lesson, [4]);
    await restoreWorkVersion(services, lesson, 1);
    await expectFilesToMatchReferences(environment);
  });

  test('deletes a file once the last version that uses it is pruned', async () => {
    const [{ path }] = (await readWork()).draft.images;
    await removeDraftImage(services, lesson, path);
    await saveCaptionVersions(lesson, 50);
    expect(files.has(path)).toBe(false);
  });

  test('keeps its versions when another work is pruned', async () => {
    const otherLesson = services.catalogue.findLesson('general-v1-day-7');
    await addSampleImages(environment, otherLesson, [0]);
    await saveCaptionVersions(otherLesson, 51);
    expect(await readVersions()).toHaveLength(2);
  });
});

test.each([
  [49, false],
  [50, true],
])('willPruneOldestVersion with %i versions is %s', (versionCount, willPrune) => {
  expect(willPruneOldestVersion({ versionCount })).toBe(willPrune);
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
    async replaceImage(index, { draft }) {
      await removeDraftImage(services, lesson, draft.images[index % draft.images.length].path);
      const entry = await seedEntry(environment, { sampleIndex: index });
      await addDraftImages(services, lesson, [createEntrySource(entry)]);
    },
    async deleteEntries() {
      for (const { id } of await services.database.getRows('SELECT id FROM journal_entries'))
        await deleteEntry(services, id);
    },
    async saveVersion(_index, work) {
      if (!findVersionError(work, work.draft)) await saveWorkVersion(services, lesson);
    },
    async restoreVersion(index, work) {
      const version = (await readVersions()).at(-1 - index);
      if (!findVersionError(work, version)) await restoreWorkVersion(services, lesson, version.number);
    },
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(47)), {
    minLength: 12,
    maxLength: 24,
  });

  let prunedRunCount = 0;
  const property = fc.asyncProperty(steps, async (sequence) => {
    await createWork(48);
    const firstSeenVersions = new Map((await readVersions()).map((version) => [version.number, version]));
    for (const [operationName, index] of sequence) {
      await OPERATIONS[operationName](index, await readWork());
      for (const version of await readVersions()) {
        if (!firstSeenVersions.has(version.number)) firstSeenVersions.set(version.number, version);
        const storedImages = version.images.filter(
          ({ path, thumbnailPath }) => files.has(path) && files.has(thumbnailPath),
        );
        expect({ ...version, images: storedImages }).toEqual(firstSeenVersions.get(version.number));
      }
    }
    if (firstSeenVersions.size > 50) prunedRunCount += 1;
  });
  await fc.assert(property, { seed: 20270109, numRuns: 10 });
  expect(prunedRunCount).toBeGreaterThan(0);
});
