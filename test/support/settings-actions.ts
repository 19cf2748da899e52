import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from './render-app';

/** Opens onboarding before any permission has been requested. */
export function renderFreshInstall(promptAnswers = {}) {
  return renderApp({
    isOnboarded: false,
    prepare({ ports }) {
      ports.permissions.setState({ location: 'undetermined' });
      ports.permissions.setAnswers(promptAnswers);
    },
  });
}

export async function chooseOption(app, name: string | RegExp) {
  await app.user.press(await screen.findByRole('radio', { name }));
}

export function getDetectionSwitch() {
  return screen.getByRole('switch', { name: 'Detect trips automatically' });
}

export async function toggleDetectionSwitch() {
  await fireEvent(getDetectionSwitch(), 'valueChange', !getDetectionSwitch().props.value);
}

/** Simulates a visit to the system settings and the return to the app. */
export async function changeSystemPermissions({ ports }, changes) {
  ports.permissions.setState(changes);
  await act(async () => ports.lifecycle.enterForeground());
}
