import { registerRootComponent } from 'expo';

import { createFilePicker } from './src/adapters/file-picker';
import { defineBackgroundTasks } from './src/adapters/location/background-tasks';
import { createLocationTracker } from './src/adapters/location/location-tracker';
import { createPermissions } from './src/adapters/location/permissions';
import { createPositionProvider } from './src/adapters/location/position-provider';
import { createNativeUi } from './src/adapters/native-ui/create-native-ui';
import { DateTimePickerHost } from './src/adapters/native-ui/ios-date-time-picker';
import { createNotifications } from './src/adapters/notifications';
import { createShareSheet } from './src/adapters/share-sheet';
import { openSqliteDatabase } from './src/adapters/sqlite-database';
import {
  appLifecycle,
  createId,
  getDeviceLanguage,
  readAppConfig,
  systemClock,
} from './src/adapters/system';
import { AppRoot } from './src/app-root';
import { createServices, type Services } from './src/services/create-services';
import type { Ports } from './src/services/ports/ports';

const ports: Ports = {
  openDatabase: () => openSqliteDatabase('fuel-split.db'),
  config: readAppConfig(),
  language: getDeviceLanguage(),
  clock: systemClock,
  createId,
  fetch: (url, options) => fetch(url, options),
  lifecycle: appLifecycle,
  position: createPositionProvider(),
  locationTracker: createLocationTracker(),
  permissions: createPermissions(),
  notifications: createNotifications(),
  filePicker: createFilePicker(),
  shareSheet: createShareSheet(appLifecycle),
  nativeUi: createNativeUi(),
};

let services: Services | undefined;

/** The screens and the background tasks share one instance. After a failure, the next call retries. */
function getServices(): Services {
  services ??= createServices(ports);
  return services;
}

// A headless start renders nothing, so the tasks must be defined while this module loads.
defineBackgroundTasks(getServices);

function App() {
  return (
    <>
      <AppRoot getServices={getServices} language={ports.language} />
      <DateTimePickerHost />
    </>
  );
}

registerRootComponent(App);
