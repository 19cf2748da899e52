import { HOUR_MS } from './durations';
import {
  clampToRange,
  CONSUMPTION_L100_RANGE,
  DISTANCE_KM_RANGE,
  PRICE_PER_LITRE_RANGE,
} from './limits';
import type { Trip } from './trip';

/** Longer than a meal or a traffic jam, and shorter than the working day between two commutes. */
const MAXIMUM_MERGE_GAP_MS = 3 * HOUR_MS;

/** Whether `trip` can be the continuation of `previousTrip`, which must not start after it. */
export function canMergeTrips(previousTrip: Trip, trip: Trip): boolean {
  return (
    previousTrip.fuelType === trip.fuelType &&
    (previousTrip.pricePerLitre === null) === (trip.pricePerLitre === null) &&
    previousTrip.distanceKm + trip.distanceKm <= DISTANCE_KM_RANGE.maximum &&
    trip.startedAtMs - previousTrip.endedAtMs <= MAXIMUM_MERGE_GAP_MS
  );
}

/** In this form, two equal values give that value without a rounding error. */
function interpolate(first: number, second: number, secondWeight: number): number {
  return first + (second - first) * secondWeight;
}

function mergeConsumption(first: Trip, second: Trip): number {
  const weight = second.distanceKm / (first.distanceKm + second.distanceKm);
  const consumptionL100 = interpolate(first.consumptionL100, second.consumptionL100, weight);
  return clampToRange(consumptionL100, CONSUMPTION_L100_RANGE);
}

function mergePrice(first: Trip, second: Trip): number | null {
  if (first.pricePerLitre === null || second.pricePerLitre === null) {
    return null;
  }
  // Centilitres: the litres of the shortest valid distance underflow to 0.
  const firstCentilitres = first.distanceKm * first.consumptionL100;
  const secondCentilitres = second.distanceKm * second.consumptionL100;
  const weight = secondCentilitres / (firstCentilitres + secondCentilitres);
  const pricePerLitre = interpolate(first.pricePerLitre, second.pricePerLitre, weight);
  return clampToRange(pricePerLitre, PRICE_PER_LITRE_RANGE);
}

/**
 * Extends `previousTrip` by `trip`, and keeps its id, riders and review state. The consumption is
 * weighted by distance and the price by litres, so the litres and the cost are the sums of both.
 */
export function mergeTrips(previousTrip: Trip, trip: Trip, updatedAtMs: number): Trip {
  if (!canMergeTrips(previousTrip, trip)) {
    throw new RangeError(`trip id=${trip.id} cannot be merged into trip id=${previousTrip.id}`);
  }
  const notes = new Set([previousTrip.note, trip.note].filter(Boolean));
  return {
    ...previousTrip,
    endedAtMs: Math.max(previousTrip.endedAtMs, trip.endedAtMs),
    distanceKm: previousTrip.distanceKm + trip.distanceKm,
    consumptionL100: mergeConsumption(previousTrip, trip),
    pricePerLitre: mergePrice(previousTrip, trip),
    note: [...notes].join('\n') || null,
    updatedAtMs,
  };
}
