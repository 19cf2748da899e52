import type { RiderTotals, UnpaidTrips } from '../domain/balance';
import type { TripShare } from '../domain/statement';
import { queryAggregate, type Database } from './database';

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

/** One row for each visible trip of a rider. */
const SHARES = 'trip_riders WHERE rider_id = ? AND share_time_ms IS NOT NULL';
const SHARES_WITH_TRIPS =
  'trip_riders JOIN trips ON id = trip_id WHERE rider_id = ? AND share_time_ms IS NOT NULL';

export function createBalanceRepository(database: Database) {
  return {
    /** Sums the trips and payments before `endMs`. */
    getTotals(riderId: string, endMs = Number.MAX_SAFE_INTEGER): TotalsRow {
      return queryAggregate(
        database,
        `SELECT * FROM
           (SELECT total(share_euros) AS sharesEuros, count(*) AS tripCount,
              count(*) - count(share_euros) AS unpricedTripCount
            FROM ${SHARES} AND share_time_ms < ?),
           (SELECT coalesce(sum(amount_cents), 0) AS paidCents, count(*) AS paymentCount,
              max(paid_at_ms) AS lastPaidAtMs
            FROM payments WHERE rider_id = ? AND paid_at_ms < ?)`,
        [riderId, endMs, riderId, endMs],
      );
    },

    /** Oldest first. `endMs` is exclusive. */
    getShares(riderId: string, startMs: number, endMs: number): TripShare[] {
      return database.queryAll(
        `SELECT id AS tripId, share_time_ms AS startedAtMs, distance_km AS distanceKm,
           rider_count AS riderCount, share_euros AS shareEuros
         FROM ${SHARES_WITH_TRIPS} AND share_time_ms >= ? AND share_time_ms < ?
         ORDER BY share_time_ms, trip_id`,
        [riderId, startMs, endMs],
      );
    },

    /** Summarises the fewest newest trips whose shares add up to at least `amountEuros`. */
    getNewestTripsCovering(riderId: string, amountEuros: number): UnpaidTrips | null {
      const [summary] = database.queryAll<UnpaidTrips>(
        `SELECT tripCount, distanceKm, firstStartedAtMs, lastStartedAtMs FROM (
           SELECT count(*) OVER newer AS tripCount, sum(distance_km) OVER newer AS distanceKm,
             share_time_ms AS firstStartedAtMs, max(share_time_ms) OVER newer AS lastStartedAtMs,
             sum(share_euros) OVER newer AS sharesEuros
           FROM ${SHARES_WITH_TRIPS} AND share_euros IS NOT NULL
           WINDOW newer AS (ORDER BY share_time_ms DESC, trip_id DESC ROWS UNBOUNDED PRECEDING)
         ) WHERE sharesEuros >= ? LIMIT 1`,
        [riderId, amountEuros],
      );
      return summary ?? null;
    },

    getOldestUnpricedTripId(riderId: string): string | null {
      const [trip] = database.queryAll<{ id: string }>(
        `SELECT trip_id AS id FROM ${SHARES} AND share_euros IS NULL ORDER BY share_time_ms LIMIT 1`,
        [riderId],
      );
      return trip?.id ?? null;
    },

    /** The times of the rider's first and last trip or payment. */
    getActivityRange(riderId: string): ActivityRange {
      return queryAggregate(
        database,
        `SELECT min(timeMs) AS firstTimeMs, max(timeMs) AS lastTimeMs FROM (
           SELECT share_time_ms AS timeMs FROM ${SHARES}
           UNION ALL SELECT paid_at_ms FROM payments WHERE rider_id = ?)`,
        [riderId, riderId],
      );
    },
  };
}
