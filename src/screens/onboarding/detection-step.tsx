import { Redirect } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { useIsShortWindow } from '../../components/theme';
import type { VehicleInput } from '../../domain/vehicle';
import { useDetectionFix } from '../../hooks/use-detection-fix';
import { useStoreValue } from '../../hooks/use-store-value';
import { DetectionAlternatives, DetectionFacts } from './detection-facts';
import { DetectionIllustration } from './detection-illustration';
import { useOnboardingForm } from './onboarding-form-context';
import { StepHeader } from './step-header';
import { StepIntro } from './step-intro';
import { useFinishOnboarding } from './use-finish-onboarding';

function DetectionChoice({ vehicle }: { vehicle: VehicleInput }) {
  const { t } = useTranslation();
  const { state } = useStoreValue('detectionStatus');
  const fix = useDetectionFix();
  const isShortWindow = useIsShortWindow();
  const { isBusy, finish, finishWithoutDetection, acceptDetection, declineDetection } =
    useFinishOnboarding(vehicle);
  const header = <StepHeader stepNumber={3} />;

  // The driver has granted the missing permission in the system settings.
  if (state !== 'off' && !isBusy) {
    return (
      <Screen
        key="enabled"
        header={header}
        footer={<Button label={t('onboarding.enabled.finish')} onPress={finish} />}
      >
        <StepIntro
          title={t('onboarding.enabled.title')}
          message={t('onboarding.enabled.message')}
        />
        <DetectionIllustration />
      </Screen>
    );
  }

  if (fix !== null) {
    return (
      <Screen
        key="blocked"
        header={header}
        footer={<Button label={t('onboarding.blocked.finish')} onPress={finishWithoutDetection} />}
      >
        <StepIntro title={fix.title} message={t('onboarding.blocked.message')} />
        <Banner icon={MapPinOff} message={fix.message} action={fix.action} />
        <DetectionAlternatives />
      </Screen>
    );
  }

  return (
    <Screen
      key="offer"
      header={header}
      footer={
        <>
          <Button
            label={t('onboarding.detection.enable')}
            isBusy={isBusy}
            onPress={acceptDetection}
          />
          <Button
            label={t('onboarding.detection.decline')}
            variant="plain"
            isDisabled={isBusy}
            onPress={declineDetection}
          />
        </>
      }
    >
      <StepIntro title={t('onboarding.detection.title')} message={t('detection.disclosure')} />
      {!isShortWindow && <DetectionIllustration />}
      <DetectionFacts />
    </Screen>
  );
}

export function DetectionStep() {
  const { vehicle } = useOnboardingForm();
  return vehicle === null ? (
    <Redirect href="/onboarding/consumption" />
  ) : (
    <DetectionChoice vehicle={vehicle} />
  );
}
