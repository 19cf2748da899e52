/** Every row of every table. */
export function dumpDatabase(database) {
  const tables = database.queryAll("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, database.queryAll(`SELECT * FROM ${name}`)]),
  );
}

/**
 * Runs `operation` with its first write failing, then its second, and so on until it succeeds.
 * Returns the distinct contents that the failed attempts left in the FaultyDatabase.
 */
export async function getDumpsAfterEachFailedWrite(database, operation) {
  const dumps = new Map();
  for (let writeCount = 0; writeCount < 1000; writeCount += 1) {
    database.remainingWriteCount = writeCount;
    try {
      await operation();
      return [...dumps.values()];
    } catch {
      const dump = dumpDatabase(database);
      dumps.set(JSON.stringify(dump), dump);
    } finally {
      database.remainingWriteCount = Infinity;
    }
  }
  throw new Error('operation still fails with remainingWriteCount=1000');
}
