import type { RiderTotals } from '../domain/balance';
import type { Database } from './database';

interface TotalsRow extends RiderTotals {
  tripCount: number;
  unpricedTripCount: number;
  paymentCount: number;
  lastPaidAtMs: number | null;
}

const RIDER_TRIPS = 'trip_riders JOIN visible_trips AS trip ON trip.id = trip_id';

export function createBalanceRepository(database: Database) {
  return {
    getTotals(riderId: string): TotalsRow {
      const [totals] = database.queryAll<TotalsRow>(
        `SELECT * FROM
           (SELECT total(per_person_cost) AS sharesEuros, count(*) AS tripCount,
              count(*) - count(per_person_cost) AS unpricedTripCount
            FROM ${RIDER_TRIPS} WHERE rider_id = ?),
           (SELECT coalesce(sum(amount_cents), 0) AS paidCents, count(*) AS paymentCount,
              max(paid_at_ms) AS lastPaidAtMs
            FROM payments WHERE rider_id = ?)`,
        [riderId, riderId],
      );
      return totals as TotalsRow;
    },
  };
}
