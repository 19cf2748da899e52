import { useLocalSearchParams } from 'expo-router';

import { MissingTripScreen } from '../../components/missing-trip-screen';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { TripForm } from './trip-form';

export function EditTripScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { trips } = useServices();
  const trip = useQuery(trips.getTrip, id);

  if (trip === null) {
    return <MissingTripScreen />;
  }
  return <TripForm trip={trip} onSave={(input) => trips.updateTrip(id, input)} />;
}
