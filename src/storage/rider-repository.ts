import type { Rider } from '../domain/rider';
import type { Database, SqlValue } from './database';

type RiderRow = Omit<Rider, 'isArchived'> & { isArchived: number };

export function createRiderRepository(database: Database) {
  function queryRiders(clauses = '', parameters: SqlValue[] = []): Rider[] {
    return database
      .queryAll<RiderRow>(
        `SELECT id, name, is_archived AS isArchived FROM riders ${clauses}`,
        parameters,
      )
      .map((row) => ({ ...row, isArchived: row.isArchived === 1 }));
  }

  return {
    /** All riders, archived ones included, sorted by name. */
    getRiders(): Rider[] {
      return queryRiders().sort((left, right) => left.name.localeCompare(right.name));
    },

    getRider(id: string): Rider | null {
      return queryRiders('WHERE id = ?', [id])[0] ?? null;
    },

    saveRider(rider: Rider): void {
      database.run(
        `INSERT INTO riders (id, name, is_archived) VALUES (?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, is_archived = excluded.is_archived`,
        [rider.id, rider.name, Number(rider.isArchived)],
      );
    },

    /** Cascades to payments and trip links. Each trip keeps its rider count, so no share changes. */
    deleteRider(id: string): void {
      database.run('DELETE FROM riders WHERE id = ?', [id]);
    },
  };
}
