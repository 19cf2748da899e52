import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { FuelTypeOptions } from '../../components/fuel-type-options';
import { Screen } from '../../components/screen';
import { useOnboardingForm } from './onboarding-form-context';
import { StepHeader } from './step-header';
import { StepIntro } from './step-intro';

export function FuelTypeStep() {
  const { t } = useTranslation();
  const { fuelTypeProps } = useOnboardingForm();

  return (
    <Screen
      header={<StepHeader stepNumber={1} />}
      footer={
        <Button
          label={t('onboarding.continue')}
          onPress={() => router.navigate('/onboarding/consumption')}
        />
      }
    >
      <StepIntro
        title={t('onboarding.fuelType.title')}
        message={t('onboarding.fuelType.message')}
      />
      <FuelTypeOptions {...fuelTypeProps} />
      <Button
        label={t('onboarding.fuelType.restore')}
        variant="plain"
        onPress={() => router.navigate('/backup')}
      />
    </Screen>
  );
}
