import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toast';
import type { RiderSelection } from '../domain/rider';
import type { Trip } from '../domain/trip';
import { getNewRulePath } from './route-paths';
import { useBalanceNotice } from './use-balance-notice';
import { useServices } from './use-services';

const TOAST_ID = 'riders-saved';
const TOAST_DURATION_MS = 8000;

/**
 * Returns a function that saves the riders of `trips` and throws on failure. Its toast names whose
 * balance changed, and offers a commute rule where one would have saved the work.
 */
export function useSetRiders(): (trips: Trip[], selection: RiderSelection) => void {
  const { t } = useTranslation();
  const { trips: tripService, commuteRules } = useServices();
  const getBalanceNotice = useBalanceNotice();

  function getRuleAction(tripId: string | undefined) {
    if (tripId === undefined || commuteRules.getRuleDraft(tripId) === null) {
      return undefined;
    }
    return {
      label: t('review.riders.createRule'),
      onPress: () => router.navigate(getNewRulePath(tripId)),
    };
  }

  return (trips, selection) => {
    const tripIds = trips.map(({ id }) => id);
    tripService.setRiders(tripIds, selection);
    showToast(t('review.riders.saved'), {
      id: TOAST_ID,
      description: getBalanceNotice(
        trips,
        trips.map((trip) => ({ ...trip, ...selection })),
      ),
      action: getRuleAction(tripIds[0]),
      durationMs: TOAST_DURATION_MS,
    });
  };
}
