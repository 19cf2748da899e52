import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import type { Trip } from '../../src/domain/trip';
import type { Storage } from '../../src/storage/create-storage';
import { seedSampleData } from '../sample-data';
import type { Scenario } from './scenario';

const LONG_RIDER_NAMES = [
  'Maximiliane Freifrau von Hohenberg',
  'Konstantinos Papadopoulos',
  'Anne-Sophie',
  'Bartholomäus',
];

/** Turns the newest trips into detected ones that nobody has reviewed, and returns them. */
function markNewestTripsForReview({ trips }: Storage, tripCount: number): Trip[] {
  const unreviewedTrips = trips.getNewestTrips(tripCount).map((trip): Trip => ({
    ...trip,
    source: 'auto',
    needsReview: true,
    riderCount: 1,
    riderIds: [],
  }));
  unreviewedTrips.forEach(trips.saveTrip);
  return unreviewedTrips;
}

/** Except for `largeHistory`, these build on the scenario `sample`. */
export const HISTORY_SCENARIOS = {
  largeHistory: {
    label: '20,000 trips',
    prepare: ({ ports, storage }) => seedSampleData(storage, ports.clock.getTimeMs(), 20_000),
  },
  reviewBacklog: {
    label: 'Detected trips to review',
    prepare({ storage }) {
      const [newestTrip] = markNewestTripsForReview(storage, 6);
      if (newestTrip) {
        const startedAtMs = newestTrip.endedAtMs + 20 * MINUTE_MS;
        const endedAtMs = startedAtMs + 9 * MINUTE_MS;
        storage.trips.saveTrip({
          ...newestTrip,
          id: 'continuation',
          startedAtMs,
          endedAtMs,
          distanceKm: 4.2,
        });
      }
    },
  },
  commuteRules: {
    label: 'Commute rules',
    prepare({ services: { commuteRules } }) {
      const weekdays = [1, 2, 3, 4, 5];
      const riderIds = ['anna', 'ben', 'cem'];
      commuteRules.saveRule(
        { weekdays, startMinute: 420, endMinute: 510, distanceKm: 23.4, riderIds },
        'morning',
      );
      commuteRules.saveRule(
        {
          weekdays: [1, 2, 4],
          startMinute: 990,
          endMinute: 1080,
          distanceKm: 24,
          riderIds: ['anna'],
        },
        'evening',
      );
    },
  },
  extremeHistory: {
    label: 'Long names, high costs, a missing price',
    prepare({ ports, services }) {
      const nowMs = ports.clock.getTimeMs();
      const riderIds = ['anna', 'ben', 'cem', ...LONG_RIDER_NAMES.map(services.riders.addRider)];
      const input = { fuelType: 'e10', consumptionL100: 30, note: null } as const;
      services.trips.createTrip({
        ...input,
        startedAtMs: nowMs - DAY_MS,
        distanceKm: 1999.9,
        riderCount: 9,
        riderIds,
        pricePerLitre: 2.5,
        priceSource: 'manual',
      });
      services.trips.createTrip({
        ...input,
        startedAtMs: nowMs - HOUR_MS,
        distanceKm: 8,
        riderCount: 1,
        riderIds: [],
        pricePerLitre: null,
        priceSource: null,
      });
    },
  },
} satisfies Record<string, Scenario>;
