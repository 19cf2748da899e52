import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { useSingleSubmit } from '../../hooks/use-single-submit';

/** Ends the trip, or asks what to do at 0 km. `useEndedTripRedirect` then leaves the screen. */
export function useStopTrip(): () => Promise<void> {
  const { t } = useTranslation();
  const { recording, nativeUi } = useServices();
  const runAction = useRunAction();

  async function stopTrip() {
    const { status } = await recording.stopTrip();
    if (status !== 'noDistance') {
      nativeUi.playHaptic('success');
      return;
    }
    const actionId = await nativeUi.showDialog({
      title: t('activeTrip.noDistance.title'),
      message: t('activeTrip.noDistance.message'),
      actions: [
        { id: 'enterDistance', label: t('activeTrip.noDistance.enter') },
        { id: 'discard', label: t('activeTrip.noDistance.discard'), isDestructive: true },
      ],
      cancelLabel: t('activeTrip.noDistance.keepRecording'),
    });
    if (actionId === 'enterDistance') {
      router.push('/trip-distance');
    } else if (actionId === 'discard') {
      await recording.discardTrip();
    }
  }

  return useSingleSubmit(async () => {
    await runAction(stopTrip);
    return recording.getActiveTrip() === null;
  });
}
