import fc from 'fast-check';

import { createBackupBytes, restoreBackupBytes } from '../../../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedDraft, seedEntry } from '../../../../dev/seed/journal';
import { seedAnsweredLesson, seedCompletedDays } from '../../../../dev/seed/lessons';
import { seedWork } from '../../../../dev/seed/works';
import { readLearnerData, seedLearnerData } from '../../../../tests/utils/learnerData';
import { EFFECTS } from '../../journal/effects';
import { summarizePreferences } from '../../learning/preferences';
import { listRecordedLessons } from '../../learning/recordedLessons';
import { LowStorageError } from '../../media/storageSpace';
import { saveLessonRecord } from '../../progress/lessonRecordRepository';
import { saveWorkText } from '../../works/workDraft';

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

test('a restore repairs a local file that has the same name and different bytes', async () => {
  const { original } = await seedEntry(source);
  const expectedBytes = source.fileStore.files.get(original.path);
  const archiveBytes = await createBackupBytes(source.services);
  source.fileStore.files.set(original.path, new Uint8Array(3));
  await restoreBackupBytes(source.services, archiveBytes);
  const [{ original_path }] = await source.services.database.getRows('SELECT original_path FROM journal_entries');
  expect(source.fileStore.files.get(original_path)).toEqual(expectedBytes);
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
  const target = await restoreToNewInstall();
  expect(summarizePreferences(await listRecordedLessons(target.services))).toEqual(
    summarizePreferences(await listRecordedLessons(source.services)),
  );
});

describe('creating a backup', () => {
  beforeEach(() => seedLearnerData(source));

  test.each(['lowStorage', 'diskFull'])('rejects with LowStorageError on %s', async (fault) => {
    source.faults.add(fault);
    await expect(createBackupBytes(source.services)).rejects.toThrow(LowStorageError);
  });

  test('fails if the export would not restore', async () => {
    await source.services.database.runStatement("UPDATE journal_entries SET effect = 'unknown'");
    await expect(createBackupBytes(source.services)).rejects.toMatchObject({ reason: 'exportFailed' });
  });

  test('leaves no file behind when cancelled', async () => {
    const expectedPaths = [...source.fileStore.files.keys()];
    const controller = new AbortController();
    const control = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(createBackupBytes(source.services, control)).rejects.toMatchObject({ reason: 'cancelled' });
    expect([...source.fileStore.files.keys()]).toEqual(expectedPaths);
  });
});
