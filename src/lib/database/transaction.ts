import type { SqlConnection } from '@/services/sqlConnection';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN');
  try {
    const result = await operation(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails. That failure must not replace `error`.
    await connection
      .runScript('ROLLBACK')
      .catch((rollbackError: unknown) => console.warn('ROLLBACK failed', rollbackError));
    throw error;
  }
}
