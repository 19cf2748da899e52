import { router } from 'expo-router';

import { getTripPath } from '../../hooks/route-paths';
import { useServices } from '../../hooks/use-services';
import { TripForm } from './trip-form';

export function AddTripScreen() {
  const { trips } = useServices();
  return (
    <TripForm
      trip={null}
      onSave={trips.createTrip}
      onSaved={(id) => router.replace(getTripPath(id))}
    />
  );
}
