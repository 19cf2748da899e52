import { DISTANCE_KM_RANGE, isInRange, isIntegerInRange, type Range } from './limits';
import { MAXIMUM_NAMED_RIDER_COUNT, type Rider } from './rider';
import { roundToDecimals } from './rounding';
import { getIsoWeekday, getMinuteOfDay, MINUTES_PER_DAY } from './time-of-day';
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

export type CommuteRuleInput = Omit<CommuteRule, 'id'>;
export type TripDeparture = Pick<Trip, 'startedAtMs' | 'distanceKm'>;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

const MINUTE_OF_DAY_RANGE: Range = { minimum: 0, maximum: MINUTES_PER_DAY - 1 };
const DRAFT_WINDOW_STEP_MINUTES = 15;
const DRAFT_WINDOW_MARGIN_MINUTES = 45;
const MINIMUM_DRAFT_DISTANCE_KM = 0.1;
const DISTANCE_TOLERANCE_RATIO = 0.2;
const MINIMUM_DISTANCE_TOLERANCE_KM = 1;

/** Covers a detour and the distance that a late wake-up loses. */
export function getDistanceToleranceKm(distanceKm: number): number {
  return Math.max(distanceKm * DISTANCE_TOLERANCE_RATIO, MINIMUM_DISTANCE_TOLERANCE_KM);
}

function isInTimeWindow(rule: CommuteRule, startedAtMs: number): boolean {
  const minute = getMinuteOfDay(startedAtMs);
  const weekday = getIsoWeekday(startedAtMs);
  if (rule.startMinute <= rule.endMinute) {
    return (
      rule.weekdays.includes(weekday) && minute >= rule.startMinute && minute <= rule.endMinute
    );
  }
  // A window that spans midnight belongs to the weekday on which it opens.
  const previousWeekday = weekday === 1 ? 7 : weekday - 1;
  return (
    (rule.weekdays.includes(weekday) && minute >= rule.startMinute) ||
    (rule.weekdays.includes(previousWeekday) && minute <= rule.endMinute)
  );
}

/** Of several matching rules, the one with the closest distance wins. */
export function findMatchingRule(rules: CommuteRule[], trip: TripDeparture): CommuteRule | null {
  const getDeviationKm = (rule: CommuteRule) => Math.abs(rule.distanceKm - trip.distanceKm);
  const matchingRules = rules
    .filter((rule) => isInTimeWindow(rule, trip.startedAtMs))
    .filter((rule) => getDeviationKm(rule) <= getDistanceToleranceKm(rule.distanceKm))
    .sort((left, right) => getDeviationKm(left) - getDeviationKm(right));
  return matchingRules[0] ?? null;
}

/** A rule that matches `trip`, on all working days if the trip is on one. */
export function createRuleDraft(trip: TripDeparture & Pick<Trip, 'riderIds'>): CommuteRuleInput {
  const weekday = getIsoWeekday(trip.startedAtMs);
  const centerMinute =
    Math.round(getMinuteOfDay(trip.startedAtMs) / DRAFT_WINDOW_STEP_MINUTES) *
    DRAFT_WINDOW_STEP_MINUTES;
  return {
    weekdays: WORKING_WEEKDAYS.includes(weekday) ? WORKING_WEEKDAYS : [weekday],
    // A window that opened before midnight would belong to the previous weekday.
    startMinute: Math.max(centerMinute - DRAFT_WINDOW_MARGIN_MINUTES, 0),
    endMinute: (centerMinute + DRAFT_WINDOW_MARGIN_MINUTES) % MINUTES_PER_DAY,
    distanceKm: Math.max(roundToDecimals(trip.distanceKm, 1), MINIMUM_DRAFT_DISTANCE_KM),
    riderIds: trip.riderIds,
  };
}

/** Removes each rider that `riders` lacks from the rules, and each rule that then has none. */
export function omitUnknownRiders(rules: CommuteRule[], riders: readonly Rider[]): CommuteRule[] {
  const knownIds = new Set(riders.map((rider) => rider.id));
  return rules
    .map((rule) => ({ ...rule, riderIds: rule.riderIds.filter((id) => knownIds.has(id)) }))
    .filter((rule) => rule.riderIds.length > 0);
}

/** In the order of the editor's fields. */
export function findInvalidRuleFields(rule: CommuteRuleInput): (keyof CommuteRuleInput)[] {
  const validity: Record<keyof CommuteRuleInput, boolean> = {
    weekdays: rule.weekdays.length > 0 && rule.weekdays.every((day) => WEEKDAYS.includes(day)),
    startMinute: isIntegerInRange(rule.startMinute, MINUTE_OF_DAY_RANGE),
    endMinute:
      isIntegerInRange(rule.endMinute, MINUTE_OF_DAY_RANGE) && rule.endMinute !== rule.startMinute,
    distanceKm: isInRange(rule.distanceKm, DISTANCE_KM_RANGE),
    riderIds: rule.riderIds.length > 0 && rule.riderIds.length <= MAXIMUM_NAMED_RIDER_COUNT,
  };
  return (Object.keys(validity) as (keyof CommuteRuleInput)[]).filter((field) => !validity[field]);
}
