import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/use-confirm';
import { useAlwaysOptionName } from '../../hooks/use-detection-fix';
import { useEffectWhileFocused } from '../../hooks/use-effect-while-focused';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useStoreValue } from '../../hooks/use-store-value';

const SUGGESTED_PAUSE_DAYS = 7;
const MAXIMUM_PAUSE_DAYS = 365;

export function useDetectionControls() {
  const { t } = useTranslation();
  const { detection, clock, nativeUi } = useServices();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const alwaysOption = useAlwaysOptionName();
  const locationAccess = useStoreValue('locationAccess');
  const [isSwitching, setIsSwitching] = useState(false);

  // A pause can expire, and another screen can prompt, without a foreground event.
  useEffectWhileFocused(
    useCallback(() => void runAction(detection.refreshStatus), [detection, runAction]),
  );

  /** Resolves with true at once when no location prompt can follow. */
  async function requestConsent(): Promise<boolean> {
    if (locationAccess === 'always' || locationAccess === 'permissionDenied') {
      return true;
    }
    const privacyNote = t('settings.detection.consent.privacy', { alwaysOption });
    return confirm({
      title: t('settings.detection.consent.title'),
      message: `${t('detection.disclosure')}\n\n${privacyNote}`,
      confirmLabel: t('settings.detection.consent.confirm'),
    });
  }

  async function enableWithConsent(): Promise<void> {
    if (await requestConsent()) {
      await detection.enable();
    }
  }

  async function pauseUntilPickedDay(): Promise<void> {
    const getDayStartMs = (dayOffset: number) =>
      addDays(startOfDay(clock.getTimeMs()), dayOffset).getTime();
    const pickedTimeMs = await nativeUi.pickDateTime({
      mode: 'date',
      title: t('settings.detection.pausePicker.title'),
      initialTimeMs: getDayStartMs(SUGGESTED_PAUSE_DAYS),
      minimumTimeMs: getDayStartMs(1),
      maximumTimeMs: getDayStartMs(MAXIMUM_PAUSE_DAYS),
      confirmLabel: t('settings.detection.pausePicker.confirm'),
      cancelLabel: t('common.cancel'),
    });
    if (pickedTimeMs !== null) {
      await detection.pause(startOfDay(pickedTimeMs).getTime());
    }
  }

  return {
    isSwitching,

    async setEnabled(isEnabled: boolean): Promise<void> {
      setIsSwitching(true);
      await runAction(isEnabled ? enableWithConsent : detection.disable);
      setIsSwitching(false);
    },

    pause: () => runAction(pauseUntilPickedDay),
    resume: () => runAction(detection.resume),
    changeLocationAccess: () => runAction(detection.changeLocationAccess, t('shell.actionFailed')),
  };
}
