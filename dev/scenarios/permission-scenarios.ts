import type { PermissionState } from '../../src/services/ports/permissions';
import type { Scenario } from './scenario';

function createStateScenario(label: string, state: Partial<PermissionState>): Scenario {
  return { label, prepare: ({ ports }) => ports.permissions.setState(state) };
}

export const PERMISSION_SCENARIOS = {
  locationUndetermined: createStateScenario('Not asked yet', { location: 'undetermined' }),
  locationDenied: createStateScenario('Denied', { location: 'denied' }),
  locationWhileUsing: createStateScenario('While using', { location: 'whileUsing' }),
  locationAlways: createStateScenario('Always', { location: 'always' }),
  locationApproximate: createStateScenario('Approximate', { isLocationPrecise: false }),
  locationServicesOff: createStateScenario('Services off', { areLocationServicesEnabled: false }),
  denyLocationPrompt: {
    label: 'User denies location',
    prepare: ({ ports }) => ports.permissions.setAnswers({ whileUsing: 'deny' }),
  },
  denyAlwaysPrompt: {
    label: 'User denies "always"',
    prepare: ({ ports }) => ports.permissions.setAnswers({ always: 'deny' }),
  },
} satisfies Record<string, Scenario>;
