import { createBackupBytes, restoreBackupBytes } from '../../../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { createInterceptedEnvironment } from '../../../../tests/utils/interceptedEnvironment';
import { readLearnerData, seedLearnerData } from '../../../../tests/utils/learnerData';

let oldSnapshot, newSnapshot;

async function createSnapshot() {
  const environment = createNodeEnvironment();
  await seedLearnerData(environment);
  return { data: await readLearnerData(environment), archiveBytes: await createBackupBytes(environment.services) };
}

beforeAll(async () => {
  oldSnapshot = await createSnapshot();
  newSnapshot = await createSnapshot();
  jest.spyOn(console, 'warn').mockImplementation();
});

test.each([
  ['one failed call', (callIndex, failureIndex) => callIndex === failureIndex],
  ['a process kill, after which every call fails', (callIndex, failureIndex) => callIndex >= failureIndex],
])('%s at any point of a restore leaves all of the old data or all of the new', async (_description, shouldFail) => {
  const statuses = new Set();
  for (let failureIndex = 0, callCount = 1; failureIndex <= callCount; failureIndex += 1) {
    const beforeCall = jest.fn();
    const environment = createInterceptedEnvironment(beforeCall);
    await restoreBackupBytes(environment.services, oldSnapshot.archiveBytes);

    callCount = 0;
    beforeCall.mockImplementation(() => {
      callCount += 1;
      if (shouldFail(callCount - 1, failureIndex)) throw new Error(`Injected at failureIndex=${failureIndex}`);
    });
    const [{ status }] = await Promise.allSettled([restoreBackupBytes(environment.services, newSnapshot.archiveBytes)]);
    beforeCall.mockReset();

    expect(await readLearnerData(environment)).toEqual(status === 'fulfilled' ? newSnapshot.data : oldSnapshot.data);
    statuses.add(status);
  }
  expect(statuses).toEqual(new Set(['rejected', 'fulfilled']));
});
