import type { LiveFigures } from '../domain/recording-status';
import type { Trip } from '../domain/trip';
import { useStoreValue } from './use-store-value';

/**
 * Re-renders the caller with each location batch, so only the smallest components call it. A screen
 * in the background can outlast its trip, and then gets the figures stored in `trip`.
 */
export function useLiveFigures({ startedAtMs, distanceKm }: Trip): LiveFigures {
  return useStoreValue('liveFigures') ?? { startedAtMs, distanceKm, lastAccurateFixAtMs: null };
}
