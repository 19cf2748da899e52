import type { ChangeCounts, ConflictResolution } from '../domain/backup/merge-records';
import type { Trip } from '../domain/trip';
import { countRows, createPlaceholders, runInTransaction, type Database } from './database';
import { toColumnValues, TRIP_COLUMNS } from './trip-rows';

const COLUMN_LIST = TRIP_COLUMNS.join(', ');
const INSERT_SQL = `INSERT INTO staged_trips VALUES (${createPlaceholders(TRIP_COLUMNS.length + 1)})`;

/** A trip with a pending deletion counts as absent, and one merged into another as stored. */
const IS_STORED = `(
  EXISTS (SELECT 1 FROM visible_trips AS trip WHERE trip.id = staged.id)
  OR EXISTS (
    SELECT 1 FROM merged_trips AS merged JOIN visible_trips AS trip ON trip.id = target_trip_id
    WHERE merged.id = staged.id))`;

const HAS_SAME_COLUMNS = `EXISTS (
  SELECT 1 FROM visible_trips AS trip
  WHERE trip.id = staged.id
    AND ${TRIP_COLUMNS.map((column) => `trip.${column} IS staged.${column}`).join(' AND ')})`;

const HAS_ALL_STORED_RIDERS = `NOT EXISTS (
  SELECT 1 FROM trip_riders
  WHERE trip_id = staged.id AND rider_id NOT IN (SELECT value FROM json_each(rider_ids)))`;

const IS_IDENTICAL = `${HAS_SAME_COLUMNS} AND ${HAS_ALL_STORED_RIDERS}
  AND (SELECT count(*) FROM trip_riders WHERE trip_id = staged.id) = json_array_length(rider_ids)`;

/**
 * Collects an import's trips in an in-memory table, one short transaction per chunk. The import's
 * own transaction then only copies rows inside SQLite, and no transaction spans an `await`.
 */
export function createTripStaging(database: Database) {
  function countTrips(condition = 'TRUE'): number {
    return countRows(database, `FROM staged_trips AS staged WHERE ${condition}`);
  }

  return {
    createTable(): void {
      database.execute(`
        CREATE TEMP TABLE staged_trips AS SELECT ${COLUMN_LIST}, '' AS rider_ids FROM trips LIMIT 0
      `);
    },

    dropTable(): void {
      database.execute('DROP TABLE IF EXISTS temp.staged_trips');
    },

    addTrips(trips: Trip[]): void {
      runInTransaction(database, () => {
        for (const trip of trips) {
          database.run(INSERT_SQL, [...toColumnValues(trip), JSON.stringify(trip.riderIds)]);
        }
      });
    },

    hasTrip(id: string): boolean {
      return database.queryAll('SELECT 1 FROM staged_trips WHERE id = ?', [id]).length > 0;
    },

    countChanges(): ChangeCounts {
      const newCount = countTrips(`NOT ${IS_STORED}`);
      const identicalCount = countTrips(IS_IDENTICAL);
      return { newCount, identicalCount, conflictCount: countTrips() - newCount - identicalCount };
    },

    /**
     * Names the riders `riderIds` on the stored trips that only their deletion has changed. A
     * rider who returns with payments but without those shares would have a false credit.
     */
    restoreRiderLinks(riderIds: string[]): void {
      database.run(
        `INSERT INTO trip_riders (trip_id, rider_id)
         SELECT staged.id, link.value FROM staged_trips AS staged, json_each(rider_ids) AS link
         WHERE link.value IN (SELECT value FROM json_each(?))
           AND ${HAS_SAME_COLUMNS} AND ${HAS_ALL_STORED_RIDERS}`,
        [JSON.stringify(riderIds)],
      );
    },

    /** Call it inside a transaction, after the riders are stored. Returns the written trip count. */
    mergeTrips(resolution: ConflictResolution): number {
      const isSkipped = resolution === 'keep' ? IS_STORED : IS_IDENTICAL;
      database.run(`DELETE FROM staged_trips AS staged WHERE ${isSkipped}`);
      // The new row has no deletion_id, so the timer of a pending deletion cannot remove it.
      database.run('DELETE FROM trips WHERE id IN (SELECT id FROM staged_trips)');
      database.run(`INSERT INTO trips (${COLUMN_LIST}) SELECT ${COLUMN_LIST} FROM staged_trips`);
      // Supplying the shares spares each row the trigger that would look them up.
      database.run(`
        INSERT INTO trip_riders (trip_id, rider_id, share_time_ms, share_euros)
        SELECT staged.id, value, started_at_ms, per_person_cost
        FROM staged_trips AS staged, json_each(rider_ids)`);
      return countTrips();
    },
  };
}
