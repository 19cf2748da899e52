import { seedSampleData } from '../sample-data';
import type { Scenario } from './scenario';

export const DATA_SCENARIOS = {
  fresh: { label: 'Fresh install' },
  empty: {
    label: 'Set up, no trips',
    prepare({ ports, services }) {
      ports.permissions.setState({ location: 'whileUsing' });
      services.settings.updateSettings({ onboardingDone: true });
    },
  },
  sample: {
    label: 'A year of trips',
    prepare({ ports, storage }) {
      ports.permissions.setState({ location: 'whileUsing' });
      seedSampleData(storage, ports.clock.getTimeMs());
    },
  },
} satisfies Record<string, Scenario>;
