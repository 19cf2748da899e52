import * as Location from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '../../domain/durations';
import type { PositionProvider, PositionResult } from '../../services/ports/position';

const MAX_CACHED_POSITION_AGE_MS = 10 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

/** `getCurrentPositionAsync` has no timeout, and indoors it can wait for a long time. */
function getCurrentLocation(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition(): Promise<PositionResult> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) {
    return { status: 'noPermission' };
  }
  const location =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
    (await getCurrentLocation());
  if (!location) {
    return { status: 'unavailable' };
  }
  const { latitude, longitude } = location.coords;
  return { status: 'available', coordinates: { latitude, longitude } };
}

export function createPositionProvider(): PositionProvider {
  return { getPosition: () => readPosition().catch(() => ({ status: 'unavailable' })) };
}
