import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DevPlatform } from '../dev-platform';
import { browserFilePicker, browserShareSheet } from './browser-files';
import { browserNativeUi } from './browser-native-ui';
import { ModalHost } from './modal-host';
import { installNativeStackStyles } from './native-stack-styles';
import { safeAreaRoutes } from './safe-area-routes';
import { createSqlJsDatabase } from './sql-js-database';
import { installStandInKeyboard } from './stand-in-keyboard';
import { buildOptionsUrl, parseUrlOptions } from './url-options';

const STORAGE_KEY = 'fuel-split-dev-database';

function loadDatabaseFile(): Uint8Array {
  return Uint8Array.from(localStorage.getItem(STORAGE_KEY) ?? '', (byte) => byte.charCodeAt(0));
}

function saveDatabaseFile(connection: SqlJsDatabase): void {
  const bytes = Array.from(connection.export(), (byte) => String.fromCharCode(byte));
  // `export` reopens the connection, which resets its pragmas.
  connection.exec('PRAGMA foreign_keys = ON');
  localStorage.setItem(STORAGE_KEY, bytes.join(''));
}

export async function createPlatform(): Promise<DevPlatform> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const urlParameters = new URLSearchParams(window.location.search);
  installNativeStackStyles();
  if (urlParameters.get('keyboard') === 'shown') {
    installStandInKeyboard();
  }

  return {
    initialOptions: parseUrlOptions(urlParameters),
    openDatabase({ isEmpty }) {
      const connection = new sqlJs.Database(isEmpty ? null : loadDatabaseFile());
      window.onpagehide = () => saveDatabaseFile(connection);
      return createSqlJsDatabase(connection);
    },
    ports: {
      nativeUi: browserNativeUi,
      filePicker: browserFilePicker,
      shareSheet: browserShareSheet,
    },
    ModalHost,
    routes: safeAreaRoutes,
    reload: (options) => window.location.assign(buildOptionsUrl(options)),
  };
}
