import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/toast';
import { FIX_ACTIONS, type RecordingProblem } from '../domain/recording-status';
import { useServices } from './use-services';
import { useSingleSubmit } from './use-single-submit';

/** Returns a function that starts a live trip and opens it, or explains what prevents that. */
export function useStartTrip(): () => Promise<void> {
  const { t } = useTranslation();
  const { recording, nativeUi } = useServices();

  function showProblemDialog(problem: RecordingProblem) {
    return nativeUi.showDialog({
      title: t('activeTrip.startBlocked.title'),
      message: t(`activeTrip.problem.${problem}`),
      actions: [
        { id: 'fix', label: t(`activeTrip.fix.${FIX_ACTIONS[problem]}`) },
        { id: 'addManually', label: t('activeTrip.startBlocked.addManually') },
      ],
      cancelLabel: t('common.cancel'),
    });
  }

  /** Resolves with whether it has opened another screen. */
  async function startTrip(): Promise<boolean> {
    const outcome = await recording.startTrip();
    if (outcome.status === 'started') {
      nativeUi.playHaptic('impact');
      router.push('/active-trip');
      return true;
    }
    const actionId = await showProblemDialog(outcome.problem);
    if (actionId === 'addManually') {
      router.push('/trip/new');
      return true;
    }
    if (actionId === 'fix') {
      // `recording.startTrip` shows the permission prompt itself.
      if (outcome.problem === 'permissionNeeded') {
        return startTrip();
      }
      await recording.fixProblem(outcome.problem);
    }
    return false;
  }

  return useSingleSubmit(() =>
    startTrip().catch(() => {
      showErrorToast(t('shell.actionFailed'));
      return false;
    }),
  );
}
