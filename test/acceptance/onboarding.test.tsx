import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';
import { chooseOption, renderFreshInstall } from '../support/settings-actions';

describe('after onboarding with E10 and Normal', () => {
  async function finishOnboarding(detectionButtonName: string | RegExp = 'Turn on detection') {
    const app = await renderFreshInstall();
    await chooseOption(app, /Super E10/);
    await app.pressButton('Continue');
    await chooseOption(app, /Normal/);
    await app.pressButton('Continue');
    await app.pressButton(detectionButtonName);
    return app;
  }

  test('check 1: Home shows the E10 average with attribution', async () => {
    await finishOnboarding();

    expect(await screen.findByLabelText(/€1\.769/)).toBeOnTheScreen();
    expect(screen.getByText(/Super E10/)).toBeOnTheScreen();
    expect(
      screen.getByRole('link', { name: 'Prices: Tankerkönig / MTS-K, CC BY 4.0' }),
    ).toBeOnTheScreen();
  });

  test('check 1: without detection, Home shows the average once location is allowed', async () => {
    const app = await finishOnboarding(/Not now/);

    await app.pressButton('Allow location');

    expect(await screen.findByLabelText(/€1\.769/)).toBeOnTheScreen();
  });

  test('check 1: History shows "No trips yet"', async () => {
    const app = await finishOnboarding();

    await app.user.press(await screen.findByLabelText('History'));

    expect(app.getPathname()).toBe('/history');
    expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  });
});

describe('a custom consumption of 1.5', () => {
  async function enterConsumption(app) {
    await chooseOption(app, /My own value/);
    await app.fillField('Average consumption', '1.5');
  }

  test('check 3: blocks onboarding with "Enter 2.0–30.0"', async () => {
    const app = await renderFreshInstall();
    await app.pressButton('Continue');
    await enterConsumption(app);

    await app.pressButton('Continue');

    expect(screen.getByRole('alert', { name: 'Enter 2.0–30.0' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/onboarding/consumption');
  });

  test('check 3: blocks Save in Settings with "Enter 2.0–30.0"', async () => {
    const app = await renderApp({ path: '/settings/vehicle' });
    await enterConsumption(app);

    await app.pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter 2.0–30.0' })).toBeOnTheScreen();
    expect(app.storage.records.get('vehicle').consumptionL100).toBe(7);
  });
});
