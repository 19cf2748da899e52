import { jest } from '@jest/globals';

import { HOUR_MS, MINUTE_MS } from '../../../src/domain/durations';
import { addRider, createDetectingPhone, flushPromises } from './create-test-phone';

const MORNING_RULE = {
  id: 'rule-1',
  weekdays: [1],
  startMinute: 9 * 60,
  endMinute: 10 * 60,
  distanceKm: 10,
  riderIds: ['anna', 'ben'],
};

async function createPhoneWithRule() {
  const phone = await createDetectingPhone();
  addRider(phone, 'Anna');
  addRider(phone, 'Ben');
  phone.storage.records.set('commuteRules', [MORNING_RULE]);
  return phone;
}

test('stores a 10 km drive and its standstill as one trip to review', async () => {
  const { car, getTrips } = await createDetectingPhone();

  await car.driveAndPark(10);

  expect(getTrips()).toMatchObject([
    { source: 'auto', riderCount: 1, needsReview: true, distanceKm: expect.closeTo(10, 1) },
  ]);
});

test('measures the drive back as exactly as the drive there', async () => {
  const { car, ports, getTrips } = await createDetectingPhone();
  await car.driveAndPark(23.4);
  ports.clock.advanceBy(8 * HOUR_MS);

  await car.driveAndPark(23.4);

  expect(getTrips().map((trip) => trip.distanceKm.toFixed(1))).toEqual(['23.4', '23.4']);
});

test('leaves no trip after a drive of less than 500 m', async () => {
  const { car, ports } = await createDetectingPhone();

  await car.driveAndPark(0.45, 20);

  expect(ports.database.queryAll('SELECT id FROM trips')).toEqual([]);
});

test('uses GPS while driving and a rounded geofence while parked', async () => {
  const { car, ports } = await createDetectingPhone();

  await car.drive(10);
  expect(ports.locationTracker.request).toEqual({ mode: 'precise' });

  await car.standStill(6 * MINUTE_MS);
  expect(ports.locationTracker.request).toEqual({
    mode: 'idle',
    parkedPosition: { latitude: 52.61, longitude: 13.405 },
  });
});

describe('after the fixes have stopped', () => {
  test('the next foreground ends the trip at its last movement', async () => {
    const phone = await createDetectingPhone();
    await phone.car.drive(10);
    phone.ports.clock.advanceBy(3 * HOUR_MS);

    await phone.enterForeground();

    expect(phone.getTrips()).toMatchObject([{ endedAtMs: Date.parse('2027-01-11T09:51+01:00') }]);
  });

  test('the next start-up ends the trip', async () => {
    const phone = await createDetectingPhone();
    await phone.car.drive(10);
    phone.ports.clock.advanceBy(3 * HOUR_MS);

    phone.restart();
    await flushPromises();

    expect(phone.getTrips()).toHaveLength(1);
  });

  test('a timer switches GPS off where timers run', async () => {
    const { car, ports } = await createDetectingPhone({ hasTimers: true });
    await car.drive(10);

    ports.clock.advanceBy(HOUR_MS);
    await flushPromises();
    ports.clock.advanceBy(MINUTE_MS);
    await flushPromises();

    expect(ports.locationTracker.request.mode).toBe('idle');
  });
});

describe('riders', () => {
  test('come from a matching commute rule', async () => {
    const { car, getTrips } = await createPhoneWithRule();

    await car.driveAndPark(10);

    expect(getTrips()).toMatchObject([
      { riderCount: 3, riderIds: ['anna', 'ben'], needsReview: false },
    ]);
  });

  test('do not come from a rule for another distance', async () => {
    const { car, getTrips } = await createPhoneWithRule();

    await car.driveAndPark(3);

    expect(getTrips()).toMatchObject([{ riderCount: 1, needsReview: true }]);
  });

  test('that the driver set during the trip take precedence over a rule', async () => {
    const { services, car, getTrips } = await createPhoneWithRule();
    await car.drive(5);

    services.recording.setRiders({ riderCount: 2, riderIds: ['ben'] });
    await car.driveAndPark(5);

    expect(getTrips()).toMatchObject([{ riderCount: 2, riderIds: ['ben'], needsReview: false }]);
  });
});

describe('notification', () => {
  test.each([
    ['en', 'Trip recorded: 23.4\u00a0km, €2.90'],
    ['de', 'Fahrt aufgezeichnet: 23,4\u00a0km, 2,90\u00a0€'],
  ])('states distance and cost in the language %s', async (language, title) => {
    const { car, ports } = await createDetectingPhone({ language });

    await car.driveAndPark(23.4);

    expect(ports.notifications.shown).toMatchObject([{ title }]);
  });

  test("names a rule's riders", async () => {
    const { car, ports } = await createPhoneWithRule();

    await car.driveAndPark(10);

    expect(ports.notifications.shown).toMatchObject([{ body: 'With Anna, Ben. €0.41 each.' }]);
  });

  test('opens its trip from a cold start', async () => {
    const phone = await createDetectingPhone();
    await phone.car.driveAndPark(2);
    const listener = jest.fn();

    phone.ports.notifications.open(phone.ports.notifications.shown[0]);
    phone.restart();
    phone.services.recording.subscribeToNotificationOpen(listener);

    expect(listener.mock.calls).toEqual([[{ screen: 'trip', tripId: phone.getTrips()[0].id }]]);
  });

  test('that fails does not affect the trip', async () => {
    const { car, ports, getTrips } = await createDetectingPhone();
    jest.spyOn(ports.notifications, 'show').mockRejectedValue(new Error('not authorized'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await car.driveAndPark(2);

    expect(getTrips()).toHaveLength(1);
  });
});
