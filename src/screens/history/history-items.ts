import { getMonthStartMs } from '../../domain/month-summary';
import type { Trip } from '../../domain/trip';

export interface TripItem {
  type: 'trip';
  key: string;
  trip: Trip;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
}

export type HistoryItem = TripItem | { type: 'month'; key: string; monthStartMs: number };

/** Puts a header before the trips of each local month. `trips` is sorted newest first. */
export function createHistoryItems(trips: Trip[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let monthStartMs = Infinity;
  trips.forEach((trip, index) => {
    const isFirstInMonth = trip.startedAtMs < monthStartMs;
    if (isFirstInMonth) {
      monthStartMs = getMonthStartMs(trip.startedAtMs);
      items.push({ type: 'month', key: `month-${monthStartMs}`, monthStartMs });
    }
    const nextTrip = trips[index + 1];
    const isLastInMonth = nextTrip === undefined || nextTrip.startedAtMs < monthStartMs;
    items.push({ type: 'trip', key: `trip-${trip.id}`, trip, isFirstInMonth, isLastInMonth });
  });
  return items;
}
