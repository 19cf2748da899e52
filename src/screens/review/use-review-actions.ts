import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast';
import type { RiderSelection } from '../../domain/rider';
import type { Trip } from '../../domain/trip';
import { useBalanceNotice } from '../../hooks/use-balance-notice';
import { useConfirm } from '../../hooks/use-confirm';
import { useDeleteTrips } from '../../hooks/use-delete-trips';
import { useFormat } from '../../hooks/use-format';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSetRiders } from '../../hooks/use-set-riders';
import { useTripRow } from '../../hooks/use-trip-row';
import type { MergeProposal } from '../../services/review-service';

export type ReviewActions = ReturnType<typeof useReviewActions>;

/** Each action takes trips off the list. `onRemoving` is called directly before its write. */
export function useReviewActions(onRemoving: () => void) {
  const { t } = useTranslation();
  const { review, nativeUi, clock } = useServices();
  const { formatDayAndTime } = useFormat();
  const getBalanceNotice = useBalanceNotice();
  const getTripRowProps = useTripRow();
  const confirm = useConfirm();
  const deleteTrips = useDeleteTrips();
  const setRiders = useSetRiders();
  const runAction = useRunAction();

  function saveReview(write: () => void) {
    onRemoving();
    return runAction(() => {
      write();
      nativeUi.playHaptic('success');
    });
  }

  function describeMerge({ previousTrip, mergedTrip }: MergeProposal): string {
    const { subtitle, amount } = getTripRowProps(mergedTrip);
    return t('review.merge.message', {
      previousTrip: formatDayAndTime(previousTrip.startedAtMs, clock.getTimeMs()),
      mergedTrip: `${subtitle} · ${amount}`,
    });
  }

  return {
    deleteTrips(trips: Trip[]) {
      onRemoving();
      return deleteTrips(trips);
    },

    setRiders: (trip: Trip, selection: RiderSelection) =>
      saveReview(() => setRiders([trip], selection)),

    confirmTrips: (trips: Trip[]) =>
      saveReview(() => review.confirmTrips(trips.map(({ id }) => id))),

    async confirmAllTrips(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('review.confirmAll.title', { count: review.getReviewCount() }),
        message: t('review.confirmAll.message'),
        confirmLabel: t('review.confirmAll.action'),
      });
      if (isConfirmed) {
        await saveReview(review.confirmAllTrips);
      }
    },

    async mergeTrip(trip: Trip, proposal: MergeProposal): Promise<void> {
      const isConfirmed = await confirm({
        title: t('review.merge.title'),
        message: describeMerge(proposal),
        confirmLabel: t('review.merge.confirm'),
      });
      if (isConfirmed) {
        await saveReview(() => {
          review.mergeWithPreviousTrip(trip.id);
          showToast(t('review.merge.done'), {
            description: getBalanceNotice([proposal.previousTrip, trip], [proposal.mergedTrip]),
          });
        });
      }
    },
  };
}
