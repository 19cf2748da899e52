import { createContext, use } from 'react';

import type { VehicleForm } from '../../hooks/use-vehicle-form';

export const OnboardingFormContext = createContext<VehicleForm | null>(null);

export function useOnboardingForm(): VehicleForm {
  const form = use(OnboardingFormContext);
  if (form === null) {
    throw new Error('useOnboardingForm requires an OnboardingFormContext provider');
  }
  return form;
}
