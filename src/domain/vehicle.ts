export const FUEL_TYPES = ['e5', 'e10', 'diesel', 'superplus'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const CONSUMPTION_PRESETS = ['economy', 'normal', 'high', 'custom'] as const;
export type ConsumptionPreset = (typeof CONSUMPTION_PRESETS)[number];

export const PRESET_CONSUMPTION_L100 = { economy: 5, normal: 7, high: 9.5 } as const;

export interface VehicleInput {
  fuelType: FuelType;
  consumptionPreset: ConsumptionPreset;
  consumptionL100: number;
}

export interface Vehicle extends VehicleInput {
  updatedAtMs: number;
}

/** Preselected in onboarding. */
export const DEFAULT_VEHICLE: Vehicle = {
  fuelType: 'e10',
  consumptionPreset: 'normal',
  consumptionL100: PRESET_CONSUMPTION_L100.normal,
  updatedAtMs: 0,
};
