import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/durations';
import { buildTrip, buildTripInput } from '../../support/build-trip';
import { createTestServices } from '../../support/create-test-services';

function createServicesWithTrip(overrides = {}) {
  const { services, storage } = createTestServices();
  const trip = buildTrip(overrides);
  storage.trips.saveTrip(trip);
  return { services, trip };
}

describe('a price typed for a trip', () => {
  test('is remembered when no price is known', () => {
    const { services } = createTestServices();

    services.trips.createTrip(buildTripInput({ pricePerLitre: 1.75 }));

    expect(services.prices.getCurrentPrice('e10').pricePerLitre).toBe(1.75);
  });

  test('follows a correction of that trip', () => {
    const { services } = createTestServices();
    const id = services.trips.createTrip(buildTripInput({ pricePerLitre: 1.57 }));

    services.trips.updateTrip(id, { pricePerLitre: 1.75 });

    expect(services.prices.getCurrentPrice('e10').pricePerLitre).toBe(1.75);
  });

  test('follows a correction of the price that was entered during the drive', () => {
    const { services, trip } = createServicesWithTrip({ startedAtMs: 0, endedAtMs: HOUR_MS });
    services.prices.setManualPrice('e10', 1.8, MINUTE_MS);

    services.trips.updateTrip(trip.id, { pricePerLitre: 1.75 });

    expect(services.prices.getCurrentPrice('e10').pricePerLitre).toBe(1.75);
  });

  test('is that of the latest trip when past trips are added in any order', () => {
    const { services } = createTestServices();

    services.trips.createTrip(buildTripInput({ startedAtMs: DAY_MS, pricePerLitre: 1.71 }));
    services.trips.createTrip(buildTripInput({ startedAtMs: 3 * DAY_MS, pricePerLitre: 1.73 }));
    services.trips.createTrip(buildTripInput({ startedAtMs: 2 * DAY_MS, pricePerLitre: 1.72 }));

    expect(services.prices.getCurrentPrice('e10').pricePerLitre).toBe(1.73);
  });

  test('is not remembered again by an edit of the note', () => {
    const { services, trip } = createServicesWithTrip();
    services.prices.setManualPrice('e10', 1.9, trip.startedAtMs - DAY_MS);

    services.trips.updateTrip(trip.id, { note: 'Office' });

    expect(services.prices.getCurrentPrice('e10').pricePerLitre).toBe(1.9);
  });

  test('keeps its date when a later trip uses it unchanged', () => {
    const { services } = createTestServices();
    services.prices.setManualPrice('e10', 1.8, DAY_MS);

    services.trips.createTrip(buildTripInput({ pricePerLitre: 1.8 }));

    expect(services.prices.getCurrentPrice('e10').enteredAtMs).toBe(DAY_MS);
  });

  test('is not dated in the future', () => {
    const { services, ports } = createTestServices();
    const nowMs = ports.clock.getTimeMs();

    services.trips.createTrip(buildTripInput({ startedAtMs: nowMs + DAY_MS }));

    expect(services.prices.getCurrentPrice('e10').enteredAtMs).toBe(nowMs);
  });

  test('does not replace the regional average', async () => {
    const { services } = createTestServices();
    await services.prices.refreshPrices();

    services.trips.createTrip(buildTripInput({ pricePerLitre: 1.75 }));

    expect(services.prices.getCurrentPrice('e10').pricePerLitre).toBe(1.769);
  });

  test.each([
    [HOUR_MS, 1.75],
    [-HOUR_MS, 1.9],
  ])('%d ms after a manual price of 1.9 leaves the price at %d', (offsetMs, expectedPrice) => {
    const { services, ports } = createTestServices();
    services.prices.setManualPrice('e10', 1.9);
    const startedAtMs = ports.clock.getTimeMs() + offsetMs;

    services.trips.createTrip(buildTripInput({ startedAtMs, pricePerLitre: 1.75 }));

    expect(services.prices.getCurrentPrice('e10').pricePerLitre).toBe(expectedPrice);
  });
});
