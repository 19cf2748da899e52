import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast';
import type { VehicleInput } from '../../domain/vehicle';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';

const DECLINED_TOAST_DURATION_MS = 7000;

/** The root layout replaces onboarding with Home once `completeOnboarding` has succeeded. */
export function useFinishOnboarding(vehicle: VehicleInput) {
  const { t } = useTranslation();
  const { detection, settings, nativeUi } = useServices();
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);

  function finish(): void {
    settings.completeOnboarding(vehicle);
    nativeUi.playHaptic('success');
  }

  async function runExclusively(action: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    await runAction(action);
    setIsBusy(false);
  }

  async function finishWithoutDetection(): Promise<void> {
    // Withdraws a blocked attempt, which a later permission change would otherwise complete.
    await detection.disable();
    finish();
  }

  return {
    isBusy,
    finish: () => runAction(finish),
    finishWithoutDetection: () => runExclusively(finishWithoutDetection),

    /** Stays on the step when a permission is refused. */
    acceptDetection: () =>
      runExclusively(async () => {
        if ((await detection.enable()).state !== 'off') {
          finish();
        }
      }),

    declineDetection: () =>
      runExclusively(async () => {
        await finishWithoutDetection();
        showToast(t('onboarding.declined'), { durationMs: DECLINED_TOAST_DURATION_MS });
      }),
  };
}
