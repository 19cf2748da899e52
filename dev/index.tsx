import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { DevApp } from './dev-app';

// Expected on a fresh install: onboarding must not have the tabs below it.
LogBox.ignoreLogs(['Expo Router skipped the anchor']);

// sql.js loads only in a browser, and the device adapters load only on a phone.
async function loadPlatform() {
  const { createPlatform } =
    process.env.EXPO_OS === 'web'
      ? await import('./browser/browser-platform')
      : await import('./phone/phone-platform');
  return createPlatform();
}

registerRootComponent(() => <DevApp loadPlatform={loadPlatform} />);
