import type { Services } from '../../src/services/create-services';
import type { Storage } from '../../src/storage/create-storage';
import type { FakePorts } from '../fakes/create-fake-ports';

export interface ScenarioContext {
  ports: FakePorts;
  services: Services;
  storage: Storage;
}

export interface Scenario {
  /** Shown in the dev panel. */
  label: string;
  /**
   * Writes data and configures the fakes. The app then starts with new services, as after a
   * restart. `ports.clock` is a FakeClock at the start time, which the app does not use.
   */
  prepare?: (context: ScenarioContext) => unknown;
  /** Runs with the app's own services, before the first render. */
  start?: (context: ScenarioContext) => void;
}
