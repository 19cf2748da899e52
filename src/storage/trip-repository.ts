import type { Trip } from '../domain/trip';
import { assertValidTrip } from '../domain/trip-validation';
import { createPlaceholders, runInTransaction, type Database } from './database';
import { queryTrips, toColumnValues, TRIP_COLUMNS } from './trip-rows';

const UPSERT_SQL = `
  INSERT INTO trips (${TRIP_COLUMNS.join(', ')}) VALUES (${createPlaceholders(TRIP_COLUMNS.length)})
  ON CONFLICT (id) DO UPDATE SET
    ${TRIP_COLUMNS.slice(1)
      .map((column) => `${column} = excluded.${column}`)
      .join(', ')}`;

export function createTripRepository(database: Database) {
  return {
    /** A completed trip without a pending deletion. */
    getTrip(id: string): Trip | null {
      return queryTrips(database, 'FROM visible_trips AS trip WHERE id = ?', [id])[0] ?? null;
    },

    getRecordingTrip(): Trip | null {
      return queryTrips(database, "FROM trips AS trip WHERE status = 'recording'")[0] ?? null;
    },

    getNewestTrips(limit: number): Trip[] {
      return queryTrips(
        database,
        'FROM visible_trips AS trip ORDER BY started_at_ms DESC, id DESC LIMIT ?',
        [limit],
      );
    },

    /** Inserts or replaces the trip. Throws a RangeError for an invalid one. */
    saveTrip(trip: Trip): void {
      assertValidTrip(trip);
      runInTransaction(database, () => {
        database.run(UPSERT_SQL, toColumnValues(trip));
        database.run('DELETE FROM trip_riders WHERE trip_id = ?', [trip.id]);
        for (const riderId of trip.riderIds) {
          database.run('INSERT INTO trip_riders (trip_id, rider_id) VALUES (?, ?)', [
            trip.id,
            riderId,
          ]);
        }
      });
    },

    deleteTrip(id: string): void {
      database.run('DELETE FROM trips WHERE id = ?', [id]);
    },

    /** Deletes the trip `id`, and records that the trip `targetTripId` now contains it. */
    deleteMergedTrip(id: string, targetTripId: string): void {
      runInTransaction(database, () => {
        database.run('UPDATE merged_trips SET target_trip_id = ? WHERE target_trip_id = ?', [
          targetTripId,
          id,
        ]);
        database.run('INSERT OR REPLACE INTO merged_trips (id, target_trip_id) VALUES (?, ?)', [
          id,
          targetTripId,
        ]);
        database.run('DELETE FROM trips WHERE id = ?', [id]);
      });
    },

    markForDeletion(id: string, deletionId: string): void {
      database.run('UPDATE trips SET deletion_id = ? WHERE id = ?', [deletionId, id]);
    },

    cancelDeletion(deletionId: string): void {
      database.run('UPDATE trips SET deletion_id = NULL WHERE deletion_id = ?', [deletionId]);
    },

    completeDeletion(deletionId: string): void {
      database.run('DELETE FROM trips WHERE deletion_id = ?', [deletionId]);
    },

    getPendingDeletionIds(): string[] {
      return database
        .queryAll<{ deletionId: string }>(
          'SELECT DISTINCT deletion_id AS deletionId FROM trips WHERE deletion_id IS NOT NULL',
        )
        .map((row) => row.deletionId);
    },
  };
}
