import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast';
import type { Trip } from '../../domain/trip';
import { useBalanceNotice } from '../../hooks/use-balance-notice';
import { useDeleteTrips } from '../../hooks/use-delete-trips';
import { useFormat } from '../../hooks/use-format';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSetRiders } from '../../hooks/use-set-riders';
import { useTripRow } from '../../hooks/use-trip-row';
import type { MergeProposal } from '../../services/review-service';

export type ReviewActions = ReturnType<typeof useReviewActions>;

export function useReviewActions() {
  const { t } = useTranslation();
  const { review, nativeUi, clock } = useServices();
  const { formatDayAndTime } = useFormat();
  const getBalanceNotice = useBalanceNotice();
  const getTripRowProps = useTripRow();
  const runAction = useRunAction();

  function describeMerge({ previousTrip, mergedTrip }: MergeProposal): string {
    const { subtitle, amount } = getTripRowProps(mergedTrip);
    return t('review.merge.message', {
      previousTrip: formatDayAndTime(previousTrip.startedAtMs, clock.getTimeMs()),
      mergedTrip: `${subtitle} · ${amount}`,
    });
  }

  return {
    deleteTrips: useDeleteTrips(),
    setRiders: useSetRiders(),

    confirmTrips: (trips: Trip[]) =>
      runAction(() => {
        review.confirmTrips(trips.map(({ id }) => id));
        nativeUi.playHaptic('success');
      }),

    async confirmAllTrips(): Promise<void> {
      const actionId = await nativeUi.showDialog({
        title: t('review.confirmAll.title', { count: review.getReviewCount() }),
        message: t('review.confirmAll.message'),
        actions: [{ id: 'confirm', label: t('review.confirmAll.action') }],
        cancelLabel: t('common.cancel'),
      });
      if (actionId === 'confirm') {
        await runAction(review.confirmAllTrips);
      }
    },

    async mergeTrip(trip: Trip, proposal: MergeProposal): Promise<void> {
      const actionId = await nativeUi.showDialog({
        title: t('review.merge.title'),
        message: describeMerge(proposal),
        actions: [{ id: 'merge', label: t('review.merge.confirm') }],
        cancelLabel: t('common.cancel'),
      });
      if (actionId === 'merge') {
        await runAction(() => {
          review.mergeWithPreviousTrip(trip.id);
          showToast(t('review.merge.done'), {
            description: getBalanceNotice([proposal.previousTrip, trip], [proposal.mergedTrip]),
          });
        });
      }
    },
  };
}
