import { useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConsumptionOptionsProps } from '../components/consumption-options';
import type { FuelTypeOptionsProps } from '../components/fuel-type-options';
import type { TextFieldHandle } from '../components/text-field';
import type { VehicleInput } from '../domain/vehicle';
import { parseVehicleForm, type VehicleFormValues } from '../domain/vehicle-form';
import { useFormat } from './use-format';
import { useServices } from './use-services';
import { useStoreValue } from './use-store-value';

/** Enough that saving an untouched field does not round the stored value. */
const MAXIMUM_DECIMAL_COUNT = 6;

export type VehicleForm = ReturnType<typeof useVehicleForm>;

/** Edits a copy of the stored vehicle. The caller saves the result of `submitForm`. */
export function useVehicleForm() {
  const { t } = useTranslation();
  const { nativeUi } = useServices();
  const { formatDecimal } = useFormat();
  const { fuelType, consumptionPreset, consumptionL100 } = useStoreValue('vehicle');
  const customFieldRef = useRef<TextFieldHandle>(null);

  const formik = useFormik<VehicleFormValues>({
    initialValues: {
      fuelType,
      consumptionPreset,
      customConsumption:
        consumptionPreset === 'custom'
          ? formatDecimal(consumptionL100, 1, MAXIMUM_DECIMAL_COUNT)
          : '',
    },
    onSubmit: async () => undefined,
  });
  const { values, touched, setFieldValue, setFieldTouched } = formik;
  const { vehicle, error } = parseVehicleForm(values);

  const fuelTypeProps: FuelTypeOptionsProps = {
    value: values.fuelType,
    onChange(value) {
      nativeUi.playHaptic('selection');
      void setFieldValue('fuelType', value);
    },
  };

  const consumptionProps: ConsumptionOptionsProps = {
    preset: values.consumptionPreset,
    onPresetChange(preset) {
      nativeUi.playHaptic('selection');
      void setFieldValue('consumptionPreset', preset);
      void setFieldTouched('customConsumption', false);
    },
    formatDecimal,
    customField: {
      ref: customFieldRef,
      value: values.customConsumption,
      error: error !== null && touched.customConsumption ? t(error) : undefined,
      onChangeText: (text) => void setFieldValue('customConsumption', text),
      onBlur: () => void setFieldTouched('customConsumption'),
    },
  };

  /** Resolves with the vehicle, or reveals the error and resolves with null. */
  async function submitForm(): Promise<VehicleInput | null> {
    await formik.submitForm();
    if (vehicle === null) {
      customFieldRef.current?.focus();
    }
    return vehicle;
  }

  return {
    /** Null while the custom consumption is invalid. */
    vehicle,
    isDirty: formik.dirty,
    submitForm,
    fuelTypeProps,
    consumptionProps,
  };
}
