import { router } from 'expo-router';
import Fuel from 'lucide-react-native/icons/fuel';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { TextButton } from '../../components/text-button';
import { showToast } from '../../components/toast';
import { getGuestCount, getRiderNames } from '../../domain/rider';
import type { Trip } from '../../domain/trip';
import { getSetRidersPath, getTripPath } from '../../hooks/route-paths';
import { useBalanceNotice } from '../../hooks/use-balance-notice';
import { useConfirm } from '../../hooks/use-confirm';
import { useDeleteTrips } from '../../hooks/use-delete-trips';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { CostBreakdown } from './cost-breakdown';
import { TripHeadline } from './trip-headline';
import { buildTripSummary } from './trip-summary';

interface TripDetailProps {
  trip: Trip;
  /** Called after the confirmation and before the deletion. */
  onDeleting: () => void;
}

export function TripDetail({ trip, onDeleting }: TripDetailProps) {
  const { t } = useTranslation();
  const { clock, localization, nativeUi, riders, shareSheet, trips } = useServices();
  const { formatDay } = useFormat();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const deleteTrips = useDeleteTrips();
  const getBalanceNotice = useBalanceNotice();
  const riderNames = getRiderNames(useQuery(riders.getRiders), trip.riderIds);
  const summary = buildTripSummary(trip, localization);

  function describeRiders(): string {
    const guestCount = getGuestCount(trip);
    const guests = guestCount > 0 ? [t('common.guestCount', { count: guestCount })] : [];
    return trip.riderCount === 1
      ? t('common.justYou')
      : [t('common.you'), ...riderNames, ...guests].join(', ');
  }

  function openEditForm() {
    router.push(`${getTripPath(trip.id)}/edit`);
  }

  const repeatTrip = useSingleSubmit(() =>
    runAction(() => {
      const id = trips.repeatTrip(trip.id);
      nativeUi.playHaptic('success');
      router.replace(getTripPath(id));
      showToast(t('trip.detail.repeated'));
    }),
  );

  const confirmDeletion = useSingleSubmit(async () => {
    const isConfirmed = await confirm({
      title: t('trip.detail.deleteTitle'),
      message: getBalanceNotice([trip], []),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    onDeleting();
    const isDeleted = await deleteTrips([trip]);
    if (isDeleted) {
      router.back();
    }
    return isDeleted;
  });

  return (
    <Screen
      title={formatDay(trip.startedAtMs, clock.getTimeMs())}
      headerRight={<TextButton label={t('common.edit')} onPress={openEditForm} />}
      footer={
        summary === null ? (
          <Button label={t('trip.detail.enterPrice')} onPress={openEditForm} />
        ) : (
          <Button
            label={t('trip.detail.share')}
            icon={Share}
            onPress={() => runAction(() => shareSheet.shareText(summary), t('shell.actionFailed'))}
          />
        )
      }
    >
      <TripHeadline trip={trip} />
      {summary === null && <Banner icon={Fuel} message={t('trip.detail.priceNeeded')} />}
      <CostBreakdown trip={trip} />
      <ListCard>
        <ListRow
          icon={Users}
          title={describeRiders()}
          subtitle={trip.needsReview ? t('review.question') : undefined}
          hasChevron
          onPress={() => router.push(getSetRidersPath([trip]))}
        />
        {trip.note !== null && <ListRow icon={StickyNote} title={trip.note} />}
        <ListRow icon={Repeat} title={t('trip.detail.repeat')} tone="accent" onPress={repeatTrip} />
      </ListCard>
      <Button label={t('trip.detail.delete')} variant="destructive" onPress={confirmDeletion} />
    </Screen>
  );
}
