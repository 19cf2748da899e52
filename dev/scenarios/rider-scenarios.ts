import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { generateSampleTrips } from '../sample-data';
import type { Scenario } from './scenario';

const SAMPLE_IBAN = 'DE89370400440532013000';

/** They build on the 'sample' scenario. */
export const RIDER_SCENARIOS = {
  bankDetails: {
    label: 'IBAN and PayPal',
    prepare: ({ services }) =>
      services.payments.savePayoutDetails({
        accountHolder: 'Erika Mustermann',
        iban: SAMPLE_IBAN,
        paypalName: 'ErikaMustermann',
      }),
  },
  paypalOnly: {
    label: 'PayPal only',
    prepare: ({ services }) =>
      services.payments.savePayoutDetails({
        accountHolder: null,
        iban: null,
        paypalName: 'ErikaMustermann',
      }),
  },
  mixedBalances: {
    label: 'Credit, archived riders and a large balance',
    prepare({ ports, services, storage }) {
      const nowMs = ports.clock.getTimeMs();
      services.payments.recordPayment({
        riderId: 'ben',
        amountCents: 10_000,
        paidAtMs: nowMs - DAY_MS,
      });
      services.riders.setArchived('cem', true);
      services.riders.setArchived('dana', true);
      const rider = {
        id: 'max',
        name: 'Maximiliane von Hohenberg-Lüdenscheidt',
        isArchived: false,
      };
      storage.commit(() => {
        storage.riders.saveRider(rider);
        for (const trip of generateSampleTrips(nowMs, 600)) {
          storage.trips.saveTrip({
            ...trip,
            id: `long-${trip.id}`,
            distanceKm: 140,
            riderCount: 2,
            riderIds: [rider.id],
          });
        }
      });
    },
  },
  unpricedShare: {
    label: 'Anna rode on a trip without a price',
    prepare: ({ ports, services }) =>
      services.trips.createTrip({
        startedAtMs: ports.clock.getTimeMs() - HOUR_MS,
        distanceKm: 23.4,
        riderCount: 2,
        riderIds: ['anna'],
        fuelType: 'e10',
        consumptionL100: 7,
        pricePerLitre: null,
        priceSource: null,
        note: null,
      }),
  },
  riderWithoutTrips: {
    label: 'A rider without trips',
    prepare: ({ storage }) =>
      storage.riders.saveRider({ id: 'emil', name: 'Emil', isArchived: false }),
  },
} satisfies Record<string, Scenario>;
