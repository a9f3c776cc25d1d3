import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedDraft, seedEntry, seedLongJournal } from '../../../../dev/seed/journal';
import { upsertEntry } from '../../journal/entryRepository';
import { saveSetting } from '../../settings/settings';
import { estimateBackupSize, hasStoredData, isBackupReminderDue } from '../backupStatus';

let environment, database;

beforeEach(() => {
  environment = createNodeEnvironment();
  ({ database } = environment.services);
});

test.each([
  [19, false],
  [20, true],
])('isBackupReminderDue with %i entries is %s', async (entryCount, isDue) => {
  await seedLongJournal(environment, entryCount);
  expect(await isBackupReminderDue(database)).toBe(isDue);
});

test.each(['lastBackupAt', 'backupReminderDismissedAt'])(
  'entries up to %s do not count towards the reminder',
  async (settingKey) => {
    await seedLongJournal(environment, 20);
    const [{ oldestTime }] = await database.getRows('SELECT min(created_at) AS oldestTime FROM journal_entries');
    await saveSetting(database, settingKey, oldestTime);
    expect(await isBackupReminderDue(database)).toBe(false);
  },
);

test('the size estimate counts a shared file once', async () => {
  await seedLongJournal(environment, 3);
  const paths = await environment.fileStore.listFiles('media');
  const expectedSize = paths.reduce((size, path) => size + environment.fileStore.files.get(path).length, 0);
  expect(await estimateBackupSize(environment.services)).toBeCloseTo(expectedSize);
});

test('the size estimate of 300 files is extrapolated from a sample', async () => {
  const entry = await seedEntry(environment);
  const seededFileCount = (await environment.fileStore.listFiles('media')).length;
  for (let index = seededFileCount; index < 300; index += 1) {
    const rendered = { ...entry.rendered, path: `media/${index}.jpg` };
    await upsertEntry(database, { ...entry, id: `copy-${index}`, rendered });
  }
  jest.spyOn(environment.fileStore, 'getFileSize').mockResolvedValue(1000);
  expect(await estimateBackupSize(environment.services)).toBeCloseTo(300_000);
});

test('a setting is not data that a restore replaces', async () => {
  await saveSetting(database, 'language', 'zh');
  expect(await hasStoredData(database)).toBe(false);
});

test('a draft alone is data that a restore replaces', async () => {
  await seedDraft(environment);
  expect(await hasStoredData(database)).toBe(true);
});
