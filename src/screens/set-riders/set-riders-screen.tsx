import { useLocalSearchParams } from 'expo-router';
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
import { useRiderForm } from '../../hooks/use-rider-form';
import { useSetRiders } from '../../hooks/use-set-riders';
import { useTripsById } from '../../hooks/use-trips-by-id';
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
  const { values, pickerProps, submit } = useRiderForm({
    initialValues: { ...(sharedSelection ?? DRIVER_ONLY), newRiderName: '' },
    onSave: ({ riderCount, riderIds }) => setRiders(trips, { riderCount, riderIds }),
  });

  return (
    <FormScreen
      title={t('review.setRiders')}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <TripSummary trips={trips} riderCount={values.riderCount} />
      <RiderPicker {...pickerProps} />
      {sharedSelection === null && (
        <Banner icon={Info} tone="neutral" message={t('review.riders.mixed')} />
      )}
      <BalanceChanges trips={trips} selection={values} riders={pickerProps.riders} />
    </FormScreen>
  );
}

export function SetRidersScreen() {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const trips = useTripsById(parseIds(ids));
  return trips.length > 0 ? <SetRidersForm trips={trips} /> : <MissingTripScreen />;
}
