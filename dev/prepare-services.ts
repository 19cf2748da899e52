import { appLifecycle, createId, systemClock } from '../src/adapters/system';
import { createServices, type Services } from '../src/services/create-services';
import { createStorage } from '../src/storage/create-storage';
import type { DevOptions, DevPlatform } from './dev-platform';
import { createDriveSimulation } from './drive-simulation';
import { createFakePorts } from './fakes/create-fake-ports';
import { SCENARIOS } from './scenarios/scenarios';

/** Runs in real time. A simulated drive also moves it forward with `advanceBy`. */
function createClockStartingAt(startTimeMs: number) {
  let offsetMs = startTimeMs - systemClock.getTimeMs();
  return {
    ...systemClock,
    getTimeMs: () => systemClock.getTimeMs() + offsetMs,
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Applies the scenarios and returns the `getServices` prop of AppRoot and `simulateDrive`. */
export async function prepareServices(platform: DevPlatform, options: DevOptions) {
  const { startTimeMs = systemClock.getTimeMs(), language } = options;
  const scenarios = options.scenarios.map((name) => SCENARIOS[name]);
  const database = platform.openDatabase({ isEmpty: scenarios.length > 0 });
  const ports = { ...createFakePorts(database), language, createId };
  const storage = createStorage(ports.database);
  ports.clock.setTime(startTimeMs);

  // The fake permissions are not stored, so they are derived from the stored settings.
  const { onboardingDone, autoDetect } = storage.records.get('settings');
  if (onboardingDone) {
    ports.permissions.setState({ location: autoDetect ? 'always' : 'whileUsing' });
  }
  for (const { prepare } of scenarios) {
    await prepare?.({ ports, storage, services: createServices(ports) });
  }

  const clock = createClockStartingAt(startTimeMs);

  function startServices(): Services {
    const services = createServices({
      ...ports,
      ...platform.ports,
      clock,
      lifecycle: appLifecycle,
    });
    scenarios.forEach(({ start }) => start?.({ ports, storage, services }));
    return services;
  }

  let startedServices: Services | undefined;
  const getServices = () => (startedServices ??= startServices());
  return {
    getServices,
    simulateDrive: createDriveSimulation(getServices, clock, ports.notifications),
  };
}
