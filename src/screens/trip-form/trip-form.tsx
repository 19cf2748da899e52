import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { Columns } from '../../components/columns';
import { FormScreen } from '../../components/form-screen';
import { RiderPicker } from '../../components/rider-picker';
import { SegmentedControl } from '../../components/segmented-control';
import { TextField, type TextFieldHandle } from '../../components/text-field';
import { FUEL_TYPES, type FuelType } from '../../domain/vehicle';
import { CostPreview } from './cost-preview';
import { NumberField } from './number-field';
import { PriceHint } from './price-hint';
import { StartTimeField } from './start-time-field';
import { useTripForm, type TripFormOptions } from './use-trip-form';

export function TripForm<Result>(props: TripFormOptions<Result>) {
  const { trip } = props;
  const { t } = useTranslation();
  const distanceRef = useRef<TextFieldHandle>(null);
  const consumptionRef = useRef<TextFieldHandle>(null);
  const priceRef = useRef<TextFieldHandle>(null);

  const form = useTripForm(props, (errors) => {
    const invalidFieldRef =
      (errors.distance && distanceRef) ?? (errors.consumption && consumptionRef) ?? priceRef;
    invalidFieldRef.current?.focus();
  });
  const { values, changeValues } = form;

  function selectFuelType(fuelType: FuelType) {
    // A price field that the user emptied takes the new fuel type's price again.
    changeValues({ fuelType, price: values.price || null });
  }

  return (
    <FormScreen
      title={t(trip ? 'trip.form.editTitle' : 'trip.form.addTitle')}
      footer={<Button label={t('trip.form.save')} onPress={form.submit} />}
      summary={<CostPreview input={form.input} trip={trip} />}
    >
      <Columns isLastColumnFitted>
        <NumberField ref={distanceRef} form={form} field="distance" unit="km" autoFocus={!trip} />
        <StartTimeField
          timeMs={values.startedAtMs}
          onChange={(startedAtMs) => changeValues({ startedAtMs })}
        />
      </Columns>
      <RiderPicker {...form.pickerProps} />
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
        {...form.getFieldProps('note')}
        label={t('trip.form.note')}
        placeholder={t('trip.form.optional')}
        multiline
      />
    </FormScreen>
  );
}
