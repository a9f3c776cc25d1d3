import { strFromU8, unzipSync } from 'fflate';

import { createBackupBytes } from '../../../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { listStoredPaths, seedLearnerData } from '../../../../tests/utils/learnerData';
import { LowStorageError } from '../../media/storageSpace';

let environment, services, files;

beforeEach(async () => {
  environment = createNodeEnvironment();
  ({ services } = environment);
  ({ files } = environment.fileStore);
  await seedLearnerData(environment);
});

test('the manifest counts the entries, records and works', async () => {
  const archiveFiles = unzipSync(await createBackupBytes(services));
  expect(JSON.parse(strFromU8(archiveFiles['manifest.json'])).counts).toEqual({ entries: 1, records: 2, works: 1 });
});

test('the archive holds only the manifest, the database export and the referenced media', async () => {
  files.set('media/orphan.jpg', new Uint8Array(1));
  const archivePaths = Object.keys(unzipSync(await createBackupBytes(services)));
  expect(archivePaths.sort()).toEqual([
    'database.json',
    'manifest.json',
    ...(await listStoredPaths(services.database)),
  ]);
});

test.each(['lowStorage', 'diskFull'])('a backup rejects with LowStorageError on %s', async (fault) => {
  environment.faults.add(fault);
  await expect(createBackupBytes(services)).rejects.toThrow(LowStorageError);
});

test('a backup fails if its export would not restore', async () => {
  await services.database.runStatement("UPDATE journal_entries SET effect = 'unknown'");
  await expect(createBackupBytes(services)).rejects.toMatchObject({ reason: 'exportFailed' });
});

test.each([
  ['while hashing', 0],
  ['after zipping', 1],
])('a backup cancelled %s leaves no file behind', async (_description, abortFraction) => {
  const expectedPaths = [...files.keys()];
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= abortFraction && controller.abort();
  const result = createBackupBytes(services, { signal: controller.signal, onProgress });
  await expect(result).rejects.toMatchObject({ reason: 'cancelled' });
  expect([...files.keys()]).toEqual(expectedPaths);
});
