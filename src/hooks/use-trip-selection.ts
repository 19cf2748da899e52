import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Trip } from '../domain/trip';
import { useEffectWhileFocused } from './use-effect-while-focused';
import { useServices } from './use-services';
import { useTripsById } from './use-trips-by-id';

export type TripSelection = ReturnType<typeof useTripSelection>;

/**
 * The selection mode of a list of trips. A trip leaves the selection when it is changed or
 * removed, and the mode ends when that applies to all of them. So a completed action ends the
 * mode, and a cancelled or failed one keeps it.
 */
export function useTripSelection() {
  const { nativeUi } = useServices();
  /** The `updatedAtMs` of each trip when it was selected, by id. Null outside the mode. */
  const [versions, setVersions] = useState<Map<string, number> | null>(null);
  const isActive = versions !== null;
  const isSelected = (trip: Trip) => versions?.get(trip.id) === trip.updatedAtMs;
  const selectedTrips = useTripsById([...(versions?.keys() ?? [])]).filter(isSelected);

  if (isActive && versions.size > 0 && selectedTrips.length === 0) {
    setVersions(null);
  }

  useEffectWhileFocused(
    useCallback(() => {
      if (!isActive) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setVersions(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  return {
    isActive,
    selectedTrips,
    isSelected,
    start: () => setVersions(new Map()),
    end: () => setVersions(null),

    /** Starts the mode if necessary. */
    toggleTrip(trip: Trip): void {
      const nextTrips = isSelected(trip)
        ? selectedTrips.filter(({ id }) => id !== trip.id)
        : [...selectedTrips, trip];
      setVersions(new Map(nextTrips.map(({ id, updatedAtMs }) => [id, updatedAtMs])));
      nativeUi.playHaptic('selection');
    },
  };
}
