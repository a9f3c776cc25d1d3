import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { saveSetting } from '../../settings/settings';
import { estimateBackupSize, isBackupReminderDue } from '../backupStatus';

let environment, database;

beforeEach(async () => {
  environment = createNodeEnvironment();
  ({ database } = environment.services);
  for (let index = 0; index < 19; index += 1) await seedEntry(environment);
});

test('the reminder is not due at 19 entries', async () => {
  expect(await isBackupReminderDue(database)).toBe(false);
});

test('the reminder is due at 20 entries', async () => {
  await seedEntry(environment);
  expect(await isBackupReminderDue(database)).toBe(true);
});

test.each(['lastBackupAt', 'backupReminderDismissedAt'])('entries up to %s do not count', async (settingKey) => {
  const { createdAt } = await seedEntry(environment);
  await saveSetting(database, settingKey, createdAt);
  expect(await isBackupReminderDue(database)).toBe(false);
});

test('the size estimate of a small journal is the size of its files', async () => {
  const paths = await environment.fileStore.listFiles('media');
  const expectedSize = paths.reduce((size, path) => size + environment.fileStore.files.get(path).length, 0);
  expect(await estimateBackupSize(environment.services)).toBeCloseTo(expectedSize);
});
