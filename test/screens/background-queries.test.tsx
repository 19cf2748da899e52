import { act, screen } from 'expo-router/testing-library';

import { buildTripInput } from '../support/build-trip';
import { renderApp } from '../support/render-app';

/** Opens the Riders tab and returns to Home, which leaves the tab mounted. */
async function renderHomeAfterRiders() {
  const app = await renderApp({
    path: '/riders',
    prepare: ({ storage }) =>
      storage.riders.saveRider({ id: 'anna', name: 'Anna', isArchived: false }),
  });
  await app.user.press(screen.getByLabelText('Home'));
  const saveTrip = () =>
    act(async () => app.services.trips.createTrip(buildTripInput({ riderIds: ['anna'] })));
  return { app, saveTrip };
}

test('a save does not recalculate the balances of the tab in the background', async () => {
  const { app, saveTrip } = await renderHomeAfterRiders();
  const getDetailedBalances = jest.spyOn(app.services.balances, 'getDetailedBalances');

  await saveTrip();

  expect(getDetailedBalances).not.toHaveBeenCalled();
});

test('the tab shows the save once it is focused again', async () => {
  const { app, saveTrip } = await renderHomeAfterRiders();
  await saveTrip();

  await app.user.press(screen.getByLabelText('Riders'));

  expect(screen.getByRole('button', { name: /^Anna, €6\.30/ })).toBeOnTheScreen();
});
