import { useTranslation } from 'react-i18next';

import { dismissToast, showErrorToast, showToast } from '../components/toast';
import type { Trip } from '../domain/trip';
import { UNDO_WINDOW_MS } from '../services/trip-deletion-service';
import { useBalanceNotice } from './use-balance-notice';
import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

/** Returns a function that deletes trips with an undo toast, and resolves with whether it did. */
export function useDeleteTrips(): (trips: Trip[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { tripDeletion, clock } = useServices();
  const getBalanceNotice = useBalanceNotice();
  const runAction = useRunAction();

  function undoDeletion(deletionId: string) {
    void runAction(() => {
      if (!tripDeletion.undoDeletion(deletionId)) {
        showErrorToast(t('trip.undoExpired'));
      }
    });
  }

  return (trips) =>
    runAction(() => {
      const deletionId = tripDeletion.deleteTrips(trips.map((trip) => trip.id));
      showToast(t('trip.deleted', { count: trips.length }), {
        id: deletionId,
        description: getBalanceNotice(trips, []),
        action: { label: t('common.undo'), onPress: () => undoDeletion(deletionId) },
        durationMs: Infinity,
      });
      // The toast's own timer pauses while it is touched, so it could outlive the undo window.
      clock.startTimer(UNDO_WINDOW_MS, () => dismissToast(deletionId));
    }, t('trip.deleteFailed'));
}
