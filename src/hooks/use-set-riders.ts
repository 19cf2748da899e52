import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/toast';
import type { RiderSelection } from '../domain/rider';
import type { Trip } from '../domain/trip';
import { useBalanceNotice } from './use-balance-notice';
import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

const TOAST_ID = 'riders-saved';
const TOAST_DURATION_MS = 8000;

export function openSetRidersScreen(trips: Trip[]): void {
  router.navigate({
    pathname: '/set-riders',
    params: { ids: JSON.stringify(trips.map(({ id }) => id)) },
  });
}

/**
 * Returns a function that saves the riders of `trips` and resolves with whether it did. Its toast
 * names whose balance changed, and offers a commute rule where one would have saved the work.
 */
export function useSetRiders(): (trips: Trip[], selection: RiderSelection) => Promise<boolean> {
  const { t } = useTranslation();
  const { trips: tripService, commuteRules, nativeUi } = useServices();
  const getBalanceNotice = useBalanceNotice();
  const runAction = useRunAction();

  function getRuleAction(tripId: string | undefined) {
    if (tripId === undefined || commuteRules.getRuleDraft(tripId) === null) {
      return undefined;
    }
    return {
      label: t('review.riders.createRule'),
      onPress: () => router.navigate({ pathname: '/rules/new', params: { tripId } }),
    };
  }

  return (trips, selection) =>
    runAction(() => {
      const tripIds = trips.map(({ id }) => id);
      tripService.setRiders(tripIds, selection);
      nativeUi.playHaptic('success');
      showToast(t('review.riders.saved'), {
        id: TOAST_ID,
        description: getBalanceNotice(
          trips,
          trips.map((trip) => ({ ...trip, ...selection })),
        ),
        action: getRuleAction(tripIds[0]),
        durationMs: TOAST_DURATION_MS,
      });
    });
}
