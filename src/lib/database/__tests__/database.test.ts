import { openSqlJsConnection } from '../../../../dev/node/sqlJsConnection';
import { createDatabase } from '../database';
import { applyMigrations } from '../migrations';

const INSERT_SETTING = "INSERT INTO settings VALUES (?, 'null')";

function runFailingTransaction(database) {
  const transaction = database.runTransaction(async (executor) => {
    await executor.runStatement(INSERT_SETTING, ['inside']);
    throw new Error('injected failure');
  });
  return expect(transaction).rejects.toThrow('injected failure');
}

describe('createDatabase', () => {
  test('a failed transaction is rolled back', async () => {
    const database = createDatabase(openSqlJsConnection);
    await runFailingTransaction(database);
    expect(await database.getRows('SELECT key FROM settings')).toEqual([]);
  });

  test('a concurrent statement is not rolled back with a failed transaction', async () => {
    const database = createDatabase(openSqlJsConnection);
    await Promise.all([runFailingTransaction(database), database.runStatement(INSERT_SETTING, ['outside'])]);
    expect(await database.getRows('SELECT key FROM settings')).toEqual([{ key: 'outside' }]);
  });

  test('a failed ROLLBACK does not replace the error of the transaction', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const transaction = createDatabase(openSqlJsConnection).runTransaction(async (executor) => {
      await executor.runStatement('ROLLBACK');
      throw new Error('database or disk is full');
    });
    await expect(transaction).rejects.toThrow('disk is full');
  });

  test('foreign keys are enforced', async () => {
    expect(await createDatabase(openSqlJsConnection).getRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('a failed open is retried by the next call', async () => {
    const database = createDatabase(jest.fn(openSqlJsConnection).mockRejectedValueOnce(new Error('locked')));
    await expect(database.getRows('SELECT 1')).rejects.toThrow('locked');
    expect(await database.getRows('SELECT key FROM settings')).toEqual([]);
  });
});

describe('applyMigrations', () => {
  const FIRST_MIGRATION = 'CREATE TABLE items (value); INSERT INTO items VALUES (1)';
  let connection;

  beforeEach(async () => {
    connection = await openSqlJsConnection();
    await applyMigrations(connection, [FIRST_MIGRATION]);
  });

  test('runs only the migrations after the stored version', async () => {
    await applyMigrations(connection, [FIRST_MIGRATION, 'INSERT INTO items VALUES (2)']);
    expect(await connection.getRows('SELECT value FROM items')).toEqual([{ value: 1 }, { value: 2 }]);
  });

  test('a failed migration leaves the data unchanged', async () => {
    await expect(applyMigrations(connection, [FIRST_MIGRATION, 'DELETE FROM items; INVALID'])).rejects.toThrow(
      'syntax',
    );
    expect(await connection.getRows('SELECT value FROM items')).toEqual([{ value: 1 }]);
  });

  test('refuses a database from a newer app version', async () => {
    await expect(applyMigrations(connection, [])).rejects.toThrow('user_version=1 exceeds supported version 0');
  });
});
