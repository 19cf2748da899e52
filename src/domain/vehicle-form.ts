import { parseNumberInput, type NumberError } from './number-input';
import {
  PRESET_CONSUMPTION_L100,
  type ConsumptionPreset,
  type FuelType,
  type VehicleInput,
} from './vehicle';

export interface VehicleFormValues {
  fuelType: FuelType;
  consumptionPreset: ConsumptionPreset;
  /** Ignored unless `consumptionPreset` is 'custom'. */
  customConsumption: string;
}

export type VehicleFormResult =
  { vehicle: VehicleInput; error: null } | { vehicle: null; error: NumberError };

export function parseVehicleForm(values: VehicleFormValues): VehicleFormResult {
  const { fuelType, consumptionPreset, customConsumption } = values;
  const { value: consumptionL100, error } =
    consumptionPreset === 'custom'
      ? parseNumberInput('consumption', customConsumption)
      : { value: PRESET_CONSUMPTION_L100[consumptionPreset], error: null };

  return error === null
    ? { vehicle: { fuelType, consumptionPreset, consumptionL100 }, error }
    : { vehicle: null, error };
}
