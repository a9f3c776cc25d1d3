import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from '../sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test.each([
  ['runStatement', 'runAsync'],
  ['getRows', 'getAllAsync'],
])('%s passes its parameters to %s for binding', async (methodName, sqliteMethodName) => {
  const sqliteMethod = jest.fn();
  openDatabaseAsync.mockResolvedValue({ [sqliteMethodName]: sqliteMethod });
  const connection = await openSqliteConnection();
  await connection[methodName]('SELECT ?', ["'; --"]);
  expect(sqliteMethod).toHaveBeenCalledWith('SELECT ?', ["'; --"]);
});
