import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import type { Trip } from '../../src/domain/trip';
import type { Scenario } from './scenario';

const LONG_NAMES = [
  'Maximiliane-Charlotte von Hohenzollern',
  'Bartholomäus Müller-Lüdenscheidt',
  'Ayşe',
  'Jean-Baptiste',
  'Konstantina',
  'Li',
  'Oluwaseun',
  'Przemysław',
];

const LONG_NOTE =
  'Club trip to Lisbon with the big van. Tolls and the ferry are not included and were paid ' +
  'from the kitty.\nWe filled up twice in France and once just before the Portuguese border.';

/** Trips with fixed ids, which a URL can open: /trip/live, /trip/auto and so on. */
export const TRIP_SCENARIOS = {
  exampleTrips: {
    label: 'One trip of each kind',
    prepare({ ports, storage }) {
      const startedAtMs = ports.clock.getTimeMs() - 2 * DAY_MS;
      const riders = ['Ben', 'Dana', ...LONG_NAMES].map((name, index) => ({
        id: `example-${index}`,
        name,
        isArchived: index >= 2,
      }));
      const riderIds = riders.map((rider) => rider.id);
      const liveTrip: Trip = {
        id: 'live',
        source: 'live',
        status: 'completed',
        startedAtMs,
        endedAtMs: startedAtMs + 1.5 * HOUR_MS,
        distanceKm: 148,
        riderCount: 3,
        riderIds: riderIds.slice(0, 2),
        fuelType: 'e10',
        consumptionL100: 7,
        pricePerLitre: 1.769,
        priceSource: 'live',
        needsReview: false,
        note: 'Weekend at the lake',
        createdAtMs: startedAtMs,
        updatedAtMs: startedAtMs,
      };
      const detectedTrip: Trip = {
        ...liveTrip,
        id: 'auto',
        source: 'auto',
        endedAtMs: startedAtMs + 0.5 * HOUR_MS,
        distanceKm: 23.4,
        riderCount: 1,
        riderIds: [],
        priceSource: 'cached',
        needsReview: true,
        note: null,
      };
      const unpricedTrip: Trip = {
        ...detectedTrip,
        id: 'unpriced',
        pricePerLitre: null,
        priceSource: null,
      };
      const largeTrip: Trip = {
        ...liveTrip,
        id: 'manual',
        source: 'manual',
        endedAtMs: startedAtMs,
        distanceKm: 1987.5,
        riderCount: 9,
        riderIds: riderIds.slice(2),
        fuelType: 'superplus',
        consumptionL100: 24.5,
        pricePerLitre: 2.149,
        priceSource: 'manual',
        note: LONG_NOTE,
      };
      riders.forEach(storage.riders.saveRider);
      [liveTrip, detectedTrip, unpricedTrip, largeTrip].forEach(storage.trips.saveTrip);
    },
  },
} satisfies Record<string, Scenario>;
