import { createBackupBytes, restoreBackupBytes } from '../../../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { readLearnerData } from '../../../../tests/utils/learnerData';
import { expectFilesToMatchReferences } from '../../../../tests/utils/mediaFiles';
import { createBackup } from '../createBackup';

describe('while the archiver still writes a cancelled backup', () => {
  let environment, services;

  function finishCancelledArchive() {
    return jest.runAllTimersAsync();
  }

  beforeEach(async () => {
    environment = createNodeEnvironment();
    ({ services } = environment);
    await seedEntry(environment);
    jest.useFakeTimers();
    environment.faults.add('backupSlow');
    const controller = new AbortController();
    const backup = createBackup(services, { signal: controller.signal, onProgress: jest.fn() });
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    await expect(backup).rejects.toMatchObject({ reason: 'cancelled' });
    environment.faults.clear();
  });

  afterEach(() => jest.useRealTimers());

  test('a new entry keeps its files', async () => {
    await seedEntry(environment);
    await finishCancelledArchive();
    await expectFilesToMatchReferences(environment);
  });

  test('a second backup is not overwritten', async () => {
    const { archivePath } = await createBackup(services, {
      signal: new AbortController().signal,
      onProgress: jest.fn(),
    });
    const expectedChecksum = await services.fileStore.getChecksum(archivePath);
    await finishCancelledArchive();
    expect(await services.fileStore.getChecksum(archivePath)).toEqual(expectedChecksum);
  });

  test('a restore is complete', async () => {
    const source = createNodeEnvironment();
    await seedEntry(source, { note: 'From the old phone', sampleIndex: 1 });
    await restoreBackupBytes(services, await createBackupBytes(source.services));
    await finishCancelledArchive();
    expect(await readLearnerData(environment)).toEqual(await readLearnerData(source));
  });
});
