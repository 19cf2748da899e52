import { registerRootComponent } from 'expo';

import { DevApp } from './dev-app';

// sql.js loads only in a browser, and the device adapters load only on a phone.
async function loadPlatform() {
  const { createPlatform } =
    process.env.EXPO_OS === 'web'
      ? await import('./browser/browser-platform')
      : await import('./phone/phone-platform');
  return createPlatform();
}

registerRootComponent(() => <DevApp loadPlatform={loadPlatform} />);
