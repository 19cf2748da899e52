import { SAMPLE_RIDERS } from '../../dev/sample-data';
import { buildTrip } from './build-trip';

/** A reviewed trip of €12.60. `start` is a local time such as '2027-01-11T07:42'. */
export function buildTripAt(start: string, overrides = {}) {
  return buildTrip({ id: start, startedAtMs: Date.parse(start), ...overrides });
}

/** A detected trip of 23.4 km that needs a review. */
export function buildDetectedTrip(start: string, overrides = {}) {
  return buildTripAt(start, { source: 'auto', needsReview: true, distanceKm: 23.4, ...overrides });
}

/** Stores `trips` and the riders Anna, Ben, Cem and Dana. */
export function seedTrips(storage, trips) {
  storage.commit(() => {
    SAMPLE_RIDERS.forEach(storage.riders.saveRider);
    trips.forEach(storage.trips.saveTrip);
  });
}
