import { SAMPLE_RIDERS } from '../../dev/sample-data';
import { HOUR_MS } from '../../src/domain/durations';
import { buildTrip } from './build-trip';

/** A reviewed trip of €12.60. `start` is a local time such as '2027-01-11T07:42'. */
export function buildTripAt(start: string, overrides = {}) {
  return buildTrip({ id: start, startedAtMs: Date.parse(start), ...overrides });
}

/** A detected trip of 23.4 km that needs a review. */
export function buildDetectedTrip(start: string, overrides = {}) {
  return buildTripAt(start, { source: 'auto', needsReview: true, distanceKm: 23.4, ...overrides });
}

/** One trip an hour, newest first. The trip at index n is n + 1 km long. */
export function buildHourlyTrips(tripCount: number) {
  return Array.from({ length: tripCount }, (_, index) =>
    buildTrip({
      id: `trip-${index}`,
      startedAtMs: Date.parse('2027-01-09T23:00') - index * HOUR_MS,
      distanceKm: index + 1,
    }),
  );
}

/** Stores `trips` and the riders Anna, Ben, Cem and Dana. */
export function seedTrips(storage, trips) {
  storage.commit(() => {
    SAMPLE_RIDERS.forEach(storage.riders.saveRider);
    trips.forEach(storage.trips.saveTrip);
  });
}
