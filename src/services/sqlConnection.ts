export type SqlValue = string | number | null;

export interface SqlExecutor {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /** Runs several statements, without parameters. */
  runScript(sql: string): Promise<void>;
}
