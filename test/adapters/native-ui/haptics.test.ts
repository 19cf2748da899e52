import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '../../../src/adapters/native-ui/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

afterEach(() => jest.restoreAllMocks());

test('plays a light impact on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  playHaptic('impact');

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test("plays the system's touch feedback on Android", () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  playHaptic('selection');

  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
});
