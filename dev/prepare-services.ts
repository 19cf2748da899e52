import { appLifecycle, createId, systemClock } from '../src/adapters/system';
import { createServices, type Services } from '../src/services/create-services';
import { createStorage } from '../src/storage/create-storage';
import type { DevOptions, DevPlatform } from './dev-platform';
import { createDriveSimulation } from './drive-simulation';
import { createFakePorts } from './fakes/create-fake-ports';
import { SCENARIOS } from './scenarios/scenarios';

/** A simulated drive moves the clock forward with `advanceBy`, also when it is frozen. */
function createDevClock(frozenTimeMs: number | undefined) {
  let offsetMs = 0;
  return {
    ...systemClock,
    getTimeMs: () => (frozenTimeMs ?? systemClock.getTimeMs()) + offsetMs,
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Applies the scenarios and returns the `getServices` prop of AppRoot and `simulateDrive`. */
export async function prepareServices(platform: DevPlatform, options: DevOptions) {
  const { frozenTimeMs, language } = options;
  const clock = createDevClock(frozenTimeMs);
  const scenarios = options.scenarios.map((name) => SCENARIOS[name]);
  const database = platform.openDatabase({ isEmpty: scenarios.length > 0 });
  const ports = { ...createFakePorts(database), language, createId };
  const storage = createStorage(ports.database);
  ports.clock.setTime(clock.getTimeMs());

  // The fake permissions are not stored, so they are derived from the stored settings.
  const { onboardingDone, autoDetect } = storage.records.get('settings');
  if (onboardingDone) {
    ports.permissions.setState({ location: autoDetect ? 'always' : 'whileUsing' });
  }
  for (const { prepare } of scenarios) {
    await prepare?.({ ports, storage, services: createServices(ports) });
  }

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
