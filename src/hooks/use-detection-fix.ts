import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FIX_ACTIONS } from '../domain/recording-status';
import { useRunAction } from './use-run-action';
import { useServices } from './use-services';
import { useStoreValue } from './use-store-value';

/** Can be spread into a Banner. */
interface DetectionFix {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** The name that the system's permission dialog gives to background location access. */
export function useAlwaysOptionName(): string {
  const { t } = useTranslation();
  return t(`detection.alwaysOption.${Platform.OS === 'android' ? 'android' : 'ios'}`);
}

/**
 * Explains why detection needs attention, or why it stayed off after an attempt to enable it.
 * Returns null when the status names no problem.
 */
export function useDetectionFix(): DetectionFix | null {
  const { t } = useTranslation();
  const { detection } = useServices();
  const runAction = useRunAction();
  const alwaysOption = useAlwaysOptionName();
  const status = useStoreValue('detectionStatus');

  if (status.state === 'on' || status.state === 'paused' || status.problem === null) {
    return null;
  }
  const { problem } = status;
  return {
    title: t(status.state === 'off' ? 'detection.staysOff' : 'detection.needsAttention'),
    message: t(`detection.problem.${problem}`, { alwaysOption }),
    action: {
      label: t(`activeTrip.fix.${FIX_ACTIONS[problem]}`),
      onPress: () => void runAction(() => detection.fixProblem(problem), t('shell.actionFailed')),
    },
  };
}
