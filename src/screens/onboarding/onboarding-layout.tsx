import { router, Stack } from 'expo-router';
import { Keyboard } from 'react-native';

import { useVehicleForm } from '../../hooks/use-vehicle-form';
import { OnboardingFormContext } from './onboarding-form-context';

/** Each step is a route, so Android back and the iOS swipe return to the previous step. */
export function OnboardingLayout() {
  const form = useVehicleForm(() => {
    Keyboard.dismiss();
    router.navigate('/onboarding/detection');
  });

  return (
    <OnboardingFormContext value={form}>
      <Stack screenOptions={{ headerShown: false }} />
    </OnboardingFormContext>
  );
}
