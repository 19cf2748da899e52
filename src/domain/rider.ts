import { RIDER_COUNT_RANGE } from './limits';
import type { TripInput } from './trip';

export interface Rider {
  id: string;
  name: string;
  /** An archived rider keeps trips and balance, and is no longer offered for new trips. */
  isArchived: boolean;
}

export interface Payment {
  id: string;
  riderId: string;
  amountCents: number;
  paidAtMs: number;
}

export type RiderSelection = Pick<TripInput, 'riderCount' | 'riderIds'>;

export const MAXIMUM_NAMED_RIDER_COUNT = RIDER_COUNT_RANGE.maximum - 1;

/** The driver and the named riders. */
export function getMinimumRiderCount(riderIds: readonly string[]): number {
  return riderIds.length + 1;
}

/**
 * Naming a rider replaces a guest where there is one, and otherwise raises the count. Removing
 * a name lowers the count unless the trip has guests, whose count the driver set on purpose.
 */
export function toggleRider(selection: RiderSelection, riderId: string): RiderSelection {
  const { riderCount, riderIds } = selection;
  const hasGuests = getGuestCount(selection) > 0;
  if (riderIds.includes(riderId)) {
    return {
      riderCount: hasGuests ? riderCount : riderCount - 1,
      riderIds: riderIds.filter((id) => id !== riderId),
    };
  }
  if (riderIds.length === MAXIMUM_NAMED_RIDER_COUNT) {
    return selection;
  }
  return {
    riderCount: hasGuests ? riderCount : riderCount + 1,
    riderIds: [...riderIds, riderId].sort(),
  };
}

export function isSameSelection(left: RiderSelection, right: RiderSelection): boolean {
  return (
    left.riderCount === right.riderCount &&
    left.riderIds.length === right.riderIds.length &&
    left.riderIds.every((riderId) => right.riderIds.includes(riderId))
  );
}

/** The riders who are neither the driver nor named. */
export function getGuestCount({ riderCount, riderIds }: RiderSelection): number {
  return riderCount - getMinimumRiderCount(riderIds);
}

/** In the order of `riders`. */
export function getRiderNames(riders: readonly Rider[], riderIds: readonly string[]): string[] {
  return riders.filter((rider) => riderIds.includes(rider.id)).map((rider) => rider.name);
}
