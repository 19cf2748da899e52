import type { Trip, TripInput } from '../../src/domain/trip';

const START_TIME_MS = Date.parse('2027-01-11T07:42:00+01:00');

/** Costs €12.60. */
export function buildTripInput(overrides: Partial<TripInput> = {}): TripInput {
  return {
    startedAtMs: START_TIME_MS,
    distanceKm: 100,
    riderCount: (overrides.riderIds?.length ?? 0) + 1,
    riderIds: [],
    fuelType: 'e10',
    consumptionL100: 7,
    pricePerLitre: 1.8,
    priceSource: overrides.pricePerLitre === null ? null : 'manual',
    note: null,
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  const input = buildTripInput(overrides);
  return {
    id: 'trip-1',
    endedAtMs: input.startedAtMs,
    source: 'manual',
    status: 'completed',
    needsReview: false,
    createdAtMs: input.startedAtMs,
    updatedAtMs: input.startedAtMs,
    ...input,
  };
}
