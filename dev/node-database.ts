import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { Database, SqlValue } from '../src/storage/database';

/** The database port on `node:sqlite`, for tests and scripts. */
export function openNodeDatabase(path = ':memory:'): Database {
  const connection = new DatabaseSync(path);
  const statements = new Map<string, StatementSync>();

  function prepareStatement(sql: string): StatementSync {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    execute: (sql) => connection.exec(sql),
    run: (sql, parameters = []) => void prepareStatement(sql).run(...parameters),
    queryAll: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      prepareStatement(sql).all(...parameters) as Row[],
    isInTransaction: () => connection.isTransaction,
    close: () => connection.close(),
  };
}
