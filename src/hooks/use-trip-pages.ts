import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Trip } from '../domain/trip';
import { useStoreValue } from './use-store-value';

const PAGE_SIZE = 40;

/** FlashList's default of 250 ms would report no row during a fling. */
export const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

type GetTripPage = (cursor: Trip | null, limit: number) => Trip[];

/**
 * Reads the page `pageIndex` and its two neighbours by keyset. The other `loadedTrips` are kept, so
 * the list keeps its length: they are out of view, and are read again before they come into view.
 */
function readPages(getPage: GetTripPage, loadedTrips: Trip[], pageIndex: number): Trip[] {
  const startIndex = Math.max(pageIndex - 1, 0) * PAGE_SIZE;
  const limit = (pageIndex + 2) * PAGE_SIZE - startIndex;
  const newerTrips = loadedTrips.slice(0, startIndex);
  const currentTrips = getPage(newerTrips.at(-1) ?? null, limit);
  // Undefined at the end of the list.
  const lastTrip = currentTrips[limit - 1];
  const olderTrips = lastTrip
    ? loadedTrips.filter((trip) => trip.startedAtMs < lastTrip.startedAtMs)
    : [];
  // A trip whose start time was edited can be among the kept and the current ones.
  const currentIds = new Set(currentTrips.map(({ id }) => id));
  const isKept = ({ id }: Trip) => !currentIds.has(id);
  return [...newerTrips.filter(isKept), ...currentTrips, ...olderTrips.filter(isKept)];
}

/**
 * The loaded trips of a list. A commit or a scroll to another page reads at most three pages from
 * the database, however far down the list is.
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
