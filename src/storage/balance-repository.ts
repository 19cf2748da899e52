import type { RiderTotals, UnpaidTrips } from '../domain/balance';
import type { TripShare } from '../domain/statement';
import type { Database, SqlValue } from './database';

interface TotalsRow extends RiderTotals {
  tripCount: number;
  unpricedTripCount: number;
  paymentCount: number;
  lastPaidAtMs: number | null;
}

interface ActivityRange {
  firstTimeMs: number | null;
  lastTimeMs: number | null;
}

/** Visits the rider's trips only. */
const RIDER_TRIPS = 'trip_riders JOIN visible_trips ON id = trip_id WHERE rider_id = ?';
/** CROSS JOIN makes SQLite walk the start time index, so a time range or a LIMIT ends the walk. */
const RIDER_TRIPS_BY_TIME =
  'visible_trips CROSS JOIN trip_riders ON id = trip_id WHERE rider_id = ?';

export function createBalanceRepository(database: Database) {
  /** An aggregate query without GROUP BY returns exactly one row. */
  function queryAggregate<Row>(sql: string, parameters: SqlValue[]): Row {
    return database.queryAll<Row>(sql, parameters)[0] as Row;
  }

  return {
    /** Sums the trips and payments before `endMs`. */
    getTotals(riderId: string, endMs = Number.MAX_SAFE_INTEGER): TotalsRow {
      return queryAggregate(
        `SELECT * FROM
           (SELECT total(per_person_cost) AS sharesEuros, count(*) AS tripCount,
              count(*) - count(per_person_cost) AS unpricedTripCount
            FROM ${RIDER_TRIPS} AND started_at_ms < ?),
           (SELECT coalesce(sum(amount_cents), 0) AS paidCents, count(*) AS paymentCount,
              max(paid_at_ms) AS lastPaidAtMs
            FROM payments WHERE rider_id = ? AND paid_at_ms < ?)`,
        [riderId, endMs, riderId, endMs],
      );
    },

    /** Oldest first. `endMs` is exclusive. */
    getShares(riderId: string, startMs: number, endMs: number): TripShare[] {
      return database.queryAll(
        `SELECT id AS tripId, started_at_ms AS startedAtMs, distance_km AS distanceKm,
           rider_count AS riderCount, per_person_cost AS shareEuros
         FROM ${RIDER_TRIPS_BY_TIME} AND started_at_ms >= ? AND started_at_ms < ?
         ORDER BY started_at_ms, id`,
        [riderId, startMs, endMs],
      );
    },

    /** Summarises the fewest newest trips whose shares add up to at least `amountEuros`. */
    getNewestTripsCovering(riderId: string, amountEuros: number): UnpaidTrips | null {
      const [summary] = database.queryAll<UnpaidTrips>(
        `SELECT tripCount, distanceKm, firstStartedAtMs, lastStartedAtMs FROM (
           SELECT count(*) OVER newer AS tripCount, sum(distance_km) OVER newer AS distanceKm,
             started_at_ms AS firstStartedAtMs, max(started_at_ms) OVER newer AS lastStartedAtMs,
             sum(per_person_cost) OVER newer AS sharesEuros
           FROM ${RIDER_TRIPS_BY_TIME} AND per_person_cost IS NOT NULL
           WINDOW newer AS (ORDER BY started_at_ms DESC, id DESC ROWS UNBOUNDED PRECEDING)
         ) WHERE sharesEuros >= ? LIMIT 1`,
        [riderId, amountEuros],
      );
      return summary ?? null;
    },

    getOldestUnpricedTripId(riderId: string): string | null {
      const [trip] = database.queryAll<{ id: string }>(
        `SELECT id FROM ${RIDER_TRIPS} AND per_person_cost IS NULL ORDER BY started_at_ms LIMIT 1`,
        [riderId],
      );
      return trip?.id ?? null;
    },

    /** The times of the rider's first and last trip or payment. */
    getActivityRange(riderId: string): ActivityRange {
      return queryAggregate(
        `SELECT min(timeMs) AS firstTimeMs, max(timeMs) AS lastTimeMs FROM (
           SELECT started_at_ms AS timeMs FROM ${RIDER_TRIPS}
           UNION ALL SELECT paid_at_ms FROM payments WHERE rider_id = ?)`,
        [riderId, riderId],
      );
    },
  };
}
