import { DAY_MS, MINUTE_MS } from '../../../src/domain/durations';
import { createServices } from '../../../src/services/create-services';
import { createTestServices } from '../../support/create-test-services';

const PERSONAL_API_KEY = 'abcdef01-2345-6789-abcd-ef0123456789';

async function createServicesWithSnapshot(ageMs = 0) {
  const { services, ports } = createTestServices();
  await services.prices.refreshPrices();
  ports.clock.advanceBy(ageMs);
  return { services, ports, prices: services.prices };
}

describe('current price', () => {
  test('one request serves E5, E10 and diesel', async () => {
    const { prices } = await createServicesWithSnapshot();

    expect(
      ['e5', 'e10', 'diesel'].map((fuelType) => prices.getCurrentPrice(fuelType).pricePerLitre),
    ).toEqual([1.829, 1.769, 1.689]);
  });

  test.each([
    [15 * MINUTE_MS, 'live'],
    [15 * MINUTE_MS + 1, 'cached'],
  ])('a snapshot of age %d ms is %s', async (ageMs, expectedSource) => {
    const { prices } = await createServicesWithSnapshot(ageMs);

    expect(prices.getCurrentPrice('e10').priceSource).toBe(expectedSource);
  });

  test('Super Plus has no price until one is entered', async () => {
    const { prices } = await createServicesWithSnapshot();

    expect(prices.getCurrentPrice('superplus')).toBeNull();
  });

  test('a manual price survives a restart with its date', () => {
    const { services, ports } = createTestServices();

    services.prices.setManualPrice('superplus', 1.999);

    expect(createServices(ports).prices.getCurrentPrice('superplus')).toEqual({
      pricePerLitre: 1.999,
      enteredAtMs: ports.clock.getTimeMs(),
      priceSource: 'manual',
    });
  });

  test('a manual price overrides an earlier snapshot', async () => {
    const { prices } = await createServicesWithSnapshot();

    prices.setManualPrice('e10', 1.7);

    expect(prices.getCurrentPrice('e10').pricePerLitre).toBe(1.7);
  });

  test('a snapshot overrides an earlier manual price', async () => {
    const { prices } = createTestServices().services;
    prices.setManualPrice('e10', 1.7);

    await prices.refreshPrices();

    expect(prices.getCurrentPrice('e10').pricePerLitre).toBe(1.769);
  });
});

describe('failures', () => {
  test.each([
    ['offline', 'offline'],
    ['rateLimited', 'serviceError'],
    ['serviceError', 'serviceError'],
    ['rejectedKey', 'rejectedKey'],
    ['noOpenStation', 'noOpenStation'],
  ])('a server that is %s gives %s and keeps the snapshot', async (behavior, expectedFailure) => {
    const { prices, ports } = await createServicesWithSnapshot(5 * MINUTE_MS);
    ports.priceServer.behavior = behavior;

    await prices.refreshPrices();

    expect(prices.getPriceStatus('e10')).toMatchObject({
      failure: expectedFailure,
      currentPrice: { pricePerLitre: 1.769, priceSource: 'cached' },
    });
  });

  test.each([
    [{ location: 'denied' }, 'noPermission'],
    [{ areLocationServicesEnabled: false }, 'noPosition'],
  ])('the permission state %j gives %s', async (state, expectedFailure) => {
    const { services, ports } = createTestServices();
    ports.permissions.setState(state);

    await services.prices.refreshPrices();

    expect(services.prices.getPriceStatus('e10').failure).toBe(expectedFailure);
  });

  test('a rejected key is tried again after the interval', async () => {
    const { services, ports } = createTestServices();
    ports.priceServer.behavior = 'rejectedKey';
    await services.prices.refreshPrices();
    ports.priceServer.behavior = 'available';
    ports.clock.advanceBy(5 * MINUTE_MS);

    expect(await services.prices.refreshStalePrices()).toBe('updated');
  });
});

describe('API key', () => {
  test.each([null, '00000000-0000-0000-0000-000000000002'])(
    'makes no request with the build key %s',
    async (apiKey) => {
      const { services, ports } = createTestServices({ config: { apiKey, appVersion: '1.0.0' } });

      await services.prices.refreshPrices();

      expect(ports.priceServer.requestUrls).toEqual([]);
      expect(services.prices.getPriceStatus('e10').failure).toBe('missingKey');
    },
  );

  test('a new key clears the failure of the previous one', async () => {
    const { services, ports } = createTestServices();
    ports.priceServer.behavior = 'rejectedKey';
    await services.prices.refreshPrices();

    services.prices.setPersonalApiKey(PERSONAL_API_KEY);

    expect(services.prices.getPriceStatus('e10').failure).toBeNull();
  });

  test('prefers the personal key to the build key', async () => {
    const { services, ports } = createTestServices();
    services.prices.setPersonalApiKey(PERSONAL_API_KEY);

    await services.prices.refreshPrices();

    expect(ports.priceServer.requestUrls[0]).toContain(`apikey=${PERSONAL_API_KEY}`);
  });
});

describe('request limit', () => {
  test.each([
    [5 * MINUTE_MS - 1, 'rateLimited'],
    [5 * MINUTE_MS, 'updated'],
  ])('a refresh after %d ms is %s', async (ageMs, expectedOutcome) => {
    const { prices } = await createServicesWithSnapshot(ageMs);

    expect(await prices.refreshPrices()).toBe(expectedOutcome);
  });

  test('counts a failed request', async () => {
    const { services, ports } = createTestServices();
    ports.priceServer.behavior = 'offline';
    await services.prices.refreshPrices();

    expect(await services.prices.refreshPrices()).toBe('rateLimited');
  });

  test('does not count an attempt without a position', async () => {
    const { services, ports } = createTestServices();
    ports.permissions.setState({ location: 'undetermined' });
    await services.prices.refreshPrices();
    ports.permissions.setState({ location: 'whileUsing' });

    expect(await services.prices.refreshPrices()).toBe('updated');
  });

  test('concurrent callers share one request', async () => {
    const { services, ports } = createTestServices();

    await Promise.all([services.prices.refreshPrices(), services.prices.refreshPrices()]);

    expect(ports.priceServer.requestUrls).toHaveLength(1);
  });

  test('survives a restart', async () => {
    const { ports } = await createServicesWithSnapshot();

    expect(await createServices(ports).prices.refreshPrices()).toBe('rateLimited');
  });

  test('counts a request that a process kill interrupts', async () => {
    const { services, ports } = createTestServices();
    ports.priceServer.behavior = 'unresponsive';
    void services.prices.refreshPrices(ports.position.coordinates);
    ports.priceServer.behavior = 'available';

    expect(await createServices(ports).prices.refreshPrices()).toBe('rateLimited');
  });

  test('does not block after the clock was set back by a day', async () => {
    const { prices, ports } = await createServicesWithSnapshot();
    ports.clock.setTime(ports.clock.getTimeMs() - DAY_MS);

    expect(await prices.refreshStalePrices()).toBe('updated');
  });
});

describe('refreshStalePrices', () => {
  test.each([
    [15 * MINUTE_MS, 'notNeeded'],
    [16 * MINUTE_MS, 'updated'],
  ])('with a snapshot of age %d ms is %s', async (ageMs, expectedOutcome) => {
    const { prices } = await createServicesWithSnapshot(ageMs);

    expect(await prices.refreshStalePrices()).toBe(expectedOutcome);
  });

  test('replaces a snapshot of another radius', async () => {
    const { services, prices } = await createServicesWithSnapshot(5 * MINUTE_MS);
    services.settings.updateSettings({ radiusKm: 25 });

    await prices.refreshStalePrices();

    expect(prices.getCurrentPrice('e10').radiusKm).toBe(25);
  });

  test('sends no position for a Super Plus vehicle', async () => {
    const { services, ports } = createTestServices();
    services.settings.saveVehicle({ ...services.store.get('vehicle'), fuelType: 'superplus' });

    await services.prices.refreshStalePrices();

    expect(ports.priceServer.requestUrls).toEqual([]);
  });
});
