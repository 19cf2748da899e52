import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import TrainFront from 'lucide-react-native/icons/train-front';
import Users from 'lucide-react-native/icons/users';

import type { Trip } from '../../domain/trip';
import { getSetRidersPath } from '../../hooks/route-paths';
import type { BarAction } from './action-bar';
import type { ReviewActions } from './use-review-actions';

/** The actions for one card, or for the selected trips. */
export function createTripActions(
  trips: Trip[],
  actions: ReviewActions,
  t: TFunction,
): BarAction[] {
  return [
    { label: t('review.confirm'), icon: Check, onPress: () => actions.confirmTrips(trips) },
    {
      label: t('review.setRiders'),
      icon: Users,
      onPress: () => router.navigate(getSetRidersPath(trips)),
    },
    {
      label: t('review.notMyCar'),
      icon: TrainFront,
      isDestructive: true,
      onPress: () => actions.deleteTrips(trips),
    },
  ];
}
