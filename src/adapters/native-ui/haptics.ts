import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { NativeUi } from '../../services/ports/native-ui';

type HapticKind = Parameters<NativeUi['playHaptic']>[0];

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

// These constants exist on every supported Android version and follow the touch feedback setting.
const ANDROID_HAPTICS: Record<HapticKind, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Context_Click,
};

export function playHaptic(kind: HapticKind): void {
  const playback =
    Platform.OS === 'ios'
      ? IOS_HAPTICS[kind]()
      : Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
  // A device without a haptic engine is not an error for the caller.
  playback.catch(() => {});
}
