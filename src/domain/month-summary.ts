import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

export interface MonthSummary {
  monthStartMs: number;
  tripCount: number;
  /** These trips count towards `tripCount` and `distanceKm`, and add nothing to `totalCost`. */
  unpricedTripCount: number;
  distanceKm: number;
  /** Unrounded euros. */
  totalCost: number;
}

/** Local midnight on the first day of the month `monthOffset` months after that of `timeMs`. */
export function getMonthStartMs(timeMs: number, monthOffset = 0): number {
  // In the other order, a month that daylight saving starts at 01:00 would pass that hour on.
  return startOfMonth(addMonths(timeMs, monthOffset)).getTime();
}

/** True when the month has trips and none has a price, so its cost is unknown rather than 0. */
export function hasOnlyUnpricedTrips({ tripCount, unpricedTripCount }: MonthSummary): boolean {
  return tripCount > 0 && unpricedTripCount === tripCount;
}
