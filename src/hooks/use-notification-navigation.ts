import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import type { NotificationTarget } from '../services/ports/notifications';
import { getTripPath } from './route-paths';
import { useServices } from './use-services';

/** Opens the screen of a tapped notification, also of the one that launched the app. */
export function useNotificationNavigation(): void {
  const { recording } = useServices();
  // The global `router` throws during the first render's effects, which is when a launch tap arrives.
  const router = useRouter();

  useEffect(() => {
    function openTarget(target: NotificationTarget): void {
      switch (target.screen) {
        case 'trip':
          return router.navigate(getTripPath(target.tripId));
        case 'activeTrip':
          return router.navigate('/active-trip');
        case 'home':
          return router.dismissTo('/');
      }
    }
    return recording.subscribeToNotificationOpen(openTarget);
  }, [recording, router]);
}
