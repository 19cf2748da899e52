import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/button';
import { ConsumptionOptions } from '../../components/consumption-options';
import { FormScreen } from '../../components/form-screen';
import { useOnboardingForm } from './onboarding-form-context';
import { StepHeader } from './step-header';
import { StepIntro } from './step-intro';

export function ConsumptionStep() {
  const { t } = useTranslation();
  const { consumptionProps, submitForm } = useOnboardingForm();

  async function openNextStep(): Promise<void> {
    if ((await submitForm()) !== null) {
      Keyboard.dismiss();
      router.navigate('/onboarding/detection');
    }
  }

  return (
    <FormScreen
      header={<StepHeader stepNumber={2} />}
      footer={<Button label={t('onboarding.continue')} onPress={openNextStep} />}
    >
      <StepIntro
        title={t('onboarding.consumption.title')}
        message={t('onboarding.consumption.message')}
      />
      <ConsumptionOptions {...consumptionProps} />
    </FormScreen>
  );
}
