import { calculateBalanceCents, type RiderTotals } from './balance';
import type { Payment } from './rider';
import { roundToCents } from './rounding';

export interface TripShare {
  tripId: string;
  startedAtMs: number;
  distanceKm: number;
  riderCount: number;
  /** Unrounded, or null for a trip without a price. */
  shareEuros: number | null;
}

export type StatementTrip = Omit<TripShare, 'shareEuros'> & { shareCents: number | null };

/** `carriedOverCents + tripsCents + roundingCents - paidCents` equals `openCents`. */
export interface Statement {
  monthStartMs: number;
  carriedOverCents: number;
  /** Oldest first, as are `payments`. */
  trips: StatementTrip[];
  /** The sum of the printed, rounded shares. */
  tripsCents: number;
  /** The trips without a price up to the end of the month, which no amount includes. */
  unpricedTripCount: number;
  /** What the rounded shares lack, or have in excess, against their exact sum. */
  roundingCents: number;
  payments: Payment[];
  paidCents: number;
  /** The balance at the end of the month. */
  openCents: number;
}

interface StatementInput {
  monthStartMs: number;
  openingTotals: RiderTotals;
  closingTotals: RiderTotals & { unpricedTripCount: number };
  shares: TripShare[];
  payments: Payment[];
}

export function buildStatement(input: StatementInput): Statement {
  const { monthStartMs, openingTotals, closingTotals, shares, payments } = input;
  const trips = shares.map(({ shareEuros, ...trip }) => ({
    ...trip,
    shareCents: shareEuros === null ? null : roundToCents(shareEuros),
  }));
  const tripsCents = trips.reduce((sum, trip) => sum + (trip.shareCents ?? 0), 0);
  const exactTripsCents =
    roundToCents(closingTotals.sharesEuros) - roundToCents(openingTotals.sharesEuros);

  return {
    monthStartMs,
    carriedOverCents: calculateBalanceCents(openingTotals),
    trips,
    tripsCents,
    unpricedTripCount: closingTotals.unpricedTripCount,
    roundingCents: exactTripsCents - tripsCents,
    payments,
    paidCents: payments.reduce((sum, payment) => sum + payment.amountCents, 0),
    openCents: calculateBalanceCents(closingTotals),
  };
}
