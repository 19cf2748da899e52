import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Scenario } from './scenario';

export const SETTINGS_SCENARIOS = {
  detectionOn: { label: 'Detection on', prepare: ({ services }) => services.detection.enable() },
  detectionPaused: {
    label: 'Detection paused for a week',
    async prepare({ ports, services: { detection } }) {
      await detection.enable();
      await detection.pause(addDays(startOfDay(ports.clock.getTimeMs()), 7).getTime());
    },
  },
  personalKey: {
    label: 'Personal price service key',
    prepare: ({ services }) =>
      services.prices.setPersonalApiKey('fa4efa4e-0000-4000-8000-0000000b7c42'),
  },
} satisfies Record<string, Scenario>;
