import { openDatabaseSync, type SQLiteStatement } from 'expo-sqlite';

import type { Database, SqlValue } from '../storage/database';

// SQL with a variable placeholder count would otherwise grow the cache without a bound.
const MAX_CACHED_STATEMENT_COUNT = 200;

/**
 * Opens `fileName` in expo-sqlite's default directory, which plugins/ excludes from OS backups.
 *
 * iOS binds every number as REAL and Android binds a whole number as INTEGER. Column affinity
 * stores both alike, but SQL must not rely on a parameter's type, as in `? / 1000`.
 */
export function openSqliteDatabase(fileName: string): Database {
  const connection = openDatabaseSync(fileName, { useNewConnection: true });
  const statementsBySql = new Map<string, SQLiteStatement>();

  function queryAll<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
    if (!statementsBySql.has(sql) && statementsBySql.size < MAX_CACHED_STATEMENT_COUNT) {
      statementsBySql.set(sql, connection.prepareSync(sql));
    }
    const statement = statementsBySql.get(sql);
    return statement
      ? statement.executeSync<Row>([...parameters]).getAllSync()
      : connection.getAllSync<Row>(sql, [...parameters]);
  }

  return {
    execute: (sql) => connection.execSync(sql),
    // A cached statement with unread rows keeps its lock, so `run` also reads to the end.
    run: (sql, parameters) => void queryAll(sql, parameters),
    queryAll,
    isInTransaction: () => connection.isInTransactionSync(),
    // closeSync finalizes the cached statements.
    close: () => connection.closeSync(),
  };
}
