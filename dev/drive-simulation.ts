import { router } from 'expo-router';

import { showErrorToast, showToast } from '../src/components/toast';
import type { Services } from '../src/services/create-services';
import { DriveSimulator } from './fakes/drive-simulator';
import type { FakeClock } from './fakes/fake-clock';
import type { FakeNotifications } from './fakes/fake-notifications';

export const SIMULATED_DISTANCE_KM = 10;
export const SPEED_FACTOR = 40;

export type SimulatedSource = 'auto' | 'live';

/** Returns a function that drives in the running app. Calls during a drive are ignored. */
export function createDriveSimulation(
  getServices: () => Services,
  clock: Pick<FakeClock, 'getTimeMs' | 'advanceBy'>,
  notifications: FakeNotifications,
): (source: SimulatedSource) => Promise<void> {
  const car = new DriveSimulator(
    { handleEvents: (events) => getServices().recording.handleEvents(events) },
    clock,
    { speedFactor: SPEED_FACTOR },
  );
  let isDriving = false;

  async function driveLiveTrip() {
    const outcome = await getServices().recording.startTrip();
    if (outcome.status === 'blocked') {
      return showErrorToast(`The trip cannot start: ${outcome.problem}`);
    }
    router.navigate('/active-trip');
    await car.drive(SIMULATED_DISTANCE_KM);
  }

  /** A toast stands in for the system's notification. */
  async function driveDetectedTrip() {
    const { state } = await getServices().detection.enable();
    if (state !== 'on') {
      return showErrorToast(`Detection must be on, but is ${state}`);
    }
    const previousCount = notifications.shown.length;
    await car.driveAndPark(SIMULATED_DISTANCE_KM);
    for (const notification of notifications.shown.slice(previousCount)) {
      const action = { label: 'Open', onPress: () => notifications.open(notification) };
      showToast(notification.title, { action });
    }
  }

  return async function simulateDrive(source) {
    if (isDriving) {
      return;
    }
    isDriving = true;
    try {
      await (source === 'live' ? driveLiveTrip() : driveDetectedTrip());
    } finally {
      isDriving = false;
    }
  };
}
