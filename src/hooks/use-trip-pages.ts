import { useState } from 'react';
import type { Trip } from '../domain/trip';
import { useQuery } from './use-query';

export const TRIP_PAGE_SIZE = 50;

type GetTripPage = (cursor: Trip | null, limit: number) => Trip[];

/**
 * Keyset paging: `loadNextPage` reads only the rows after the last loaded one. After a commit, as
 * many rows as before are read again, so the list keeps its length and its scroll position.
 */
export function useTripPages(getPage: GetTripPage) {
  const firstPage = useQuery(getPage, null, TRIP_PAGE_SIZE);
  const [loaded, setLoaded] = useState({ firstPage, trips: firstPage, limit: TRIP_PAGE_SIZE });

  function extendTrips(trips: Trip[], limit: number): Trip[] {
    return [...trips, ...getPage(trips.at(-1) ?? null, limit - trips.length)];
  }

  if (loaded.firstPage !== firstPage) {
    setLoaded({ firstPage, trips: extendTrips(firstPage, loaded.limit), limit: loaded.limit });
  }

  function loadNextPage(): void {
    if (loaded.trips.length === loaded.limit) {
      const limit = loaded.limit + TRIP_PAGE_SIZE;
      setLoaded({ firstPage, trips: extendTrips(loaded.trips, limit), limit });
    }
  }

  return { trips: loaded.trips, loadNextPage };
}
