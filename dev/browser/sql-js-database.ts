import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database, SqlValue } from '../../src/storage/database';

export function createSqlJsDatabase(connection: SqlJsDatabase): Database {
  return {
    execute(sql) {
      connection.exec(sql);
    },

    run(sql, parameters = []) {
      connection.run(sql, [...parameters]);
    },

    queryAll<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = connection.prepare(sql, [...parameters]);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    // sql.js does not expose sqlite3_get_autocommit. BEGIN fails inside a transaction.
    isInTransaction() {
      try {
        connection.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },

    close: () => connection.close(),
  };
}
