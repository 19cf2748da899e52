import * as Location from 'expo-location';
import { requestPermissionsAsync as requestNotificationPermission } from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import type { Permissions, PermissionState } from '../../services/ports/permissions';

/** A prompt deactivates the app, and Android starts no location service until it is active again. */
function waitUntilActive(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') {
      resolve();
      return;
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function showPrompt(requestPermission: () => Promise<unknown>): Promise<void> {
  await requestPermission();
  await waitUntilActive();
}

function getLocationScope(
  foreground: Location.PermissionResponse,
  background: Location.PermissionResponse,
): PermissionState['location'] {
  if (foreground.granted) {
    return background.granted ? 'always' : 'whileUsing';
  }
  return foreground.canAskAgain ? 'undetermined' : 'denied';
}

async function getState(): Promise<PermissionState> {
  const [foreground, background, areLocationServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    location: getLocationScope(foreground, background),
    // Approximate location also reports `granted`.
    isLocationPrecise:
      foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full',
    areLocationServicesEnabled,
  };
}

export function createPermissions(): Permissions {
  return {
    getState,
    requestWhileUsingLocation: () => showPrompt(Location.requestForegroundPermissionsAsync),
    requestAlwaysLocation: () => showPrompt(Location.requestBackgroundPermissionsAsync),
    requestMotion: () => showPrompt(Location.requestMotionActivityPermissionsAsync),
    requestNotifications: () =>
      showPrompt(() => requestNotificationPermission({ ios: { allowAlert: true } })),
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
