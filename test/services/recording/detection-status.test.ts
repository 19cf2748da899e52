import { jest } from '@jest/globals';

import { MINUTE_MS } from '../../../src/domain/durations';
import { createDetectingPhone } from './create-test-phone';

describe('status', () => {
  test.each([
    [{ location: 'whileUsing' }, 'alwaysDenied', 'app'],
    [{ location: 'denied' }, 'permissionDenied', 'app'],
    [{ isLocationPrecise: false }, 'approximateLocation', 'app'],
    [{ areLocationServicesEnabled: false }, 'locationServicesOff', 'location'],
  ])('reports %j as %s, whose fix opens the %s settings', async (state, problem, settingsPage) => {
    const phone = await createDetectingPhone();
    phone.ports.permissions.setState(state);

    await phone.enterForeground();
    expect(phone.getValue('detectionStatus')).toEqual({ state: 'needsAttention', problem });

    await phone.services.detection.fixProblem(problem);
    expect(phone.ports.permissions.openedSettings).toEqual([settingsPage]);
  });

  test('prompts again after the system has reset the permission', async () => {
    const phone = await createDetectingPhone();
    phone.ports.permissions.setState({ location: 'undetermined' });
    await phone.enterForeground();

    await phone.services.detection.fixProblem(phone.getValue('detectionStatus').problem);

    expect(phone.getValue('detectionStatus')).toEqual({ state: 'on' });
  });

  test('switches GPS off when idle mode cannot start', async () => {
    const { car, ports, getValue } = await createDetectingPhone();
    await car.drive(2);
    ports.locationTracker.startError = new Error('Location updates are not available');

    await car.standStill(6 * MINUTE_MS);

    expect(ports.locationTracker.request).toEqual({ mode: 'off' });
    expect(getValue('detectionStatus').problem).toBe('trackingFailed');
  });
});

test('a foreground repeats a location request that the system has dropped', async () => {
  const phone = await createDetectingPhone();
  phone.ports.locationTracker.request = { mode: 'off' };

  await phone.enterForeground();

  expect(phone.ports.locationTracker.request.mode).toBe('idle');
});

describe('after a reboot of Android', () => {
  async function rebootAndMove(phone) {
    Object.assign(phone.ports.locationTracker, {
      sessionNotification: null,
      isAppInForeground: false,
    });
    phone.restart();
    await phone.car.standStill(MINUTE_MS);
  }

  test('notifies once across cold starts', async () => {
    const phone = await createDetectingPhone();

    await rebootAndMove(phone);
    await rebootAndMove(phone);

    expect(phone.ports.notifications.shown).toMatchObject([{ title: 'Trip detection needs you' }]);
  });

  test('recovers when the app is opened', async () => {
    const phone = await createDetectingPhone();
    await rebootAndMove(phone);
    expect(phone.getValue('detectionStatus').problem).toBe('backgroundThrottled');

    await phone.enterForeground();

    expect(phone.getValue('detectionStatus')).toEqual({ state: 'on' });
  });

  test('removes the notification when the app is opened', async () => {
    const phone = await createDetectingPhone();
    await rebootAndMove(phone);
    const cancel = jest.spyOn(phone.ports.notifications, 'cancel');

    await phone.enterForeground();

    expect(cancel).toHaveBeenCalledWith(phone.ports.notifications.shown[0].id);
  });

  test('notifies again after a recovery and another reboot', async () => {
    const phone = await createDetectingPhone();
    await rebootAndMove(phone);
    await phone.enterForeground();

    await rebootAndMove(phone);

    expect(phone.ports.notifications.shown).toHaveLength(2);
  });
});
