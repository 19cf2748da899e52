import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import { buildTrip } from '../support/build-trip';
import { renderApp } from '../support/render-app';

const TARGET_PATHS = [
  [{ screen: 'trip', tripId: 'trip-1' }, '/trip/trip-1'],
  [{ screen: 'activeTrip' }, '/active-trip'],
  [{ screen: 'home' }, '/'],
];

async function seedTrips({ storage, services }) {
  storage.trips.saveTrip(buildTrip());
  await services.recording.startTrip();
}

function renderColdStart(target) {
  return renderApp({
    async prepare(context) {
      await seedTrips(context);
      context.ports.notifications.open({ target });
    },
  });
}

test.each(TARGET_PATHS)('a tap on %j opens %s in the running app', async (target, expectedPath) => {
  const app = await renderApp({ path: '/history', prepare: seedTrips });

  await act(async () => app.ports.notifications.open({ target }));

  expect(app.getPathname()).toBe(expectedPath);
});

test.each(TARGET_PATHS)('a tap on %j opens %s from a cold start', async (target, expectedPath) => {
  const app = await renderColdStart(target);

  expect(app.getPathname()).toBe(expectedPath);
});

test('going back from a screen that launched the app leads to Home', async () => {
  const app = await renderColdStart({ screen: 'trip', tripId: 'trip-1' });

  await act(async () => router.back());

  expect(app.getPathname()).toBe('/');
});

test('a tap for Home closes the screens above it', async () => {
  const app = await renderApp({ path: '/trip/trip-1', prepare: seedTrips });

  await act(async () => app.ports.notifications.open({ target: { screen: 'home' } }));

  expect(app.getPathname()).toBe('/');
  expect(router.canDismiss()).toBe(false);
});

test('a tap for Active trip does not open it twice', async () => {
  const app = await renderApp({ path: '/active-trip', prepare: seedTrips });
  await act(async () => app.ports.notifications.open({ target: { screen: 'activeTrip' } }));

  await app.pressButton('Minimise');

  expect(app.getPathname()).toBe('/');
});
