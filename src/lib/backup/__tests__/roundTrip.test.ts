import fc from 'fast-check';

import { createBackupBytes, restoreBackupBytes } from '../../../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedDraft, seedEntry, seedLongJournal } from '../../../../dev/seed/journal';
import { seedAnsweredLesson, seedCompletedDays } from '../../../../dev/seed/lessons';
import { seedWork } from '../../../../dev/seed/works';
import { readLearnerData, seedLearnerData } from '../../../../tests/utils/learnerData';
import { EFFECTS } from '../../journal/effects';
import { findEntry } from '../../journal/entryRepository';
import { summarizePreferences } from '../../learning/preferences';
import { listRecordedLessons } from '../../learning/recordedLessons';
import { saveLessonRecord } from '../../progress/lessonRecordRepository';
import { getSettings } from '../../settings/settings';
import { saveWorkText } from '../../works/workDraft';
import { getWork } from '../../works/workRepository';

let source;

beforeEach(() => {
  source = createNodeEnvironment();
});

async function restoreToNewInstall(target = createNodeEnvironment()) {
  await restoreBackupBytes(target.services, await createBackupBytes(source.services));
  return target;
}

async function expectIdenticalRestore(target) {
  expect(await readLearnerData(await restoreToNewInstall(target))).toEqual(await readLearnerData(source));
}

test('any text and any entries survive a backup and a restore', async () => {
  const text = fc.string({ unit: 'grapheme' });
  const entry = fc.record({
    note: text,
    tags: fc.subarray(['window', '光', "it's", '100%']),
    effect: fc.constantFrom(...EFFECTS),
    favourite: fc.boolean(),
    sampleIndex: fc.nat(20),
  });
  const property = fc.asyncProperty(
    fc.array(entry, { maxLength: 3 }),
    entry,
    text,
    text,
    async (entries, draft, reflection, caption) => {
      source = createNodeEnvironment();
      for (const seed of entries) await seedEntry(source, seed);
      await seedDraft(source, draft);
      await seedAnsweredLesson(source.services, 'general', 1, { reflection });
      await saveWorkText(source.services, await seedWork(source), { caption });
      await expectIdenticalRestore();
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 20 });
});

test('a journal that needs several INSERT batches is restored', async () => {
  await seedLongJournal(source, 450);
  await expectIdenticalRestore();
});

test('a backup of an empty install replaces existing data', async () => {
  const target = createNodeEnvironment();
  await seedLearnerData(target);
  await expectIdenticalRestore(target);
});

test('a restore deletes the files of the replaced data', async () => {
  const target = createNodeEnvironment();
  await seedLearnerData(target);
  await restoreToNewInstall(target);
  expect(await target.fileStore.listFiles('media')).toEqual([]);
});

test('a restore deletes its staging directory', async () => {
  const { fileStore } = await restoreToNewInstall();
  expect([...fileStore.files.keys()]).toEqual(['cache/picker/backup.zip']);
});

test('a restore sets lastBackupAt to the date of the backup', async () => {
  source.clock.setTime('2026-05-01T08:00:00.000Z');
  const { services } = await restoreToNewInstall();
  expect(await getSettings(services.database)).toMatchObject({ lastBackupAt: '2026-05-01T08:00:00.000Z' });
});

test('a draft over its length limit is restored', async () => {
  await seedDraft(source, { note: '光'.repeat(1500) });
  await expectIdenticalRestore();
});

test('the record of a lesson that this build does not know is restored', async () => {
  const unknownLesson = { id: 'future-v3-day-1', courseId: 'future', courseVersion: 3, day: 1 };
  await saveLessonRecord(source.services, unknownLesson, { reflection: 'Kept' });
  await expectIdenticalRestore();
});

test('the remaining data is restored when a file was already missing', async () => {
  const entry = await seedEntry(source);
  source.fileStore.files.delete(entry.original.path);
  await expectIdenticalRestore();
});

describe('restoring on the install that made the backup', () => {
  let entryId, lessonId, archiveBytes;

  beforeEach(async () => {
    entryId = (await seedEntry(source)).id;
    lessonId = (await seedWork(source)).id;
    archiveBytes = await createBackupBytes(source.services);
  });

  async function getEntryImagePath() {
    return (await findEntry(source.services.database, entryId)).original.path;
  }

  async function getWorkImagePath() {
    return (await getWork(source.services.database, lessonId)).currentVersion.images[0].path;
  }

  test('renames no identical file', async () => {
    const expectedData = await readLearnerData(source);
    await restoreBackupBytes(source.services, archiveBytes);
    expect(await readLearnerData(source)).toEqual(expectedData);
  });

  test.each([
    ['an entry', getEntryImagePath],
    ['a work', getWorkImagePath],
  ])('repairs an image of %s that has the same name and different bytes', async (_description, getImagePath) => {
    const expectedBytes = source.fileStore.files.get(await getImagePath());
    source.fileStore.files.set(await getImagePath(), new Uint8Array(3));
    await restoreBackupBytes(source.services, archiveBytes);
    expect(await source.fileStore.readBytes(await getImagePath())).toEqual(expectedBytes);
  });

  test('overwrites no file if the transaction fails', async () => {
    source.fileStore.files.set(await getEntryImagePath(), new Uint8Array(3));
    const expectedData = await readLearnerData(source);
    source.faults.add('databaseWrite');
    await expect(restoreBackupBytes(source.services, archiveBytes)).rejects.toThrow('disk I/O error');
    expect(await readLearnerData(source)).toEqual(expectedData);
  });
});

test('a restore neither adds nor removes an entitlement', async () => {
  const target = createNodeEnvironment();
  await source.services.billing.purchase('membership_yearly');
  await target.services.billing.purchase('course_colour');
  await restoreToNewInstall(target);
  expect(await target.services.billing.getEntitlements()).toMatchObject([{ id: 'course_colour', active: true }]);
});

test('the preference summary is identical after a restore', async () => {
  await seedCompletedDays(source.services, 'general', source.services.catalogue.findCourse('general').dayCount);
  const expectedSummaries = summarizePreferences(await listRecordedLessons(source.services));
  expect(expectedSummaries).not.toEqual([]);
  const target = await restoreToNewInstall();
  expect(summarizePreferences(await listRecordedLessons(target.services))).toEqual(expectedSummaries);
});
