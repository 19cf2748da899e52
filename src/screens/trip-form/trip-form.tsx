import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { Columns } from '../../components/columns';
import { FormScreen } from '../../components/form-screen';
import { RiderPicker } from '../../components/rider-picker';
import { SegmentedControl } from '../../components/segmented-control';
import { Text } from '../../components/text';
import { TextField, type TextFieldHandle } from '../../components/text-field';
import type { Trip, TripInput } from '../../domain/trip';
import { FUEL_TYPES, type FuelType } from '../../domain/vehicle';
import { useBalanceNotice } from '../../hooks/use-balance-notice';
import { useRiderPicker } from '../../hooks/use-rider-picker';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSingleSubmit } from '../../hooks/use-single-submit';
import { useUnsavedChangesGuard } from '../../hooks/use-unsaved-changes-guard';
import { CostPreview } from './cost-preview';
import { NumberField } from './number-field';
import { PriceHint } from './price-hint';
import { StartTimeField } from './start-time-field';
import { useTripForm } from './use-trip-form';

interface TripFormProps {
  /** Null when the form adds a trip. */
  trip: Trip | null;
  /** Stores the trip and returns its id. */
  onSave: (input: TripInput) => string;
  onSaved: (tripId: string) => void;
}

export function TripForm({ trip, onSave, onSaved }: TripFormProps) {
  const { t } = useTranslation();
  const { nativeUi } = useServices();
  const runAction = useRunAction();
  const getBalanceNotice = useBalanceNotice();
  const distanceRef = useRef<TextFieldHandle>(null);
  const consumptionRef = useRef<TextFieldHandle>(null);
  const priceRef = useRef<TextFieldHandle>(null);

  const form = useTripForm(trip);
  const { values, dirty, setFieldValue, setValues, submitForm } = form.formik;
  const allowLeaving = useUnsavedChangesGuard(dirty);
  const riderPicker = useRiderPicker(values, (selection) => setValues({ ...values, ...selection }));
  const balanceNotice = trip && form.input && getBalanceNotice([trip], [form.input]);

  function selectFuelType(fuelType: FuelType) {
    // A price field that the user emptied takes the new fuel type's price again.
    void setValues({ ...values, fuelType, price: values.price || null });
  }

  const saveTrip = useSingleSubmit(async () => {
    const { input, errors } = form;
    if (input === null) {
      const invalidFieldRef =
        (errors.distance && distanceRef) ?? (errors.consumption && consumptionRef) ?? priceRef;
      invalidFieldRef.current?.focus();
      await submitForm();
      return false;
    }
    return runAction(() => {
      const tripId = onSave(input);
      nativeUi.playHaptic('success');
      allowLeaving();
      onSaved(tripId);
    });
  });

  return (
    <FormScreen
      title={t(trip ? 'trip.form.editTitle' : 'trip.form.addTitle')}
      footer={
        <>
          {balanceNotice && (
            <Text variant="caption" tone="accent" aria-live="polite" numberOfLines={3}>
              {balanceNotice}
            </Text>
          )}
          <CostPreview input={form.input} />
          <Button label={t('trip.form.save')} onPress={saveTrip} />
        </>
      }
    >
      <Columns isLastColumnFitted>
        <NumberField ref={distanceRef} form={form} field="distance" unit="km" autoFocus={!trip} />
        <StartTimeField
          timeMs={values.startedAtMs}
          onChange={(timeMs) => setFieldValue('startedAtMs', timeMs)}
        />
      </Columns>
      <RiderPicker {...riderPicker} />
      <SegmentedControl
        label={t('trip.form.fuelType')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`common.fuelType.${value}`) }))}
        value={values.fuelType}
        onChange={selectFuelType}
      />
      <Columns>
        <NumberField
          ref={consumptionRef}
          form={form}
          field="consumption"
          unit={t('common.consumptionUnit')}
        />
        <NumberField
          ref={priceRef}
          form={form}
          field="price"
          unit="€"
          autoFocus={trip?.pricePerLitre === null}
        />
      </Columns>
      <PriceHint form={form} />
      <TextField
        label={t('trip.form.note')}
        placeholder={t('trip.form.optional')}
        value={values.note}
        multiline
        onChangeText={(text) => setFieldValue('note', text)}
      />
    </FormScreen>
  );
}
