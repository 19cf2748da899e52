import { CONSUMPTION_L100_RANGE, isInRange } from '../domain/limits';
import type { Settings } from '../domain/settings';
import type { VehicleInput } from '../domain/vehicle';
import type { Storage } from '../storage/create-storage';
import type { Clock } from './ports/system';

export function createSettingsService({ records, commit }: Storage, clock: Clock) {
  /** Applies to new trips only: each trip stores its own fuel type and consumption. */
  function saveVehicle({ fuelType, consumptionPreset, consumptionL100 }: VehicleInput): void {
    if (!isInRange(consumptionL100, CONSUMPTION_L100_RANGE)) {
      throw new RangeError(`consumptionL100 must be 2..30, received ${consumptionL100}`);
    }
    const updatedAtMs = clock.getTimeMs();
    commit(() =>
      records.set('vehicle', { fuelType, consumptionPreset, consumptionL100, updatedAtMs }),
    );
  }

  /** `autoDetect` belongs to the detection service, which checks the permissions first. */
  function updateSettings(changes: Partial<Omit<Settings, 'autoDetect'>>): void {
    commit(() => records.set('settings', { ...records.get('settings'), ...changes }));
  }

  return {
    saveVehicle,
    updateSettings,

    completeOnboarding(vehicle: VehicleInput): void {
      commit(() => {
        saveVehicle(vehicle);
        updateSettings({ onboardingDone: true });
      });
    },
  };
}
