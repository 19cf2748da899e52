import { screen } from 'expo-router/testing-library';

import { buildTrip } from '../support/build-trip';
import { renderApp } from '../support/render-app';

const renderWithId = (path, id) =>
  renderApp({
    path,
    prepare({ storage }) {
      storage.riders.saveRider({ id, name: 'Anna', isArchived: false });
      storage.trips.saveTrip(buildTrip({ id, riderIds: [id] }));
    },
  });

describe.each(['a/b?c=1,d#e&f', '50% + %41 ü', 'new', '..'])('the id "%s"', (id) => {
  test('opens the riders of its trip from History', async () => {
    const app = await renderWithId('/history', id);

    await app.pressButton(/100\.0\skm/);
    await app.pressButton('You, Anna');

    expect(screen.getByRole('checkbox', { name: 'Anna', checked: true })).toBeOnTheScreen();
  });

  test('opens its trip from Home', async () => {
    const app = await renderWithId('/', id);

    await app.pressButton(/100\.0\skm/);

    expect(screen.getByText('How it adds up')).toBeOnTheScreen();
  });

  test('opens the payment request of its rider', async () => {
    const app = await renderWithId('/riders', id);

    await app.pressButton(/^Anna/);
    await app.pressButton('Settle up');

    expect(screen.getByRole('button', { name: 'Send request' })).toBeOnTheScreen();
  });
});
