import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '../services/ports/files';

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      // No MIME type filter: Android providers report JSON files under several types.
      const { result: file } = await File.pickFileAsync();
      if (file === null) {
        return null;
      }
      return {
        sizeBytes: file.size,
        readText: () => file.text(),
        release() {
          // iOS returns a temporary copy. Android returns the user's original, with write access.
          if (Platform.OS === 'ios' && file.exists) {
            file.delete();
          }
        },
      };
    },
  };
}
