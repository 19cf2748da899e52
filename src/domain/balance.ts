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

/** The shares are rounded once, so the rounding errors of single trips do not accumulate. */
export function calculateBalanceCents({ sharesEuros, paidCents }: RiderTotals): number {
  return roundToCents(sharesEuros) - paidCents;
}
