import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';
import {
  changeSystemPermissions,
  getDetectionSwitch,
  toggleDetectionSwitch,
} from '../support/settings-actions';

function openSettings(permissionState = {}) {
  return renderApp({
    path: '/settings',
    prepare: ({ ports }) => ports.permissions.setState(permissionState),
  });
}

function openSettingsWithDetection() {
  return renderApp({ path: '/settings', prepare: ({ services }) => services.detection.enable() });
}

describe('the switch', () => {
  test('discloses background location before any prompt', async () => {
    const app = await openSettings();

    await toggleDetectionSwitch();

    expect(app.ports.nativeUi.openDialog.message).toContain('even when the app is closed');
    expect(app.ports.permissions.shownPrompts).toEqual([]);
  });

  test('stays off without a prompt when the user cancels the disclosure', async () => {
    const app = await openSettings();

    await toggleDetectionSwitch();
    await app.pressDialogButton('Cancel');

    expect(getDetectionSwitch()).not.toBeChecked();
    expect(app.ports.permissions.shownPrompts).toEqual([]);
  });

  test('turns on when the user allows every prompt', async () => {
    const app = await openSettings();

    await toggleDetectionSwitch();
    await app.pressDialogButton('Continue');

    expect(getDetectionSwitch()).toBeChecked();
  });

  test('turns on without a dialog when "always" is granted already', async () => {
    await openSettings({ location: 'always' });

    await toggleDetectionSwitch();

    expect(getDetectionSwitch()).toBeChecked();
  });

  test('turns on once a denied permission is granted in the system settings', async () => {
    const app = await openSettings({ location: 'denied' });
    await toggleDetectionSwitch();

    await changeSystemPermissions(app, { location: 'always' });

    expect(getDetectionSwitch()).toBeChecked();
  });

  test('stops tracking when it is turned off', async () => {
    const app = await openSettingsWithDetection();

    await toggleDetectionSwitch();

    expect(getDetectionSwitch()).not.toBeChecked();
    expect(app.ports.locationTracker.request).toEqual({ mode: 'off' });
  });
});

describe('detection that needs attention', () => {
  test('names a permission that was revoked in the background', async () => {
    const app = await openSettingsWithDetection();

    await changeSystemPermissions(app, { location: 'whileUsing' });

    expect(screen.getByText('Needs attention')).toBeOnTheScreen();
    expect(screen.getByText(/must be set to “Always”/)).toBeOnTheScreen();
  });

  test('opens the location switch while location services are off', async () => {
    const app = await openSettingsWithDetection();
    await changeSystemPermissions(app, { areLocationServicesEnabled: false });

    await app.pressButton('Open settings');

    expect(app.ports.permissions.openedSettings).toEqual(['location']);
  });

  test('recovers from a tracking failure with "Try again"', async () => {
    const app = await openSettingsWithDetection();
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    app.ports.locationTracker.startError = new Error('location provider is unavailable');
    await changeSystemPermissions(app, {});
    app.ports.locationTracker.startError = null;

    await app.pressButton('Try again');

    expect(screen.getByText(/^On\./)).toBeOnTheScreen();
  });
});

describe('a pause', () => {
  async function pauseUntil(pickedTime) {
    const app = await openSettingsWithDetection();
    app.ports.nativeUi.nextPickedTimeMs = pickedTime && Date.parse(pickedTime);
    await app.pressButton(/Pause until/);
    return app;
  }

  test('shows its end date', async () => {
    await pauseUntil('2027-01-18T09:41:00+01:00');

    expect(screen.getByText('Paused until Mon, 18 Jan')).toBeOnTheScreen();
  });

  test('ends at the start of the picked day, before the morning commute', async () => {
    const app = await pauseUntil('2027-01-18T09:41:00+01:00');

    expect(app.storage.records.get('detectionPausedUntilMs')).toBe(
      Date.parse('2027-01-18T00:00:00+01:00'),
    );
  });

  test('does not start when the user cancels the picker', async () => {
    await pauseUntil(null);

    expect(screen.getByText(/^On\./)).toBeOnTheScreen();
  });

  test('ends with "Resume now"', async () => {
    const app = await pauseUntil('2027-01-18T09:41:00+01:00');

    await app.pressButton('Resume now');

    expect(screen.getByText(/^On\./)).toBeOnTheScreen();
  });
});

describe('the location access row', () => {
  test.each([
    [{ location: 'undetermined' }, 'Not granted yet'],
    [{ location: 'denied' }, 'Not allowed'],
    [{ location: 'whileUsing' }, 'Only while using the app'],
    [{ location: 'always' }, 'Always'],
    [{ isLocationPrecise: false }, 'Approximate only'],
    [{ areLocationServicesEnabled: false }, 'Turned off on this phone'],
  ])('shows %j as "%s"', async (permissionState, expectedText) => {
    await openSettings(permissionState);

    expect(
      await screen.findByRole('button', { name: `Location access, ${expectedText}` }),
    ).toBeOnTheScreen();
  });

  test('prompts for "while using" if the system has not asked yet', async () => {
    const app = await openSettings({ location: 'undetermined' });

    await app.pressButton(/Location access/);

    expect(app.ports.permissions.shownPrompts).toEqual(['whileUsing']);
  });

  test('opens the system settings once the system has asked', async () => {
    const app = await openSettings({ location: 'always' });

    await app.pressButton(/Location access/);

    expect(app.ports.permissions.openedSettings).toEqual(['app']);
  });
});
