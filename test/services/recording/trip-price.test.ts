import { buildDrive } from '../../../dev/build-drive';
import { HOUR_MS } from '../../../src/domain/durations';
import { createDetectingPhone, createTestPhone, flushPromises } from './create-test-phone';

/** Stores a snapshot at €1.769, and raises the service's price to €1.85. */
async function createPhoneWithSnapshot(ageMs) {
  const phone = createTestPhone();
  await phone.services.prices.refreshPrices();
  phone.ports.clock.advanceBy(ageMs);
  phone.ports.priceServer.averagePrices.e10 = 1.85;
  return phone;
}

/** Returns a function that lets the delayed request proceed. */
function delayPriceRequest(phone) {
  const { promise, resolve } = Promise.withResolvers();
  phone.ports.fetch = (...request) => promise.then(() => phone.ports.priceServer.fetch(...request));
  phone.restart();
  return async () => {
    resolve();
    await flushPromises();
  };
}

test('stores the trip with the known price before the refresh answers', async () => {
  const phone = await createPhoneWithSnapshot(HOUR_MS);
  delayPriceRequest(phone);

  await phone.services.recording.startTrip();

  expect(phone.storage.trips.getRecordingTrip()).toMatchObject({
    pricePerLitre: 1.769,
    priceSource: 'cached',
  });
});

test('replaces the known price after a successful refresh', async () => {
  const { services } = await createPhoneWithSnapshot(HOUR_MS);

  await services.recording.startTrip();
  await flushPromises();

  expect(services.recording.getActiveTrip()).toMatchObject({
    pricePerLitre: 1.85,
    priceSource: 'live',
  });
});

test('replaces the price of a trip that stopped before the refresh answered', async () => {
  const phone = await createPhoneWithSnapshot(HOUR_MS);
  const finishRequest = delayPriceRequest(phone);
  await phone.services.recording.startTrip();
  await phone.services.recording.stopTripWithDistance(5);

  await finishRequest();

  expect(phone.getTrips()).toMatchObject([{ pricePerLitre: 1.85 }]);
});

test.each([HOUR_MS, HOUR_MS / 10])(
  'stores a snapshot of ageMs=%d as cached while offline',
  async (ageMs) => {
    const { services, ports } = await createPhoneWithSnapshot(ageMs);
    ports.priceServer.behavior = 'offline';

    await services.recording.startTrip();
    await flushPromises();

    expect(services.recording.getActiveTrip()).toMatchObject({
      pricePerLitre: 1.769,
      priceSource: 'cached',
    });
  },
);

test('keeps a price that the driver typed during the refresh', async () => {
  const phone = createTestPhone();
  phone.services.prices.setManualPrice('e10', 1.7);
  const finishRequest = delayPriceRequest(phone);
  await phone.services.recording.startTrip();

  phone.services.recording.setPrice(1.7);
  await finishRequest();

  expect(phone.services.recording.getActiveTrip()).toMatchObject({
    pricePerLitre: 1.7,
    priceSource: 'manual',
  });
});

test('keeps the start price when a later refresh finds another', async () => {
  const { services, car, ports } = await createDetectingPhone();
  await car.drive(10);
  ports.priceServer.averagePrices.e10 = 1.85;

  await services.prices.refreshPrices();
  await car.drive(1);

  expect(services.recording.getActiveTrip().pricePerLitre).toBe(1.769);
});

test('keeps a drive without any price, and asks for one', async () => {
  const { car, ports, getTrips } = await createDetectingPhone();
  ports.priceServer.behavior = 'offline';

  await car.driveAndPark(10);

  expect(getTrips()).toMatchObject([{ pricePerLitre: null, priceSource: null }]);
  expect(ports.notifications.shown).toMatchObject([
    { title: 'Trip recorded: 10.0\u00a0km', body: 'Tap to add the fuel price.' },
  ]);
});

test('announces a trip after the timeout of a request that never answers', async () => {
  const { ports, deliver } = await createDetectingPhone({ hasTimers: true });
  ports.priceServer.behavior = 'unresponsive';
  const legs = [{ distanceKm: 10, speedKmh: 60 }, { durationMs: HOUR_MS / 10 }];
  const { fixes, endAtMs } = buildDrive(legs, { startAtMs: ports.clock.getTimeMs() });
  ports.clock.advanceTo(endAtMs);

  const delivery = deliver({ fixes });
  await flushPromises();
  ports.clock.advanceBy(8000);
  await delivery;

  expect(ports.notifications.shown).toMatchObject([{ body: 'Tap to add the fuel price.' }]);
});

test('rejects a typed price outside its range', async () => {
  const { services } = createTestPhone();
  await services.recording.startTrip();

  expect(() => services.recording.setPrice(0)).toThrow(RangeError);
});

test('requests the price of a detected trip at its own rounded position', async () => {
  const { car, ports } = await createDetectingPhone();
  car.position = { latitude: 48.131234, longitude: 11.571234 };

  await car.drive(3);

  expect(ports.priceServer.requestUrls).toEqual([expect.stringMatching(/lat=48\.1\d&lng=11\.57&/)]);
});
