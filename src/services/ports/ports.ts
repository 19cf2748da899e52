import type { Language } from '../../i18n/language';
import type { Database } from '../../storage/database';
import type { FilePicker, ShareSheet } from './files';
import type { LocationTracker } from './location-tracker';
import type { NativeUi } from './native-ui';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { PositionProvider } from './position';
import type { AppConfig, AppLifecycle, Clock, Fetch } from './system';

/** Everything outside the app's own code. An entry point supplies device adapters or fakes. */
export interface Ports {
  openDatabase: () => Database;
  config: AppConfig;
  language: Language;
  clock: Clock;
  /** Returns a UUID. */
  createId: () => string;
  fetch: Fetch;
  lifecycle: AppLifecycle;
  position: PositionProvider;
  locationTracker: LocationTracker;
  permissions: Permissions;
  notifications: Notifications;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  nativeUi: NativeUi;
}
