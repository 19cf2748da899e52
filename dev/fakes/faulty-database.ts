import type { Database, SqlValue } from '../../src/storage/database';

/** Wraps a database, and fails its writes on demand as a full disk would. */
export class FaultyDatabase implements Database {
  /** The number of further writes that succeed. A COMMIT counts as a write. */
  remainingWriteCount = Infinity;
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  execute(sql: string): void {
    this.countWrite(sql);
    this.database.execute(sql);
  }

  run(sql: string, parameters?: readonly SqlValue[]): void {
    this.countWrite(sql);
    this.database.run(sql, parameters);
  }

  queryAll<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
    return this.database.queryAll(sql, parameters);
  }

  isInTransaction(): boolean {
    return this.database.isInTransaction();
  }

  close(): void {
    this.database.close();
  }

  private countWrite(sql: string): void {
    if (!/^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(sql)) {
      return;
    }
    if (this.remainingWriteCount === 0) {
      throw new Error('database or disk is full');
    }
    this.remainingWriteCount -= 1;
  }
}
