import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { HOUR_MS } from '../domain/durations';
import type { ShareSheet } from '../services/ports/files';
import type { AppLifecycle } from '../services/ports/system';

// On Android, shareAsync can resolve before the receiving app has read the file.
const EXPORT_RETENTION_MS = HOUR_MS;

/** Holds one subdirectory per export, named by its creation time in milliseconds. */
function getExportsDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExpiredExports(): void {
  try {
    const exportsDirectory = getExportsDirectory();
    const entries = exportsDirectory.exists ? exportsDirectory.list() : [];
    entries
      .filter((entry) => Math.abs(Date.now() - Number(entry.name)) >= EXPORT_RETENTION_MS)
      .forEach((entry) => entry.delete());
  } catch (error) {
    // A failed cleanup must not stop the app from starting. The next foreground event retries.
    console.warn('Deleting expired export files failed', error);
  }
}

export function createShareSheet(appLifecycle: AppLifecycle): ShareSheet {
  deleteExpiredExports();
  appLifecycle.subscribeToForeground(deleteExpiredExports);

  return {
    async shareText(text) {
      await Share.share({ message: text });
    },

    async shareFile({ fileName, mimeType, content }) {
      const directory = new Directory(getExportsDirectory(), String(Date.now()));
      directory.create({ intermediates: true, idempotent: true });
      try {
        const file = new File(directory, fileName);
        await file.write(content);
        await shareAsync(file.uri, { mimeType });
      } catch (error) {
        directory.delete();
        throw error;
      }
      // On iOS, shareAsync resolves after the chosen activity has finished.
      if (Platform.OS === 'ios') {
        directory.delete();
      }
    },
  };
}
