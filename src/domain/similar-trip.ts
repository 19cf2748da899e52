import { getDistanceToleranceKm, type TripDeparture } from './commute-rule';
import { DAY_MS } from './durations';
import { getMinuteOfDay, MINUTES_PER_DAY } from './time-of-day';

/** Riders from further back no longer say who is in the car today. */
export const SIMILAR_TRIP_LOOKBACK_MS = 60 * DAY_MS;

const MAXIMUM_DEPARTURE_DIFFERENCE_MINUTES = 90;

/** About the same distance at about the same local time of day. */
export function isSimilarTrip(trip: TripDeparture, candidate: TripDeparture): boolean {
  const differenceMinutes = Math.abs(
    getMinuteOfDay(trip.startedAtMs) - getMinuteOfDay(candidate.startedAtMs),
  );
  return (
    Math.min(differenceMinutes, MINUTES_PER_DAY - differenceMinutes) <=
      MAXIMUM_DEPARTURE_DIFFERENCE_MINUTES &&
    Math.abs(trip.distanceKm - candidate.distanceKm) <= getDistanceToleranceKm(trip.distanceKm)
  );
}
