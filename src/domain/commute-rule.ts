import type { Trip } from './trip';

export interface CommuteRule {
  id: string;
  /** ISO 8601 weekdays: 1 is Monday, 7 is Sunday. */
  weekdays: number[];
  /** Local minutes since midnight, inclusive. A window with `endMinute < startMinute` spans midnight. */
  startMinute: number;
  endMinute: number;
  distanceKm: number;
  riderIds: string[];
}

export type TripDeparture = Pick<Trip, 'startedAtMs' | 'distanceKm'>;

const DISTANCE_TOLERANCE_RATIO = 0.2;
const MINIMUM_DISTANCE_TOLERANCE_KM = 1;

/** Covers a detour and the distance that a late wake-up loses. */
export function getDistanceToleranceKm(distanceKm: number): number {
  return Math.max(distanceKm * DISTANCE_TOLERANCE_RATIO, MINIMUM_DISTANCE_TOLERANCE_KM);
}

function isInTimeWindow(rule: CommuteRule, departure: Date): boolean {
  const minute = departure.getHours() * 60 + departure.getMinutes();
  const weekday = departure.getDay() || 7;
  if (rule.startMinute <= rule.endMinute) {
    return (
      rule.weekdays.includes(weekday) && minute >= rule.startMinute && minute <= rule.endMinute
    );
  }
  // A window that spans midnight belongs to the weekday on which it opens.
  const previousWeekday = weekday - 1 || 7;
  return (
    (rule.weekdays.includes(weekday) && minute >= rule.startMinute) ||
    (rule.weekdays.includes(previousWeekday) && minute <= rule.endMinute)
  );
}

/** Of several matching rules, the one with the closest distance wins. */
export function findMatchingRule(rules: CommuteRule[], trip: TripDeparture): CommuteRule | null {
  const getDeviationKm = (rule: CommuteRule) => Math.abs(rule.distanceKm - trip.distanceKm);
  const matchingRules = rules
    .filter((rule) => isInTimeWindow(rule, new Date(trip.startedAtMs)))
    .filter((rule) => getDeviationKm(rule) <= getDistanceToleranceKm(rule.distanceKm))
    .sort((left, right) => getDeviationKm(left) - getDeviationKm(right));
  return matchingRules[0] ?? null;
}
