import { DAY_MS } from '../../../src/domain/durations';
import { createDetectingPhone, createTestPhone } from './create-test-phone';

describe('enable', () => {
  test('asks for each permission in order', async () => {
    const { services, ports } = createTestPhone();
    ports.permissions.setState({ location: 'undetermined' });

    expect(await services.detection.enable()).toEqual({ state: 'on' });
    expect(ports.permissions.shownPrompts).toEqual([
      'whileUsing',
      'always',
      'motion',
      'notifications',
    ]);
  });

  test('starts the background session with GPS off', async () => {
    const { ports } = await createDetectingPhone();

    expect(ports.locationTracker.request.mode).toBe('idle');
    expect(ports.locationTracker.sessionNotification.title).toBe('Trip detection is on');
  });

  test.each([
    [{ whileUsing: 'deny' }, 'permissionDenied'],
    [{ whileUsing: 'allowApproximate' }, 'approximateLocation'],
    [{ always: 'deny' }, 'alwaysDenied'],
  ])('stays off after the answer %j, with the problem %s', async (answers, problem) => {
    const { services, ports, getValue } = createTestPhone();
    ports.permissions.setState({ location: 'undetermined' });
    ports.permissions.setAnswers(answers);

    expect(await services.detection.enable()).toEqual({ state: 'off', problem });
    expect(getValue('settings').autoDetect).toBe(false);
  });

  test('finishes when the driver returns from the settings with "always" granted', async () => {
    const phone = createTestPhone();
    phone.ports.permissions.setAnswers({ always: 'deny' });
    await phone.services.detection.enable();

    phone.ports.permissions.setState({ location: 'always' });
    await phone.enterForeground();

    expect(phone.getValue('detectionStatus')).toEqual({ state: 'on' });
  });

  test('is not implied by an "always" permission', async () => {
    const phone = createTestPhone();

    phone.ports.permissions.setState({ location: 'always' });
    await phone.enterForeground();

    expect(phone.getValue('detectionStatus')).toEqual({ state: 'off', problem: null });
  });
});

describe('disable', () => {
  test('stops location updates and the background session', async () => {
    const { services, ports } = await createDetectingPhone();

    await services.detection.disable();

    expect(ports.locationTracker).toMatchObject({
      request: { mode: 'off' },
      sessionNotification: null,
    });
  });

  test('keeps the distance of a running detected trip', async () => {
    const { services, car, getTrips } = await createDetectingPhone();
    await car.drive(5);

    await services.detection.disable();

    expect(getTrips()).toMatchObject([{ distanceKm: expect.closeTo(5, 1) }]);
  });

  test('discards a running detected trip under 0.5 km', async () => {
    const { services, car, ports } = await createDetectingPhone();
    await car.drive(0.3);

    await services.detection.disable();

    expect(ports.database.queryAll('SELECT id FROM trips')).toEqual([]);
  });

  test('leaves a live trip running', async () => {
    const { services, ports } = await createDetectingPhone();
    await services.recording.startTrip();

    await services.detection.disable();

    expect(ports.locationTracker.request.mode).toBe('live');
  });

  test('drops a batch that arrives afterwards', async () => {
    const { services, car, storage } = await createDetectingPhone();
    await services.detection.disable();

    await car.drive(2);

    expect(storage.detector.hasState()).toBe(false);
  });
});

describe('pause', () => {
  const UNTIL_MS = Date.parse('2027-01-13T00:00+01:00');

  async function createPausedPhone() {
    const phone = await createDetectingPhone();
    await phone.services.detection.pause(UNTIL_MS);
    return phone;
  }

  test('shows its end in the status and in the session notification', async () => {
    const { ports, getValue } = await createPausedPhone();

    expect(getValue('detectionStatus')).toEqual({ state: 'paused', pausedUntilMs: UNTIL_MS });
    expect(ports.locationTracker.sessionNotification.body).toBe(
      'Resumes by itself on 13 Jan at 00:00.',
    );
  });

  test('stores nothing of a drive, and keeps GPS off', async () => {
    const { car, ports, storage } = await createPausedPhone();

    await car.drive(2);

    expect(storage.detector.hasState()).toBe(false);
    expect(ports.locationTracker.request).toEqual({ mode: 'idle', parkedPosition: null });
  });

  test('ends at its date without the app being opened', async () => {
    const phone = await createPausedPhone();
    phone.ports.locationTracker.isAppInForeground = false;
    phone.ports.clock.advanceBy(2 * DAY_MS);

    phone.restart();
    await phone.car.driveAndPark(2);

    expect(phone.getTrips()).toHaveLength(1);
  });

  test('ends early with resume', async () => {
    const { services, getValue } = await createPausedPhone();

    await services.detection.resume();

    expect(getValue('detectionStatus')).toEqual({ state: 'on' });
  });

  test('rejects an end in the past', async () => {
    const { services } = await createDetectingPhone();

    await expect(services.detection.pause(0)).rejects.toThrow(RangeError);
  });
});
