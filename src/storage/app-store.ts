import { createStore, type Value } from 'tinybase/store';
import type {
  DetectionStatus,
  LiveFigures,
  LocationAccess,
  RecordingProblem,
} from '../domain/recording-status';
import type { Settings } from '../domain/settings';
import type { Vehicle } from '../domain/vehicle';

/** The values that screens subscribe to. Each is JSON-serialisable. */
export interface AppState {
  vehicle: Vehicle;
  settings: Settings;
  /** Increments with each commit, upon which the visible screen repeats its SQL queries. */
  dataRevision: number;
  isRefreshingPrice: boolean;
  /** Null without an active trip. The only value that a location batch changes. */
  liveFigures: LiveFigures | null;
  /** Why the active trip is not recording properly. */
  activeTripProblem: RecordingProblem | null;
  detectionStatus: DetectionStatus;
  /** Null until the first permission check has finished. */
  locationAccess: LocationAccess | null;
}

/** A typed view of a TinyBase store, which notifies listeners only when a value differs. */
export function createAppStore(initialState: AppState) {
  const tinybaseStore = createStore();
  Object.entries(initialState).forEach(([key, value]) => tinybaseStore.setValue(key, value));

  return {
    tinybaseStore,

    get<Key extends keyof AppState>(key: Key): AppState[Key] {
      return tinybaseStore.getValue(key) as AppState[Key];
    },

    set<Key extends keyof AppState>(key: Key, value: AppState[Key]): void {
      tinybaseStore.setValue(key, value as Value);
    },
  };
}
