import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/services/sqlConnection';

/** Opens an in-memory SQLite database, empty or from the bytes of a database file. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);
  return {
    async runScript(sql) {
      sqlite.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      sqlite.run(sql, parameters);
    },
    async getRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
