import type { Trip } from '../domain/trip';
import { countRows, type Database } from './database';
import { queryTrips } from './trip-rows';

export function createBackupRepository(database: Database) {
  return {
    /** Oldest first, without the recording trip and pending deletions. */
    getAllTrips(): Trip[] {
      return queryTrips(database, 'FROM visible_trips AS trip ORDER BY started_at_ms, id');
    },

    /** Stops counting at `limit`, so the time does not grow with the trip count. */
    countTripsCreatedAfter(timeMs: number, limit: number): number {
      return countRows(
        database,
        'FROM (SELECT 1 FROM visible_trips WHERE created_at_ms > ? LIMIT ?)',
        [timeMs, limit],
      );
    },
  };
}
