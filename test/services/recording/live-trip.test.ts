import { jest } from '@jest/globals';

import { buildDrive } from '../../../dev/build-drive';
import { calculateTripCost } from '../../../src/domain/cost';
import { MINUTE_MS } from '../../../src/domain/durations';
import { getSignalStatus } from '../../../src/domain/recording-status';
import {
  addRider,
  createDetectingPhone,
  createRecordingPhone,
  createTestPhone,
} from './create-test-phone';

describe('starting', () => {
  test('records on the "while using" permission alone', async () => {
    const { car, ports, getValue } = await createRecordingPhone();

    await car.drive(5);

    expect(ports.locationTracker.request.mode).toBe('live');
    expect(getValue('liveFigures').distanceKm).toBeCloseTo(5, 1);
  });

  test('asks a new user for "while using" but not for "always"', async () => {
    const { services, ports } = createTestPhone();
    ports.permissions.setState({ location: 'undetermined' });

    expect(await services.recording.startTrip()).toEqual({ status: 'started' });
    expect(ports.permissions.shownPrompts).toEqual(['whileUsing', 'notifications']);
  });

  test.each([
    [{ location: 'denied' }, 'permissionDenied'],
    [{ isLocationPrecise: false }, 'approximateLocation'],
    [{ location: 'denied', areLocationServicesEnabled: false }, 'locationServicesOff'],
  ])('is blocked by %j with the problem %s', async (state, problem) => {
    const { services, ports } = createTestPhone();
    ports.permissions.setState(state);

    expect(await services.recording.startTrip()).toEqual({ status: 'blocked', problem });
    expect(services.recording.getActiveTrip()).toBeNull();
  });

  test('creates one trip for a double tap', async () => {
    const { services, ports } = createTestPhone();

    await Promise.all([services.recording.startTrip(), services.recording.startTrip()]);

    expect(ports.database.queryAll('SELECT id FROM trips')).toHaveLength(1);
  });

  test('reports a tracker that does not start', async () => {
    const { services, ports, getValue } = createTestPhone();
    ports.locationTracker.startError = new Error('Location updates are not available');

    await services.recording.startTrip();

    expect(getValue('activeTripProblem')).toBe('trackingFailed');
  });
});

describe('recording', () => {
  test('halves the share at once when 2 riders become 4', async () => {
    const { services, car } = await createRecordingPhone();
    services.recording.setRiders({ riderCount: 2, riderIds: [] });
    await car.drive(10);
    const getShare = () => calculateTripCost(services.recording.getActiveTrip()).perPersonCost;
    expect(getShare()).toBeCloseTo(0.62);

    services.recording.setRiders({ riderCount: 4, riderIds: [] });

    expect(getShare()).toBeCloseTo(0.31);
  });

  test('survives a process kill with its distance and riders', async () => {
    const phone = await createRecordingPhone();
    addRider(phone, 'Anna');
    phone.services.recording.setRiders({ riderCount: 3, riderIds: ['anna'] });
    await phone.car.drive(5);

    phone.restart();

    expect(phone.getValue('liveFigures').distanceKm).toBeCloseTo(5, 1);
    expect(phone.services.recording.getActiveTrip()).toMatchObject({
      riderCount: 3,
      riderIds: ['anna'],
    });
  });

  test('changes only the live figures with a location batch', async () => {
    const { services, car } = await createRecordingPhone();
    const changedKeys = new Set();
    services.store.tinybaseStore.addValueListener(null, (_store, key) => changedKeys.add(key));

    await car.drive(1);

    expect([...changedKeys]).toEqual(['liveFigures']);
  });

  test('goes from waiting for GPS through recording to signal lost', async () => {
    const { car, ports, getValue } = await createRecordingPhone();
    const getStatus = () => getSignalStatus(getValue('liveFigures'), ports.clock.getTimeMs());
    expect(getStatus()).toBe('waitingForGps');

    await car.drive(1);
    expect(getStatus()).toBe('recording');

    ports.clock.advanceBy(MINUTE_MS);
    expect(getStatus()).toBe('signalLost');
  });
});

describe('stopping', () => {
  test('stores the trip with the last rider count, and returns its id', async () => {
    const { services, car } = await createRecordingPhone();
    await car.drive(10);
    services.recording.setRiders({ riderCount: 4, riderIds: [] });

    const { tripId } = await services.recording.stopTrip();

    expect(services.trips.getTrip(tripId)).toMatchObject({
      source: 'live',
      riderCount: 4,
      needsReview: false,
      distanceKm: expect.closeTo(10, 1),
    });
  });

  test('switches location off and keeps no position while detection is off', async () => {
    const { services, car, ports, storage } = await createRecordingPhone();
    await car.drive(1);

    await services.recording.stopTrip();

    expect(ports.locationTracker.request).toEqual({ mode: 'off' });
    expect(storage.detector.hasState()).toBe(false);
  });

  test('divides 2,100 km into two trips with the same riders', async () => {
    const { services, ports, deliver, getTrips } = await createRecordingPhone();
    services.recording.setRiders({ riderCount: 3, riderIds: [] });
    const options = { startAtMs: ports.clock.getTimeMs(), fixIntervalMs: MINUTE_MS };
    const { fixes, endAtMs } = buildDrive([{ distanceKm: 2100, speedKmh: 150 }], options);
    ports.clock.advanceTo(endAtMs);
    await deliver({ fixes });

    await services.recording.stopTrip();

    const expectedPart = { distanceKm: expect.closeTo(1050, 1), riderCount: 3 };
    expect(getTrips()).toMatchObject([expectedPart, expectedPart]);
  });

  test('reports a second stop as not recording', async () => {
    const { services, car } = await createRecordingPhone();
    await car.drive(1);
    await services.recording.stopTrip();

    expect(await services.recording.stopTrip()).toEqual({ status: 'notRecording' });
  });

  test('at 0 km leaves the trip running for the driver to decide', async () => {
    const { services } = await createRecordingPhone();

    expect(await services.recording.stopTrip()).toEqual({ status: 'noDistance' });
    expect(services.recording.getActiveTrip()).not.toBeNull();
  });

  test('discards a trip', async () => {
    const { services, ports } = await createRecordingPhone();

    await services.recording.discardTrip();

    expect(ports.database.queryAll('SELECT id FROM trips')).toEqual([]);
  });

  test('stores an entered distance', async () => {
    const { services, getTrips } = await createRecordingPhone();

    await services.recording.stopTripWithDistance(23.4);

    expect(getTrips()).toMatchObject([{ source: 'live', distanceKm: 23.4 }]);
  });

  test.each([0, 2000.1, NaN])('rejects the entered distance %d', async (distanceKm) => {
    const { services } = await createRecordingPhone();

    await expect(services.recording.stopTripWithDistance(distanceKm)).rejects.toThrow(RangeError);
  });
});

describe('with detection on', () => {
  test('takes over a detected trip instead of running beside it', async () => {
    const { services, car, getTrips } = await createDetectingPhone();
    await car.drive(3);

    await services.recording.startTrip();
    await car.driveAndPark(4);
    await services.recording.stopTrip();

    expect(getTrips()).toMatchObject([
      { source: 'live', needsReview: false, distanceKm: expect.closeTo(7, 1) },
    ]);
  });

  test('does not restart as a detected trip after a stop by hand', async () => {
    const { services, car, getTrips } = await createDetectingPhone();
    await services.recording.startTrip();
    await car.drive(3);

    await services.recording.stopTrip();
    await car.driveAndPark(10);

    expect(getTrips()).toMatchObject([{ source: 'live' }]);
  });
});

describe('parked reminder', () => {
  test('is scheduled for 30 minutes after the last movement', async () => {
    const { car, ports } = await createRecordingPhone();

    await car.drive(10);
    await car.standStill(5 * MINUTE_MS);

    expect(ports.notifications.scheduled.get('parked-reminder')).toMatchObject({
      timeMs: Date.parse('2027-01-11T10:21:00+01:00'),
      target: { screen: 'activeTrip' },
    });
  });

  test('is not repeated by a cold start after it was due', async () => {
    const phone = await createRecordingPhone();
    await phone.car.standStill(31 * MINUTE_MS);
    const schedule = jest.spyOn(phone.ports.notifications, 'schedule');

    phone.restart();
    await phone.car.standStill(MINUTE_MS);

    expect(schedule).not.toHaveBeenCalled();
  });

  test('is cancelled when the trip stops', async () => {
    const { services, car, ports } = await createRecordingPhone();
    await car.drive(1);

    await services.recording.stopTrip();

    expect(ports.notifications.scheduled.size).toBe(0);
  });
});
