import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../sqlConnection';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('linger.db');
  return {
    runScript: (sql) => sqlite.execAsync(sql),
    getRows: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    async runStatement(sql, parameters = []) {
      await sqlite.runAsync(sql, parameters);
    },
  };
}
