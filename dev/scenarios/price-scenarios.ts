import { HOUR_MS } from '../../src/domain/durations';
import type { PriceServerBehavior } from '../fakes/fake-price-server';
import type { Scenario } from './scenario';

function createServerScenario(label: string, behavior: PriceServerBehavior): Scenario {
  return {
    label,
    prepare({ ports }) {
      ports.priceServer.behavior = behavior;
    },
  };
}

export const PRICE_SCENARIOS = {
  superPlus: {
    label: 'Super Plus',
    prepare: ({ services }) =>
      services.settings.saveVehicle({ ...services.store.get('vehicle'), fuelType: 'superplus' }),
  },
  livePrice: { label: 'Current price', prepare: ({ services }) => services.prices.refreshPrices() },
  cachedPrice: {
    label: 'Price from 16 hours ago',
    async prepare({ ports: { clock }, services }) {
      const nowMs = clock.getTimeMs();
      clock.setTime(nowMs - 16 * HOUR_MS);
      await services.prices.refreshPrices();
      clock.setTime(nowMs);
    },
  },
  manualPrice: {
    label: 'Manual price',
    prepare: ({ services }) =>
      services.prices.setManualPrice(services.store.get('vehicle').fuelType, 1.989),
  },
  offline: createServerScenario('Offline', 'offline'),
  unresponsive: createServerScenario('Timeout', 'unresponsive'),
  rateLimited: createServerScenario('Rate limit', 'rateLimited'),
  serviceError: createServerScenario('Service error', 'serviceError'),
  rejectedKey: createServerScenario('Rejected key', 'rejectedKey'),
  noOpenStation: createServerScenario('No open station', 'noOpenStation'),
  noKey: {
    label: 'No key',
    prepare({ ports }) {
      ports.config.apiKey = null;
    },
  },
} satisfies Record<string, Scenario>;
