import { deleteDatabaseSync } from 'expo-sqlite';

import { createFilePicker } from '../../src/adapters/file-picker';
import { createNativeUi } from '../../src/adapters/native-ui/create-native-ui';
import { DateTimePickerHost } from '../../src/adapters/native-ui/ios-date-time-picker';
import { createShareSheet } from '../../src/adapters/share-sheet';
import { openSqliteDatabase } from '../../src/adapters/sqlite-database';
import { appLifecycle, getDeviceLanguage } from '../../src/adapters/system';
import type { DevPlatform } from '../dev-platform';

const DATABASE_FILE_NAME = 'fuel-split-dev.db';

export async function createPlatform(): Promise<DevPlatform> {
  let database = openSqliteDatabase(DATABASE_FILE_NAME);

  return {
    initialOptions: { scenarios: [], language: getDeviceLanguage() },
    openDatabase({ isEmpty }) {
      if (isEmpty) {
        database.close();
        deleteDatabaseSync(DATABASE_FILE_NAME);
        database = openSqliteDatabase(DATABASE_FILE_NAME);
      }
      return database;
    },
    ports: {
      nativeUi: createNativeUi(),
      filePicker: createFilePicker(),
      shareSheet: createShareSheet(appLifecycle),
    },
    ModalHost: DateTimePickerHost,
  };
}
