import { router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { MissingTripScreen } from '../../components/missing-trip-screen';
import { RiderPicker } from '../../components/rider-picker';
import { isSameSelection, type RiderSelection } from '../../domain/rider';
import type { Trip } from '../../domain/trip';
import { useQuery } from '../../hooks/use-query';
import { useRiderPicker } from '../../hooks/use-rider-picker';
import { useServices } from '../../hooks/use-services';
import { useSetRiders } from '../../hooks/use-set-riders';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { BalanceChanges } from './balance-changes';
import { TripSummary } from './trip-summary';

const DRIVER_ONLY: RiderSelection = { riderCount: 1, riderIds: [] };

const idsSchema = v.pipe(v.string(), v.parseJson(), v.array(v.string()));

function parseIds(idsJson: string): string[] {
  const result = v.safeParse(idsSchema, idsJson);
  return result.success ? result.output : [];
}

/** Null if the trips differ in their riders. */
function getSharedSelection([firstTrip, ...otherTrips]: Trip[]): RiderSelection | null {
  if (firstTrip === undefined || otherTrips.some((trip) => !isSameSelection(trip, firstTrip))) {
    return null;
  }
  return { riderCount: firstTrip.riderCount, riderIds: firstTrip.riderIds };
}

function SetRidersForm({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const setRiders = useSetRiders();
  const [sharedSelection] = useState(() => getSharedSelection(trips));
  const initialSelection = sharedSelection ?? DRIVER_ONLY;
  const [selection, setSelection] = useState(initialSelection);
  const pickerProps = useRiderPicker(selection, setSelection);
  const allowLeaving = useUnsavedChangesGuard(!isSameSelection(selection, initialSelection));

  const saveRiders = useSingleSubmit(async () => {
    const isSaved = await setRiders(trips, selection);
    if (isSaved) {
      allowLeaving();
      router.back();
    }
    return isSaved;
  });

  return (
    <FormScreen
      title={t('review.setRiders')}
      footer={<Button label={t('common.save')} onPress={saveRiders} />}
    >
      <TripSummary trips={trips} riderCount={selection.riderCount} />
      <RiderPicker {...pickerProps} />
      {sharedSelection === null && (
        <Banner icon={Info} tone="neutral" message={t('review.riders.mixed')} />
      )}
      <BalanceChanges trips={trips} selection={selection} riders={pickerProps.riders} />
    </FormScreen>
  );
}

/** The route parameter `ids` is a JSON array, because an imported id may contain any separator. */
export function SetRidersScreen() {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const { trips: tripService } = useServices();
  const trips = useQuery(
    (idsJson) => parseIds(idsJson).flatMap((id) => tripService.getTrip(id) ?? []),
    ids,
  );
  return trips.length > 0 ? (
    <SetRidersForm trips={trips} />
  ) : (
    <MissingTripScreen onOpenHistory={() => router.dismissTo('/history')} />
  );
}
