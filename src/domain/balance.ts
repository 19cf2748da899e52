import type { Rider } from './rider';
import { roundToCents } from './rounding';

export interface RiderTotals {
  /** The unrounded sum of the rider's shares, in euros. */
  sharesEuros: number;
  paidCents: number;
}

export interface Balance {
  riderId: string;
  rider: Rider;
  /** Positive when the rider owes the driver, negative for a credit. */
  balanceCents: number;
  /** Includes the trips without a price. */
  tripCount: number;
  /** These trips have no share yet, so `balanceCents` does not include them. */
  unpricedTripCount: number;
  paymentCount: number;
  lastPaidAtMs: number | null;
}

/** The trips that an open balance stands for. Payments cover the oldest trips first. */
export interface UnpaidTrips {
  tripCount: number;
  distanceKm: number;
  firstStartedAtMs: number;
  lastStartedAtMs: number;
}

export interface DetailedBalance extends Balance {
  /** Null unless `balanceCents` is positive. */
  unpaidTrips: UnpaidTrips | null;
  /** The oldest trip without a price. */
  unpricedTripId: string | null;
}

/** The shares are rounded once, so the rounding errors of single trips do not accumulate. */
export function calculateBalanceCents({ sharesEuros, paidCents }: RiderTotals): number {
  return roundToCents(sharesEuros) - paidCents;
}

/** The credit of one rider does not reduce what the others owe. */
export function sumOpenCents(balances: readonly Balance[]): number {
  return balances.reduce((sum, { balanceCents }) => sum + Math.max(balanceCents, 0), 0);
}

/** A trip without a price leaves an amount open that is not known yet. */
export function isSettled({ balanceCents, unpricedTripCount }: Balance): boolean {
  return balanceCents === 0 && unpricedTripCount === 0;
}
