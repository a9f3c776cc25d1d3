import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlExecutor } from '@/services/sqlConnection';

import { applyMigrations } from './migrations';
import { runInTransaction } from './transaction';

export interface Database extends SqlExecutor {
  /** The mutex is not re-entrant: `operation` must use `transaction`, never the Database. */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/**
 * Serialises access to one connection, because an unrelated query would otherwise join an open transaction.
 * The first call opens and migrates the database. If that fails, the next call tries again.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  let openedConnection: SqlConnection | undefined;
  let isMigrated = false;

  function runExclusive<Result>(operation: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      openedConnection ??= await openConnection();
      if (!isMigrated) {
        await openedConnection.runScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
        await applyMigrations(openedConnection);
        isMigrated = true;
      }
      return operation(openedConnection);
    });
  }

  return {
    runStatement: (sql, parameters) => runExclusive((connection) => connection.runStatement(sql, parameters)),
    getRows: (sql, parameters) => runExclusive((connection) => connection.getRows(sql, parameters)),
    runTransaction: (operation) => runExclusive((connection) => runInTransaction(connection, operation)),
  };
}
