import { DatabaseSync } from 'node:sqlite';

import { openDatabaseSync } from 'expo-sqlite';

import { openSqliteDatabase } from '../../src/adapters/sqlite-database';
import { runInTransaction } from '../../src/storage/database';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

/** expo-sqlite's synchronous API on node:sqlite, which like iOS binds every number as REAL. */
function createConnection() {
  const sqlite = new DatabaseSync(':memory:');
  return {
    prepareSync: jest.fn((sql) => {
      const statement = sqlite.prepare(sql);
      return {
        executeSync(parameters) {
          const rows = statement.all(...parameters);
          return { getAllSync: () => rows };
        },
      };
    }),
    getAllSync: (sql, parameters) => sqlite.prepare(sql).all(...parameters),
    execSync: (sql) => sqlite.exec(sql),
    isInTransactionSync: () => sqlite.isTransaction,
    closeSync: () => sqlite.close(),
  };
}

function openDatabase() {
  const connection = createConnection();
  openDatabaseSync.mockReturnValue(connection);
  const database = openSqliteDatabase('test.db');
  database.execute('CREATE TABLE trips (time_ms INTEGER UNIQUE, price REAL, note TEXT) STRICT');
  return { database, connection };
}

const INSERT_SQL = 'INSERT INTO trips (time_ms) VALUES (?)';

test('opens a connection of its own in the default directory', () => {
  openDatabase();

  expect(openDatabaseSync).toHaveBeenLastCalledWith('test.db', { useNewConnection: true });
});

test('stores a millisecond timestamp, a fraction and null unchanged', () => {
  const { database } = openDatabase();

  database.run('INSERT INTO trips VALUES (?, ?, ?)', [1_799_630_509_123, 1.769, null]);

  expect(database.queryAll('SELECT * FROM trips')).toEqual([
    { time_ms: 1_799_630_509_123, price: 1.769, note: null },
  ]);
});

test('prepares a repeated statement once', () => {
  const { database, connection } = openDatabase();

  database.run(INSERT_SQL, [1]);
  database.run(INSERT_SQL, [2]);

  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});

test('runs a statement without caching it once 200 are cached', () => {
  const { database, connection } = openDatabase();
  for (let index = 0; index < 200; index += 1) {
    database.queryAll(`SELECT ${index}`);
  }

  expect(database.queryAll('SELECT ? AS value', [7])).toEqual([{ value: 7 }]);
  expect(connection.prepareSync).toHaveBeenCalledTimes(200);
});

test('rolls a transaction back when a statement fails', () => {
  const { database } = openDatabase();
  const insertTwice = () => [1, 1].forEach((timeMs) => database.run(INSERT_SQL, [timeMs]));

  expect(() => runInTransaction(database, insertTwice)).toThrow('UNIQUE constraint failed');
  expect(database.queryAll('SELECT * FROM trips')).toEqual([]);
});

test('does not cache a statement that failed to prepare', () => {
  const { database } = openDatabase();
  expect(() => database.queryAll('SELECT * FROM riders')).toThrow('no such table');

  database.execute('CREATE TABLE riders (name TEXT)');

  expect(database.queryAll('SELECT * FROM riders')).toEqual([]);
});
