import { useQuery } from './use-query';
import { useServices } from './use-services';

/** Omits an id whose trip does not exist. */
export function useTripsById(ids: string[]) {
  const { trips } = useServices();
  return useQuery((...tripIds) => tripIds.flatMap((id) => trips.getTrip(id) ?? []), ...ids);
}
