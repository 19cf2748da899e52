import { router } from 'expo-router';

import type { Trip } from '../domain/trip';
import { getTripPath } from './route-paths';
import { useTripRow } from './use-trip-row';
import type { TripSelection } from './use-trip-selection';

/** Returns a function that gives all props of a TripRow that opens its trip, or selects it. */
export function useSelectableTripRow(selection: TripSelection) {
  const getTripRowProps = useTripRow();

  return function getSelectableRowProps(trip: Trip) {
    const toggleTrip = () => selection.toggleTrip(trip);
    const openTrip = () => router.navigate(getTripPath(trip.id));
    return {
      ...getTripRowProps(trip),
      isSelected: selection.isActive ? selection.isSelected(trip) : undefined,
      onPress: selection.isActive ? toggleTrip : openTrip,
      onLongPress: toggleTrip,
    };
  };
}
