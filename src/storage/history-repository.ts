import type { TripDeparture } from '../domain/commute-rule';
import type { MonthSummary } from '../domain/month-summary';
import type { Trip } from '../domain/trip';
import { countRows, queryAggregate, type Database } from './database';
import { queryTrips } from './trip-rows';

/** A position in the newest-first order. The id separates trips with the same start. */
export type TripCursor = Pick<Trip, 'startedAtMs' | 'id'>;

type TripTotals = Omit<MonthSummary, 'monthStartMs'>;

const NEWEST_FIRST = 'ORDER BY started_at_ms DESC, id DESC';
const FIRST_CURSOR: TripCursor = { startedAtMs: Number.MAX_SAFE_INTEGER, id: '' };

/** Each query reads a range of one index, so its time is independent of the size of the table. */
export function createHistoryRepository(database: Database) {
  function queryPage(condition: string, cursor: TripCursor | null, limit: number): Trip[] {
    const { startedAtMs, id } = cursor ?? FIRST_CURSOR;
    return queryTrips(
      database,
      `FROM visible_trips AS trip WHERE ${condition} AND (started_at_ms, id) < (?, ?)
       ${NEWEST_FIRST} LIMIT ?`,
      [startedAtMs, id, limit],
    );
  }

  return {
    /** The trips older than `cursor`, newest first. A null `cursor` starts at the newest trip. */
    getTripPage(cursor: TripCursor | null, limit: number): Trip[] {
      return queryPage('TRUE', cursor, limit);
    },

    /** Like `getTripPage`, for the trips that need a review. */
    getReviewPage(cursor: TripCursor | null, limit: number): Trip[] {
      return queryPage('needs_review = 1', cursor, limit);
    },

    getReviewCount(): number {
      return countRows(database, 'FROM visible_trips WHERE needs_review = 1');
    },

    getReviewDepartures(): (TripDeparture & Pick<Trip, 'id'>)[] {
      return database.queryAll(
        `SELECT id, started_at_ms AS startedAtMs, distance_km AS distanceKm
         FROM visible_trips WHERE needs_review = 1`,
      );
    },

    markAllReviewed(updatedAtMs: number): void {
      database.run(
        `UPDATE trips SET needs_review = 0, updated_at_ms = ?
         WHERE id IN (SELECT id FROM visible_trips WHERE needs_review = 1)`,
        [updatedAtMs],
      );
    },

    /** The reviewed trips that started in [`startMs`, `endMs`), newest first. */
    getReviewedTrips(startMs: number, endMs: number): Trip[] {
      return queryTrips(
        database,
        `FROM visible_trips AS trip
         WHERE needs_review = 0 AND started_at_ms >= ? AND started_at_ms < ? ${NEWEST_FIRST}`,
        [startMs, endMs],
      );
    },

    /** Sums the trips that started in [`startMs`, `endMs`). */
    getTotals(startMs: number, endMs: number): TripTotals {
      return queryAggregate(
        database,
        `SELECT count(*) AS tripCount, count(*) - count(total_cost) AS unpricedTripCount,
           total(distance_km) AS distanceKm, total(total_cost) AS totalCost
         FROM visible_trips WHERE started_at_ms >= ? AND started_at_ms < ?`,
        [startMs, endMs],
      );
    },
  };
}
