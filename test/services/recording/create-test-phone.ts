import { createFakePorts } from '../../../dev/fakes/create-fake-ports';
import { DriveSimulator } from '../../../dev/fakes/drive-simulator';
import { FakeLifecycle } from '../../../dev/fakes/fake-lifecycle';
import { openNodeDatabase } from '../../../dev/node-database';
import { createServices } from '../../../src/services/create-services';
import { createStorage } from '../../../src/storage/create-storage';

export function flushPromises() {
  return new Promise(setImmediate);
}

/**
 * The real services on fake ports, with "while using" granted. Timers never fire, as on Android
 * in the background, unless `hasTimers` is set.
 */
export function createTestPhone({ hasTimers = false, databasePath, language = 'en' } = {}) {
  const ports = { ...createFakePorts(openNodeDatabase(databasePath)), language };
  ports.permissions.setState({ location: 'whileUsing' });
  const clock = hasTimers
    ? ports.clock
    : { getTimeMs: () => ports.clock.getTimeMs(), startTimer: () => () => {} };

  const phone = {
    ports,
    storage: createStorage(ports.database),
    car: new DriveSimulator({ handleEvents: (events) => phone.deliver(events) }, ports.clock),
    deliver: (events) => phone.services.recording.handleEvents(events),
    getValue: (key) => phone.services.store.get(key),
    getTrips: () => phone.storage.trips.getNewestTrips(100),

    /** Replaces the process. Only the database and the system's state remain. */
    restart() {
      ports.lifecycle = new FakeLifecycle();
      phone.services = createServices({ ...ports, clock });
    },

    async enterForeground() {
      ports.locationTracker.isAppInForeground = true;
      ports.lifecycle.enterForeground();
      await flushPromises();
    },
  };
  phone.restart();
  return phone;
}

export async function createDetectingPhone(options) {
  const phone = createTestPhone(options);
  await phone.services.detection.enable();
  return phone;
}

export async function createRecordingPhone(options) {
  const phone = createTestPhone(options);
  await phone.services.recording.startTrip();
  await flushPromises();
  return phone;
}

export function addRider({ storage }, name) {
  storage.riders.saveRider({ id: name.toLowerCase(), name, isArchived: false });
}
