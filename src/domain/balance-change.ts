import { calculateTripCost } from './cost';
import { roundToCents } from './rounding';
import type { TripInput } from './trip';

export interface BalanceChange {
  riderId: string;
  /** Positive when the rider owes more afterwards. */
  amountCents: number;
}

function sumShares(trips: readonly TripInput[], riderId: string): number {
  return trips
    .filter((trip) => trip.riderIds.includes(riderId))
    .reduce((sum, trip) => sum + (calculateTripCost(trip)?.perPersonCost ?? 0), 0);
}

/** The riders whose shares differ by a cent or more when `tripsAfter` replace `tripsBefore`. */
export function calculateBalanceChanges(
  tripsBefore: readonly TripInput[],
  tripsAfter: readonly TripInput[],
): BalanceChange[] {
  const riderIds = new Set([...tripsBefore, ...tripsAfter].flatMap((trip) => trip.riderIds));
  return [...riderIds]
    .map((riderId) => ({
      riderId,
      amountCents:
        roundToCents(sumShares(tripsAfter, riderId)) -
        roundToCents(sumShares(tripsBefore, riderId)),
    }))
    .filter((change) => change.amountCents !== 0);
}
