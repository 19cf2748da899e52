import { Stack } from 'expo-router';

import { useVehicleForm } from '../../hooks/use-vehicle-form';
import { OnboardingFormContext } from './onboarding-form-context';

/** Each step is a route, so Android back and the iOS swipe return to the previous step. */
export function OnboardingLayout() {
  return (
    <OnboardingFormContext value={useVehicleForm()}>
      <Stack screenOptions={{ headerShown: false }} />
    </OnboardingFormContext>
  );
}
