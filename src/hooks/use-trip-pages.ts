import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Trip } from '../domain/trip';
import { useStoreValue } from './use-store-value';

const PAGE_SIZE = 40;

/** FlashList's default of 250 ms would report no row during a fling. */
export const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

type GetTripPage = (cursor: Trip | null, limit: number) => Trip[];

/**
 * Reads the page `pageIndex` and its two neighbours by keyset. The trips before them are kept from
 * `loadedTrips`: they are out of view, and are read again when the list scrolls back to them.
 */
function readPages(getPage: GetTripPage, loadedTrips: Trip[], pageIndex: number): Trip[] {
  const startIndex = Math.max(pageIndex - 1, 0) * PAGE_SIZE;
  const endIndex = (pageIndex + 2) * PAGE_SIZE;
  const keptTrips = loadedTrips.slice(0, startIndex);
  const currentTrips = getPage(keptTrips.at(-1) ?? null, endIndex - startIndex);
  // A trip whose start time was edited can be in both parts.
  const currentIds = new Set(currentTrips.map(({ id }) => id));
  return [...keptTrips.filter(({ id }) => !currentIds.has(id)), ...currentTrips];
}

/**
 * The trips of a list, up to a page beyond the viewport. A commit or a scroll to another page reads
 * at most three pages, however far down the list is.
 */
export function useTripPages(getPage: GetTripPage) {
  const revision = useStoreValue('dataRevision');
  const isFocused = useIsFocused();
  const [pageIndex, setPageIndex] = useState(0);
  const [loaded, setLoaded] = useState(() => ({
    revision,
    pageIndex,
    trips: readPages(getPage, [], pageIndex),
  }));

  if (isFocused && (loaded.revision !== revision || loaded.pageIndex !== pageIndex)) {
    setLoaded({ revision, pageIndex, trips: readPages(getPage, loaded.trips, pageIndex) });
  }

  return {
    trips: loaded.trips,
    /** The list reports the index of its first visible trip. */
    setVisibleIndex: (tripIndex: number) => setPageIndex(Math.floor(tripIndex / PAGE_SIZE)),
  };
}
