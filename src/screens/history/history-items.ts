import { getMonthStartMs } from '../../domain/month-summary';
import type { Trip } from '../../domain/trip';

interface BaseItem {
  key: string;
  /** The index in `trips`. A month header has that of its first trip. */
  tripIndex: number;
}

interface MonthItem extends BaseItem {
  type: 'month';
  monthStartMs: number;
}

export interface TripItem extends BaseItem {
  type: 'trip';
  trip: Trip;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
}

export type HistoryItem = TripItem | MonthItem;

/** Puts a header before the trips of each local month. `trips` is sorted newest first. */
export function createHistoryItems(trips: Trip[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let monthStartMs = Infinity;
  trips.forEach((trip, tripIndex) => {
    const isFirstInMonth = trip.startedAtMs < monthStartMs;
    if (isFirstInMonth) {
      monthStartMs = getMonthStartMs(trip.startedAtMs);
      items.push({ type: 'month', key: `month-${monthStartMs}`, tripIndex, monthStartMs });
    }
    const nextTrip = trips[tripIndex + 1];
    const isLastInMonth = nextTrip === undefined || nextTrip.startedAtMs < monthStartMs;
    items.push({
      type: 'trip',
      key: `trip-${trip.id}`,
      tripIndex,
      trip,
      isFirstInMonth,
      isLastInMonth,
    });
  });
  return items;
}
