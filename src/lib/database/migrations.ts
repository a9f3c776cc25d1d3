import type { SqlConnection } from '@/services/sqlConnection';

import { AppError } from '../errors';
import { INITIAL_SCHEMA } from './initialSchema';
import { runInTransaction } from './transaction';

/** The script at index N upgrades user_version N to N + 1. Append only: a released script never changes. */
const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export async function applyMigrations(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.getRows<{ user_version: number }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new AppError(
      'common.newerDatabase',
      `user_version=${storedVersion} exceeds supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.runScript(`${migrations[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
}
