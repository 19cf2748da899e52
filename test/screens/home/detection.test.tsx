import { screen } from 'expo-router/testing-library';

import { DAY_MS } from '../../../src/domain/durations';
import { renderAppWithCar } from '../../support/render-recording';

const renderWithDetection = () =>
  renderAppWithCar({ prepare: ({ services }) => services.detection.enable() });

test('the pill says that detection is off, and leads to Settings', async () => {
  const app = await renderAppWithCar();

  await app.pressButton('Detection off');

  expect(app.getPathname()).toBe('/settings');
});

test('the pill says that detection is on after a restart', async () => {
  await renderWithDetection();

  expect(await screen.findByRole('button', { name: 'Detection on' })).toBeOnTheScreen();
});

test('the pill names the end of a pause', async () => {
  await renderAppWithCar({
    async prepare({ services: { detection, clock } }) {
      await detection.enable();
      await detection.pause(clock.getTimeMs() + 7 * DAY_MS);
    },
  });

  expect(await screen.findByRole('button', { name: 'Paused until 18 Jan' })).toBeOnTheScreen();
});

describe('after "always" is revoked while the app is in the background', () => {
  async function renderAfterRevocation() {
    const app = await renderWithDetection();
    app.ports.permissions.setState({ location: 'whileUsing' });
    await app.enterForeground();
    return app;
  }

  test('the pill and a banner ask for attention', async () => {
    await renderAfterRevocation();

    expect(screen.getByRole('button', { name: 'Needs attention' })).toBeOnTheScreen();
    expect(screen.getByText('Trips may be missed')).toBeOnTheScreen();
  });

  test('the banner opens the app settings', async () => {
    const app = await renderAfterRevocation();

    await app.pressButton('Open settings');

    expect(app.ports.permissions.openedSettings).toEqual(['app']);
  });

  test('the banner leaves once the permission is back', async () => {
    const app = await renderAfterRevocation();
    app.ports.permissions.setState({ location: 'always' });

    await app.enterForeground();

    expect(screen.queryByText('Trips may be missed')).toBeNull();
  });
});
