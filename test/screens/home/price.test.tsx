import { act, screen } from 'expo-router/testing-library';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/durations';
import { renderAppWithCar, seedSnapshot } from '../../support/render-recording';

const ATTRIBUTION = 'Prices: Tankerkönig / MTS-K, CC BY 4.0';

function renderWithSnapshot(ageMs, changePorts = (_ports) => undefined) {
  return renderAppWithCar({
    async prepare(context) {
      await seedSnapshot(context, ageMs);
      changePorts(context.ports);
    },
  });
}

function renderWithBehavior(behavior) {
  return renderAppWithCar({ prepare: ({ ports }) => (ports.priceServer.behavior = behavior) });
}

function renderWithPermissions(state) {
  return renderAppWithCar({ prepare: ({ ports }) => ports.permissions.setState(state) });
}

async function pullToRefresh() {
  const [scrollView] = screen.root.queryAll((element) => element.props.refreshControl);
  await act(() => scrollView.props.refreshControl.props.onRefresh());
}

describe('the price card', () => {
  test('shows the average with its stations, the cost of 100 km and the attribution', async () => {
    await renderAppWithCar();

    expect(await screen.findByLabelText('€1.769 per litre')).toBeOnTheScreen();
    expect(screen.getByText('Average of 23 open stations within 10 km')).toBeOnTheScreen();
    expect(screen.getByText('€12.38')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: ATTRIBUTION })).toBeOnTheScreen();
  });

  test('sets the third decimal apart in German', async () => {
    await renderAppWithCar({ language: 'de' });

    const price = await screen.findByLabelText('1,769\u00a0€ pro Liter');

    const parts = price.queryAll(({ type }) => type === 'Text').map(({ children }) => children[0]);
    expect(parts).toEqual(['1,76', '9', '€', 'pro Liter']);
  });

  test.each([
    [0, 'updated just now'],
    [12 * MINUTE_MS, 'updated 12 min ago'],
    [16 * HOUR_MS, 'updated 16 h ago'],
    [3 * DAY_MS, 'updated 3 days ago'],
  ])('words an age of %i ms as "%s"', async (ageMs, expectedText) => {
    await renderWithSnapshot(ageMs, (ports) => void (ports.priceServer.behavior = 'offline'));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('counts the age up while Home is open', async () => {
    const app = await renderWithSnapshot(0);

    await app.advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('updated 2 min ago')).toBeOnTheScreen();
  });

  test('says that it is loading the first price', async () => {
    await renderWithBehavior('unresponsive');

    expect(screen.getByText('Checking prices near you…')).toBeOnTheScreen();
  });

  test('asks for a price, without attribution, when there is none', async () => {
    await renderWithBehavior('offline');

    expect(await screen.findByText('No price yet – enter one manually')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

describe('refreshing', () => {
  test('leaves a snapshot of 14 minutes alone', async () => {
    const app = await renderWithSnapshot(14 * MINUTE_MS);

    expect(app.ports.priceServer.requestUrls).toHaveLength(0);
  });

  test('does not poll while Home stays open', async () => {
    const app = await renderWithSnapshot(0);

    await app.advanceTime(HOUR_MS);

    expect(app.ports.priceServer.requestUrls).toHaveLength(0);
  });

  test('replaces a stale price when the app becomes active', async () => {
    const app = await renderWithSnapshot(0);
    app.ports.priceServer.averagePrices.e10 = 1.819;
    await app.advanceTime(16 * MINUTE_MS);

    await app.enterForeground();

    expect(screen.getByLabelText('€1.819 per litre')).toBeOnTheScreen();
  });

  test('replaces a stale price when Home is focused again', async () => {
    const app = await renderWithSnapshot(0);
    app.ports.priceServer.averagePrices.e10 = 1.819;
    await app.user.press(screen.getByLabelText('History'));
    await app.advanceTime(16 * MINUTE_MS);

    await app.user.press(screen.getByLabelText('Home'));

    expect(screen.getByLabelText('€1.819 per litre')).toBeOnTheScreen();
  });

  test('requests nothing when the app becomes active on another tab', async () => {
    const app = await renderWithSnapshot(0);
    await app.user.press(screen.getByLabelText('History'));
    await app.advanceTime(16 * MINUTE_MS);

    await app.enterForeground();

    expect(app.ports.priceServer.requestUrls).toHaveLength(0);
  });

  test('replaces a price of 6 minutes on a pull', async () => {
    const app = await renderWithSnapshot(6 * MINUTE_MS);
    app.ports.priceServer.averagePrices.e10 = 1.819;

    await pullToRefresh();

    expect(screen.getByLabelText('€1.819 per litre')).toBeOnTheScreen();
  });

  test('says so when the 5-minute limit holds a pull back', async () => {
    await renderWithSnapshot(4 * MINUTE_MS);

    await pullToRefresh();

    expect(await screen.findByText(/can be checked every 5 minutes/)).toBeOnTheScreen();
  });
});

describe('a failure', () => {
  test.each([
    ['serviceError', 'The price service isn’t answering'],
    ['rateLimited', 'The price service isn’t answering'],
    ['rejectedKey', 'The price service rejected the key'],
    ['noOpenStation', 'No open station within 10 km sells E10'],
    ['offline', 'Offline – showing last price from today, 08:41'],
  ])('%s has its own message and keeps the last price', async (behavior, expectedMessage) => {
    await renderWithSnapshot(HOUR_MS, (ports) => void (ports.priceServer.behavior = behavior));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('€1.769 per litre')).toBeOnTheScreen();
  });

  test('of a missing key leads to the key form', async () => {
    const app = await renderAppWithCar({ prepare: ({ ports }) => (ports.config.apiKey = null) });
    expect(screen.getByText('Live prices need a free key')).toBeOnTheScreen();

    await app.pressButton('Add key');

    expect(app.getPathname()).toBe('/settings/api-key');
  });

  test('of a missing permission ends by granting "while using" from Home', async () => {
    const app = await renderWithPermissions({ location: 'undetermined' });

    await app.pressButton('Allow location');

    expect(app.ports.permissions.shownPrompts).toEqual(['whileUsing']);
    expect(await screen.findByLabelText('€1.769 per litre')).toBeOnTheScreen();
  });

  test('of a denied permission leads to the app settings', async () => {
    const app = await renderWithPermissions({ location: 'denied' });

    await app.pressButton('Allow location');

    expect(app.ports.permissions.openedSettings).toEqual(['app']);
  });

  test('of a denied permission ends on return from the settings', async () => {
    const app = await renderWithPermissions({ location: 'denied' });
    app.ports.permissions.setState({ location: 'whileUsing' });

    await app.enterForeground();

    expect(screen.queryByText('Local prices need your location')).toBeNull();
  });

  test('of a missing position leads to the location switch', async () => {
    const app = await renderWithPermissions({ areLocationServicesEnabled: false });
    expect(await screen.findByText('Couldn’t find your position')).toBeOnTheScreen();

    await app.pressButton('Check location');

    expect(app.ports.permissions.openedSettings).toEqual(['location']);
  });
});

test('shows an error when the attribution link cannot be opened', async () => {
  const app = await renderWithSnapshot(MINUTE_MS);
  jest.spyOn(app.ports.nativeUi, 'openUrl').mockRejectedValue(new Error('no browser installed'));

  await app.user.press(screen.getByRole('link', { name: ATTRIBUTION }));

  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});
