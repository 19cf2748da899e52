import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast';
import type { Trip } from '../../domain/trip';
import { getTripPath } from '../../hooks/route-paths';
import { useEffectWhileFocused } from '../../hooks/use-effect-while-focused';
import { useServices } from '../../hooks/use-services';

/**
 * Leaves the screen once `hasEnded`, whether by Stop or by the detector: for Trip detail if the
 * trip was kept, otherwise for the previous screen. `openedTrip` is null if none was running.
 */
export function useEndedTripRedirect(openedTrip: Trip | null, hasEnded: boolean): void {
  const { t } = useTranslation();
  const { trips } = useServices();
  // The global `router` throws in the effects of the first render, as on a cold start.
  const router = useRouter();

  useEffectWhileFocused(
    useCallback(() => {
      if (!hasEnded) {
        return;
      }
      if (openedTrip && trips.getTrip(openedTrip.id)) {
        router.replace(getTripPath(openedTrip.id));
        return;
      }
      if (openedTrip) {
        showToast(t(`activeTrip.discarded.${openedTrip.source === 'auto' ? 'auto' : 'live'}`));
      }
      router.back();
    }, [hasEnded, openedTrip, router, trips, t]),
  );
}
