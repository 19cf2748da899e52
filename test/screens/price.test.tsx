import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { HOUR_MS } from '../../src/domain/durations';
import { renderApp } from '../support/render-app';
import { seedSnapshot } from '../support/render-recording';

function renderSuperPlusHome(manualPrice?: number) {
  return renderApp({
    prepare({ services }) {
      services.settings.saveVehicle({ ...services.store.get('vehicle'), fuelType: 'superplus' });
      if (manualPrice) {
        services.prices.setManualPrice('superplus', manualPrice);
      }
    },
  });
}

async function enterPrice(app, text, buttonName = 'Enter price') {
  await app.pressButton(buttonName);
  await app.fillField('Price per litre', text);
  await app.pressButton('Save price');
}

test('Super Plus explains why it needs a manual price', async () => {
  await renderSuperPlusHome();

  expect(screen.getByText(/Stations don’t report Super Plus/)).toBeOnTheScreen();
});

test.each(['1.989', '1,989', ' 1,989 € '])('Home shows "%s" as €1.989', async (text) => {
  const app = await renderSuperPlusHome();

  await enterPrice(app, text);

  expect(screen.getByLabelText('€1.989 per litre')).toBeOnTheScreen();
});

test('a manual price has its date and no attribution', async () => {
  await renderSuperPlusHome(1.989);

  expect(screen.getByText('Entered on 11 Jan 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('the form starts with the last manual price', async () => {
  const app = await renderSuperPlusHome(1.989);

  await app.pressButton('Change price');

  expect(screen.getByLabelText('Price per litre')).toHaveDisplayValue('1.989');
});

test('a manual price replaces an old snapshot while offline', async () => {
  const app = await renderApp({
    async prepare(context) {
      await seedSnapshot(context, HOUR_MS);
      context.ports.priceServer.behavior = 'offline';
    },
  });

  await enterPrice(app, '1.85', 'Enter your own price');

  expect(screen.getByLabelText('€1.850 per litre')).toBeOnTheScreen();
  expect(screen.getByText('Offline – can’t get the current price')).toBeOnTheScreen();
});

test.each([
  ['', 'Enter the price per litre'],
  ['176,9', 'Enter 0.50–5.00'],
  ['1.7x', 'Enter a number, such as 12.5'],
])('"%s" is refused with "%s"', async (text, expectedMessage) => {
  const app = await renderSuperPlusHome();

  await enterPrice(app, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.services.prices.getCurrentPrice('superplus')).toBeNull();
});

test('a failed write shows an error and keeps the text', async () => {
  const app = await renderSuperPlusHome();
  app.ports.database.remainingWriteCount = 0;

  await enterPrice(app, '1.989');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price per litre')).toHaveDisplayValue('1.989');
});

test('leaving with a typed price asks first', async () => {
  const app = await renderSuperPlusHome();
  await app.pressButton('Enter price');
  await app.fillField('Price per litre', '1.989');

  await act(async () => router.back());

  expect(app.ports.nativeUi.openDialog).toMatchObject({ title: 'Discard changes?' });
});
