import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissToast, showErrorToast, showToast } from '../components/toast';
import type { Trip } from '../domain/trip';
import { UNDO_WINDOW_MS } from '../services/trip-deletion-service';
import { useBalanceNotice } from './use-balance-notice';
import { useFormat } from './use-format';
import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

interface Deletion {
  id: string;
  trips: Trip[];
}

/** Returns a function that deletes trips with an undo toast, and resolves with whether it did. */
export function useDeleteTrips(): (trips: Trip[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { tripDeletion, clock } = useServices();
  const getBalanceNotice = useBalanceNotice();
  const runAction = useRunAction();
  /** Null once the toast of the latest deletion has closed. */
  const latestDeletionRef = useRef<Deletion | null>(null);

  function closeToast(deletion: Deletion) {
    dismissToast(deletion.id);
    if (latestDeletionRef.current === deletion) {
      latestDeletionRef.current = null;
    }
  }

  function undoDeletion(deletion: Deletion) {
    closeToast(deletion);
    void runAction(() => {
      if (!tripDeletion.undoDeletion(deletion.id)) {
        showErrorToast(t('trip.undoExpired'));
      }
    });
  }

  function showUndoToast(deletion: Deletion, description: string | undefined) {
    showToast(t('trip.deleted', { count: deletion.trips.length }), {
      id: deletion.id,
      description,
      action: { label: t('common.undo'), onPress: () => undoDeletion(deletion) },
      durationMs: Infinity,
    });
  }

  /** In a stack of toasts, an older one names its trip in place of the longer balance notice. */
  function shortenToast(deletion: Deletion) {
    const [trip] = deletion.trips;
    if (trip && deletion.trips.length === 1) {
      showUndoToast(deletion, formatDayAndTime(trip.startedAtMs, clock.getTimeMs()));
    }
  }

  return (trips) =>
    runAction(() => {
      const deletion = { id: tripDeletion.deleteTrips(trips.map((trip) => trip.id)), trips };
      if (latestDeletionRef.current) {
        shortenToast(latestDeletionRef.current);
      }
      latestDeletionRef.current = deletion;
      showUndoToast(deletion, getBalanceNotice(trips, []));
      // The toast's own timer pauses while it is touched, so it could outlive the undo window.
      clock.startTimer(UNDO_WINDOW_MS, () => closeToast(deletion));
    }, t('trip.deleteFailed'));
}
