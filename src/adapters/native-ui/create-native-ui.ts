import { setStringAsync } from 'expo-clipboard';
import { Keyboard, Linking, Platform } from 'react-native';

import type { NativeUi } from '../../services/ports/native-ui';
import { pickAndroidDateTime } from './android-date-time-picker';
import { showDialog } from './dialog';
import { playHaptic } from './haptics';
import { pickIosDateTime } from './ios-date-time-picker';

/** On iOS, `pickDateTime` needs a mounted `DateTimePickerHost`. */
export function createNativeUi(): NativeUi {
  return {
    showDialog,
    playHaptic,
    pickDateTime(request) {
      Keyboard.dismiss();
      return Platform.OS === 'ios' ? pickIosDateTime(request) : pickAndroidDateTime(request);
    },
    async copyText(text) {
      await setStringAsync(text);
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
