import type { Ports } from '../../src/services/ports/ports';
import type { Database } from '../../src/storage/database';
import { FakeClock } from './fake-clock';
import { FakeFilePicker, FakeShareSheet } from './fake-files';
import { FakeLifecycle } from './fake-lifecycle';
import { FakeLocationTracker } from './fake-location-tracker';
import { FakeNativeUi } from './fake-native-ui';
import { FakeNotifications } from './fake-notifications';
import { FakePermissions } from './fake-permissions';
import { FakePositionProvider } from './fake-position-provider';
import { FakePriceServer } from './fake-price-server';
import { FaultyDatabase } from './faulty-database';

export type FakePorts = ReturnType<typeof createFakePorts>;

export const FAKE_API_KEY = 'fa4efa4e-0000-4000-8000-000000000001';

/**
 * Ports for `createServices`, plus `database` and `priceServer` to control them. Passing the
 * same ports to `createServices` again simulates a restart of the app.
 */
export function createFakePorts(connection: Database) {
  const database = new FaultyDatabase(connection);
  const priceServer = new FakePriceServer();
  const permissions = new FakePermissions();
  const settings: Pick<Ports, 'config' | 'language'> = {
    config: { apiKey: FAKE_API_KEY, appVersion: '1.0.0' },
    language: 'en',
  };
  let idCount = 0;

  return {
    ...settings,
    database,
    priceServer,
    openDatabase: (): Database => database,
    clock: new FakeClock(),
    createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
    fetch: priceServer.fetch,
    lifecycle: new FakeLifecycle(),
    position: new FakePositionProvider(permissions),
    locationTracker: new FakeLocationTracker(),
    permissions,
    notifications: new FakeNotifications(),
    filePicker: new FakeFilePicker(),
    shareSheet: new FakeShareSheet(),
    nativeUi: new FakeNativeUi(),
  };
}
