import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedDraft } from '../../../../dev/seed/journal';
import { saveSetting } from '../../settings/settings';
import { hasStoredData } from '../backupStatus';

test('a setting is not data that a restore replaces', async () => {
  const { database } = createNodeEnvironment().services;
  await saveSetting(database, 'language', 'zh');
  expect(await hasStoredData(database)).toBe(false);
});

test('a draft alone is data that a restore replaces', async () => {
  const environment = createNodeEnvironment();
  await seedDraft(environment);
  expect(await hasStoredData(environment.services.database)).toBe(true);
});
