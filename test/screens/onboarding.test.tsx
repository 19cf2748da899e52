import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import {
  changeSystemPermissions,
  chooseOption,
  renderFreshInstall,
} from '../support/settings-actions';

async function openDetectionStep(promptAnswers = {}) {
  const app = await renderFreshInstall(promptAnswers);
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  return app;
}

describe('the vehicle steps', () => {
  test('say that Super Plus needs a manual price', async () => {
    await renderFreshInstall();

    expect(screen.getByRole('radio', { name: /Super Plus, No live price/ })).toBeOnTheScreen();
  });

  test('store the chosen fuel type and custom consumption', async () => {
    const app = await renderFreshInstall();

    await chooseOption(app, /Diesel/);
    await app.pressButton('Continue');
    await chooseOption(app, /My own value/);
    await app.fillField('Average consumption', '6,8');
    await app.pressButton('Continue');
    await app.pressButton(/Not now/);

    expect(app.storage.records.get('vehicle')).toMatchObject({
      fuelType: 'diesel',
      consumptionPreset: 'custom',
      consumptionL100: 6.8,
    });
  });

  test('keep the choice when the user goes back', async () => {
    const app = await renderFreshInstall();
    await chooseOption(app, /Diesel/);
    await app.pressButton('Continue');

    await app.pressButton('Back');

    expect(screen.getByRole('radio', { name: /Diesel/ })).toBeChecked();
  });

  test('open the backup screen for a restore', async () => {
    const app = await renderFreshInstall();

    await app.pressButton('Restore a backup');

    expect(app.getPathname()).toBe('/backup');
  });
});

describe('the detection step', () => {
  afterEach(() => jest.restoreAllMocks());

  test('returns to the previous step on a system back action', async () => {
    const app = await openDetectionStep();

    await act(async () => router.back());

    expect(app.getPathname()).toBe('/onboarding/consumption');
  });

  test('discloses background location before any prompt', async () => {
    const app = await openDetectionStep();

    expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
    expect(app.ports.permissions.shownPrompts).toEqual([]);
  });

  test('mentions the permanent notification on Android', async () => {
    const app = await renderFreshInstall();
    await app.pressButton('Continue');
    jest.replaceProperty(Platform, 'OS', 'android');

    await app.pressButton('Continue');

    expect(screen.getByText(/permanent notification/)).toBeOnTheScreen();
  });

  test('prompts in the announced order', async () => {
    const app = await openDetectionStep();

    await app.pressButton('Turn on detection');

    expect(app.ports.permissions.shownPrompts).toEqual([
      'whileUsing',
      'always',
      'motion',
      'notifications',
    ]);
  });

  test('opens Home with detection on when the user accepts', async () => {
    const app = await openDetectionStep();

    await app.pressButton('Turn on detection');

    expect(await screen.findByRole('button', { name: 'Detection on' })).toBeOnTheScreen();
  });

  test('finishes without a prompt when the user declines', async () => {
    const app = await openDetectionStep();

    await app.pressButton(/Not now/);

    expect(app.getPathname()).toBe('/');
    expect(app.ports.permissions.shownPrompts).toEqual([]);
  });

  test('says how to record trips when the user declines', async () => {
    const app = await openDetectionStep();

    await app.pressButton(/Not now/);

    expect(await screen.findByText(/You can turn detection on in Settings/)).toBeOnTheScreen();
  });

  test('stays open with an error when the write fails', async () => {
    const app = await openDetectionStep();
    app.ports.database.remainingWriteCount = 0;

    await app.pressButton(/Not now/);

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/onboarding/detection');
  });
});

describe('after a denied permission', () => {
  async function denyPermission(promptAnswers = { always: 'deny' }) {
    const app = await openDetectionStep(promptAnswers);
    await app.pressButton('Turn on detection');
    return app;
  }

  test.each([
    [{ whileUsing: 'deny' }, /isn’t allowed to use your location/],
    [{ whileUsing: 'allowApproximate' }, /Turn on precise location/],
    [{ always: 'deny' }, /must be set to “Always”/],
  ])('the answers %j get their own explanation', async (promptAnswers, expectedMessage) => {
    await denyPermission(promptAnswers);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('set-up finishes without detection', async () => {
    const app = await denyPermission();

    await app.pressButton('Continue without detection');

    expect(await screen.findByRole('button', { name: 'Detection off' })).toBeOnTheScreen();
  });

  test('a grant in the system settings turns detection on', async () => {
    const app = await denyPermission();

    await changeSystemPermissions(app, { location: 'always' });
    await app.pressButton('Go to Home');

    expect(await screen.findByRole('button', { name: 'Detection on' })).toBeOnTheScreen();
  });

  test('a grant after continuing without detection leaves it off', async () => {
    const app = await denyPermission();
    await app.pressButton('Continue without detection');

    await changeSystemPermissions(app, { location: 'always' });

    expect(app.storage.records.get('settings').autoDetect).toBe(false);
  });
});
