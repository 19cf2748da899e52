import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';
import { getDetectionSwitch, toggleDetectionSwitch } from '../support/settings-actions';

describe('turning on detection with "always" denied', () => {
  async function turnOnDetection() {
    const app = await renderApp({
      path: '/settings',
      prepare: ({ ports }) => ports.permissions.setAnswers({ always: 'deny' }),
    });
    await toggleDetectionSwitch();
    await app.pressDialogButton('Continue');
    return app;
  }

  test('check 8: the switch stays off, with an explanation', async () => {
    await turnOnDetection();

    expect(await screen.findByText(/location access must be set to “Always”/)).toBeOnTheScreen();
    expect(getDetectionSwitch()).not.toBeChecked();
  });

  test('check 8: "Open settings" opens the system settings of the app', async () => {
    const app = await turnOnDetection();

    await app.pressButton('Open settings');

    expect(app.ports.permissions.openedSettings).toEqual(['app']);
  });
});
