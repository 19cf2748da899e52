import { DATA_SCENARIOS } from './data-scenarios';
import { FAILURE_SCENARIOS } from './failure-scenarios';
import { HISTORY_SCENARIOS } from './history-scenarios';
import { PERMISSION_SCENARIOS } from './permission-scenarios';
import { PRICE_SCENARIOS } from './price-scenarios';
import { RECORDING_SCENARIOS } from './recording-scenarios';
import { RIDER_SCENARIOS } from './rider-scenarios';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settings-scenarios';
import { TRIP_SCENARIOS } from './trip-scenarios';

/** The dev panel lists the groups, and applies the chosen scenarios, in this order. */
export const SCENARIO_GROUPS = {
  Data: DATA_SCENARIOS,
  Trips: TRIP_SCENARIOS,
  Riders: RIDER_SCENARIOS,
  History: HISTORY_SCENARIOS,
  Settings: SETTINGS_SCENARIOS,
  Prices: PRICE_SCENARIOS,
  Recording: RECORDING_SCENARIOS,
  Location: PERMISSION_SCENARIOS,
  Failures: FAILURE_SCENARIOS,
};

type KeysOfUnion<Union> = Union extends unknown ? keyof Union : never;
export type ScenarioName = KeysOfUnion<(typeof SCENARIO_GROUPS)[keyof typeof SCENARIO_GROUPS]>;

export const SCENARIOS: Record<ScenarioName, Scenario> = Object.assign(
  {},
  ...Object.values(SCENARIO_GROUPS),
);

export function parseScenarioName(name: string): ScenarioName {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${name}`,
    );
  }
  return name as ScenarioName;
}
