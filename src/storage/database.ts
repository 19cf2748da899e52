export type SqlValue = string | number | null;

/** One synchronous SQLite connection. Parameters are positional (`?`). */
export interface Database {
  /** Runs one or more statements without parameters. */
  execute(sql: string): void;
  run(sql: string, parameters?: readonly SqlValue[]): void;
  queryAll<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
  isInTransaction(): boolean;
  close(): void;
}

/** Commits all writes of `operation` or none. A nested call joins the enclosing transaction. */
export function runInTransaction<Result>(database: Database, operation: () => Result): Result {
  if (database.isInTransaction()) {
    return operation();
  }
  database.run('BEGIN IMMEDIATE');
  try {
    const result = operation();
    database.run('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, SQLITE_FULL among them.
    if (database.isInTransaction()) {
      database.run('ROLLBACK');
    }
    throw error;
  }
}

/** For an aggregate query without GROUP BY, which returns exactly one row. */
export function queryAggregate<Row>(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Row {
  return database.queryAll<Row>(sql, parameters)[0] as Row;
}

/** `clauses` starts with FROM. */
export function countRows(
  database: Database,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): number {
  const sql = `SELECT count(*) AS rowCount ${clauses}`;
  return queryAggregate<{ rowCount: number }>(database, sql, parameters).rowCount;
}

/** `secure_delete` does not cover the write-ahead log, which holds earlier copies of deleted rows. */
export function truncateWriteAheadLog(database: Database): void {
  try {
    database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  } catch {
    // The preceding commit stands, and the next call truncates the log.
  }
}

export function createPlaceholders(count: number): string {
  return Array.from({ length: count }, () => '?').join(', ');
}
