import type { Scenario } from './scenario';

export const SETTINGS_SCENARIOS = {
  personalKey: {
    label: 'Personal price service key',
    prepare: ({ services }) =>
      services.prices.setPersonalApiKey('fa4efa4e-0000-4000-8000-0000000b7c42'),
  },
} satisfies Record<string, Scenario>;
