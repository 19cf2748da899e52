import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { SectionHeader } from '../../components/section-header';
import { TripRow } from '../../components/trip-row';
import { getTripPath } from '../../hooks/route-paths';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { useTripRow } from '../../hooks/use-trip-row';

export function RecentTrips() {
  const { t } = useTranslation();
  const { trips, recording } = useServices();
  const recentTrips = useQuery(trips.getRecentTrips);
  const activeTrip = useQuery(recording.getActiveTrip);
  const getTripRowProps = useTripRow();

  if (recentTrips.length === 0) {
    return (
      <EmptyState
        title={t('home.noTrips.title')}
        message={t(activeTrip ? 'home.noTrips.whileRecording' : 'home.noTrips.message')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('home.recentTrips')}
        action={{ label: t('home.seeAll'), onPress: () => router.navigate('/history') }}
      />
      <ListCard>
        {recentTrips.map((trip) => (
          <TripRow
            key={trip.id}
            {...getTripRowProps(trip)}
            onPress={() => router.push(getTripPath(trip.id))}
          />
        ))}
      </ListCard>
    </>
  );
}
