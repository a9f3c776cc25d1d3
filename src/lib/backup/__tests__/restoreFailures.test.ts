import { createBackupBytes, restoreBackupBytes } from '../../../../dev/node/backupTasks';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { openSqlJsConnection } from '../../../../dev/node/sqlJsConnection';
import { readLearnerData, seedLearnerData } from '../../../../tests/utils/learnerData';
import { createDatabase } from '../../database/database';

/** Returns a copy of `service` that calls beforeCall ahead of each of its methods. ROLLBACK is exempt. */
function interceptCalls(service, beforeCall) {
  const methodNames = Object.keys(service).filter((name) => typeof service[name] === 'function');
  function interceptMethod(name) {
    return (...parameters) => {
      if (parameters[0] !== 'ROLLBACK') beforeCall();
      return service[name](...parameters);
    };
  }
  return Object.fromEntries(methodNames.map((name) => [name, interceptMethod(name)]));
}

function createInterceptedEnvironment(beforeCall) {
  const environment = createNodeEnvironment();
  const { services } = environment;
  services.database = createDatabase(async () => interceptCalls(await openSqlJsConnection(), beforeCall));
  services.fileStore = interceptCalls(services.fileStore, beforeCall);
  services.archiver = interceptCalls(services.archiver, beforeCall);
  return environment;
}

async function createSnapshot() {
  const environment = createNodeEnvironment();
  await seedLearnerData(environment);
  return { data: await readLearnerData(environment), archiveBytes: await createBackupBytes(environment.services) };
}

test.each([
  ['one failed call', (callIndex, failureIndex) => callIndex === failureIndex],
  ['a process kill, after which every call fails', (callIndex, failureIndex) => callIndex >= failureIndex],
])('%s at any point of a restore leaves all of the old data or all of the new', async (_description, shouldFail) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const oldSnapshot = await createSnapshot();
  const newSnapshot = await createSnapshot();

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
  }
});
