import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MissingTripScreen } from '../../components/missing-trip-screen';
import type { Trip } from '../../domain/trip';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { TripDetail } from './trip-detail';

export function TripDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedTrip = useQuery(useServices().trips.getTrip, id);
  // Stays on screen during the closing transition that follows its deletion.
  const [deletedTrip, setDeletedTrip] = useState<Trip | null>(null);
  const trip = storedTrip ?? deletedTrip;

  if (trip === null) {
    return <MissingTripScreen />;
  }
  return <TripDetail trip={trip} onDeleting={() => setDeletedTrip(trip)} />;
}
