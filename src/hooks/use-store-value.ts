import { useValue } from 'tinybase/ui-react';
import type { AppState } from '../storage/app-store';
import { useServices } from './use-services';

/** Re-renders the caller only when this value changes. */
export function useStoreValue<Key extends keyof AppState>(key: Key): AppState[Key] {
  // TinyBase's hook returns a stored null as undefined.
  return (useValue(key, useServices().store.tinybaseStore) ?? null) as AppState[Key];
}
