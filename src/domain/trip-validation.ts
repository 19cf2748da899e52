import {
  CONSUMPTION_L100_RANGE,
  DISTANCE_KM_RANGE,
  isInRange,
  isIntegerInRange,
  PRICE_PER_LITRE_RANGE,
  RIDER_COUNT_RANGE,
  TIMESTAMP_MS_RANGE,
} from './limits';
import type { Trip } from './trip';

const isTimestamp = (timeMs: number) => isIntegerInRange(timeMs, TIMESTAMP_MS_RANGE);

const TRIP_RULES = {
  startedAtMs: (trip) => isTimestamp(trip.startedAtMs),
  endedAtMs: (trip) => isTimestamp(trip.endedAtMs) && trip.endedAtMs >= trip.startedAtMs,
  createdAtMs: (trip) => isTimestamp(trip.createdAtMs),
  updatedAtMs: (trip) => isTimestamp(trip.updatedAtMs),
  distanceKm: (trip) =>
    trip.status === 'recording'
      ? trip.distanceKm >= 0
      : isInRange(trip.distanceKm, DISTANCE_KM_RANGE),
  consumptionL100: (trip) => isInRange(trip.consumptionL100, CONSUMPTION_L100_RANGE),
  pricePerLitre: (trip) =>
    trip.pricePerLitre === null || isInRange(trip.pricePerLitre, PRICE_PER_LITRE_RANGE),
  priceSource: (trip) => (trip.priceSource === null) === (trip.pricePerLitre === null),
  riderCount: (trip) => isIntegerInRange(trip.riderCount, RIDER_COUNT_RANGE),
  riderIds: (trip) =>
    trip.riderIds.length < trip.riderCount && new Set(trip.riderIds).size === trip.riderIds.length,
} satisfies { [Field in keyof Trip]?: (trip: Trip) => boolean };

export type ValidatedTripField = keyof typeof TRIP_RULES;

const VALIDATED_FIELDS = Object.keys(TRIP_RULES) as ValidatedTripField[];

/** Storage and import share these rules, so every stored trip can be imported again. */
export function findInvalidTripField(trip: Trip): ValidatedTripField | null {
  return VALIDATED_FIELDS.find((field) => !TRIP_RULES[field](trip)) ?? null;
}

export function assertValidTrip(trip: Trip): void {
  const field = findInvalidTripField(trip);
  if (field !== null) {
    throw new RangeError(`trip id=${trip.id} has an invalid ${field}, received ${trip[field]}`);
  }
}
