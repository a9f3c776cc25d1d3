import { createDatabase, type Database } from '@/lib/database/database';
import type { SqlConnection } from '@/services/sqlConnection';

import type { Faults } from './faults';

/** A real database whose connection fails while a database fault is active. */
export function createFaultyDatabase(openConnection: () => Promise<SqlConnection>, faults: Faults): Database {
  return createDatabase(async () => {
    if (faults.has('databaseOpen')) throw new Error('unable to open database file');
    const connection = await openConnection();
    return {
      ...connection,
      async getRows(sql, parameters) {
        if (faults.has('databaseRead')) throw new Error('disk I/O error');
        return connection.getRows(sql, parameters);
      },
      async runStatement(sql, parameters) {
        if (faults.has('databaseWrite')) throw new Error('disk I/O error');
        await connection.runStatement(sql, parameters);
      },
    };
  });
}
