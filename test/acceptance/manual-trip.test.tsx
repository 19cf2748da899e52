import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';

test('check 2: 100 km at €1.80 with 3 riders costs €12.60, or €4.20 each', async () => {
  const app = await renderApp();

  await app.pressButton('Add trip manually');
  await app.fillField('Distance', '100');
  await app.fillField('Price per litre', '1.80');
  await app.pressButton('Riders: one more');
  await app.pressButton('Riders: one more');
  await app.pressButton('Save trip');

  expect(await screen.findByText('per person · €12.60 total')).toBeOnTheScreen();
  expect(screen.getAllByText('€4.20')).toHaveLength(2);
});

describe('offline on a fresh install', () => {
  async function openTripForm() {
    const app = await renderApp({
      prepare({ ports }) {
        ports.priceServer.behavior = 'offline';
      },
    });
    await app.pressButton('Add trip manually');
    await app.fillField('Distance', '100');
    return app;
  }

  test('check 6: the price is empty and required', async () => {
    const app = await openTripForm();

    await app.pressButton('Save trip');

    expect(screen.getByLabelText('Price per litre')).toHaveDisplayValue('');
    expect(screen.getByRole('alert', { name: 'Enter the price per litre' })).toBeOnTheScreen();
  });

  test('check 6: saving with a price of 1.75 succeeds', async () => {
    const app = await openTripForm();

    await app.fillField('Price per litre', '1.75');
    await app.pressButton('Save trip');

    expect(await screen.findByText('How it adds up')).toBeOnTheScreen();
    expect(app.services.trips.getRecentTrips()).toMatchObject([
      { pricePerLitre: 1.75, priceSource: 'manual' },
    ]);
  });
});
