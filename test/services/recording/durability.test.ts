import { HOUR_MS, MINUTE_MS } from '../../../src/domain/durations';
import { dumpDatabase, getDumpsAfterEachFailedWrite } from '../../support/database-faults';
import { addRider, createDetectingPhone, createRecordingPhone } from './create-test-phone';

describe('a failure at any write of the completion', () => {
  test('leaves a live trip wholly recording', async () => {
    const phone = await createRecordingPhone();
    addRider(phone, 'Anna');
    phone.services.recording.setRiders({ riderCount: 2, riderIds: ['anna'] });
    await phone.car.drive(2);
    const { database } = phone.ports;
    const dumpBefore = dumpDatabase(database);

    const dumps = await getDumpsAfterEachFailedWrite(database, phone.services.recording.stopTrip);

    expect(dumps).toEqual([dumpBefore]);
    expect(phone.getTrips()).toMatchObject([{ riderIds: ['anna'] }]);
  });

  test('leaves a detected trip wholly recording, without a notification', async () => {
    const phone = await createDetectingPhone();
    await phone.car.drive(2);
    const { database, clock, notifications } = phone.ports;
    clock.advanceBy(HOUR_MS);
    const dumpBefore = dumpDatabase(database);

    const dumps = await getDumpsAfterEachFailedWrite(database, async () => {
      await phone.services.recording.fixProblem('storageFailed');
      expect(phone.getValue('activeTripProblem')).toBeNull();
    });

    expect(dumps).toEqual([dumpBefore]);
    expect(notifications.shown).toMatchObject([{ target: { tripId: phone.getTrips()[0].id } }]);
  });
});

describe('a full disk during a trip', () => {
  async function fillDiskDuringTrip() {
    const phone = await createRecordingPhone();
    await phone.car.drive(2);
    phone.ports.database.remainingWriteCount = 0;
    // There and back, which a straight line across the gap would miss.
    await phone.car.driveAndPark(3);
    await phone.car.drive(3);
    return phone;
  }

  test('is reported', async () => {
    const { getValue } = await fillDiskDuringTrip();

    expect(getValue('activeTripProblem')).toBe('storageFailed');
  });

  test('makes a stop fail', async () => {
    const { services } = await fillDiskDuringTrip();

    await expect(services.recording.stopTrip()).rejects.toThrow('cannot be written');
  });

  test('loses no distance once there is space again', async () => {
    const { services, ports, getTrips } = await fillDiskDuringTrip();
    ports.database.remainingWriteCount = Infinity;

    await services.recording.stopTrip();

    expect(getTrips()).toMatchObject([{ distanceKm: expect.closeTo(8, 1) }]);
  });

  test('keeps the committed distance across a process kill', async () => {
    const phone = await fillDiskDuringTrip();

    phone.restart();

    expect(phone.getValue('liveFigures').distanceKm).toBeCloseTo(2, 1);
  });
});

describe('a permission that is revoked', () => {
  test('is reported during a live trip, which can still be stopped', async () => {
    const phone = await createRecordingPhone();
    await phone.car.drive(5);
    phone.ports.permissions.setState({ location: 'denied' });

    await phone.enterForeground();
    expect(phone.getValue('activeTripProblem')).toBe('permissionDenied');

    await phone.services.recording.stopTrip();
    expect(phone.getTrips()).toMatchObject([{ distanceKm: expect.closeTo(5, 1) }]);
  });

  test('keeps the distance of a detected trip', async () => {
    const phone = await createDetectingPhone();
    await phone.car.drive(5);
    phone.ports.permissions.setState({ location: 'denied' });
    phone.restart();
    phone.ports.clock.advanceBy(HOUR_MS);

    await phone.enterForeground();

    expect(phone.getTrips()).toMatchObject([{ distanceKm: expect.closeTo(5, 1) }]);
  });

  test('stops detection and notifies when the task reports an error', async () => {
    const { ports, deliver } = await createDetectingPhone();
    ports.permissions.setState({ location: 'whileUsing' });

    await deliver({});

    expect(ports.locationTracker.request).toEqual({ mode: 'off' });
    expect(ports.notifications.shown).toMatchObject([{ title: 'Trip detection needs you' }]);
  });
});

describe('a clock change', () => {
  test.each([-3 * HOUR_MS, 3 * HOUR_MS])('of %d ms keeps a live trip whole', async (shiftMs) => {
    const { services, car, ports, getTrips } = await createRecordingPhone();
    await car.drive(5);

    ports.clock.setTime(ports.clock.getTimeMs() + shiftMs);
    await car.drive(5);
    await services.recording.stopTrip();

    expect(getTrips()).toMatchObject([{ distanceKm: expect.closeTo(10, 1) }]);
  });

  test('backwards keeps a detected trip whole', async () => {
    const { car, ports, getTrips } = await createDetectingPhone();
    await car.drive(5);

    ports.clock.setTime(ports.clock.getTimeMs() - 3 * HOUR_MS);
    await car.driveAndPark(5);

    expect(getTrips()).toMatchObject([{ distanceKm: expect.closeTo(10, 1) }]);
  });

  test('backwards just before a stop never ends a trip before its start', async () => {
    const { services, car, ports, getTrips } = await createRecordingPhone();
    await car.drive(5);

    ports.clock.setTime(ports.clock.getTimeMs() - 3 * HOUR_MS);
    await services.recording.stopTrip();

    const [trip] = getTrips();
    expect(trip.endedAtMs).toBeGreaterThanOrEqual(trip.startedAtMs);
  });

  test("of the time zone's offset leaves the duration unchanged", async () => {
    const { car, ports, getTrips } = await createDetectingPhone();
    // Berlin changes from UTC+1 to UTC+2 five minutes later.
    ports.clock.setTime(Date.parse('2027-03-28T01:55+01:00'));

    await car.driveAndPark(10);

    const [trip] = getTrips();
    expect(trip.endedAtMs - trip.startedAtMs).toBe(10 * MINUTE_MS);
  });
});
