import type { DetectorStatus } from '../../domain/detection/detector';
import type { Localization } from '../../i18n/localization';
import type {
  LocationTracker,
  ServiceNotification,
  TrackingRequest,
} from '../ports/location-tracker';
import type { DetectionChoice } from './detection-choice';

export type TrackingController = ReturnType<typeof createTrackingController>;

/** Asks the location hardware for what the recorder needs. Calls must not overlap. */
export function createTrackingController(
  tracker: LocationTracker,
  { t, formatters }: Localization,
) {
  /** The JSON of the last successful calls, which spares the system a call for each batch. */
  let appliedRequestJson: string | null = null;
  let appliedSessionJson: string | null = null;
  let hasFailed = false;

  function getNotification(key: 'liveTrip' | 'detection'): ServiceNotification {
    return { title: t(`notifications.${key}.title`), body: t(`notifications.${key}.body`) };
  }

  function selectRequest(detection: DetectionChoice, status: DetectorStatus): TrackingRequest {
    if (status.activeTrip?.source === 'live') {
      return { mode: 'live', notification: getNotification('liveTrip') };
    }
    if (detection.state === 'off') {
      return { mode: 'off' };
    }
    // A pause keeps the coarse fixes: the first one after its end resumes detection.
    return status.phase === 'idle'
      ? { mode: 'idle', parkedPosition: status.parkedPosition }
      : { mode: 'precise' };
  }

  function selectSessionNotification(detection: DetectionChoice): ServiceNotification | null {
    if (detection.state !== 'paused') {
      return detection.state === 'on' ? getNotification('detection') : null;
    }
    return {
      title: t('notifications.detectionPaused.title'),
      body: t('notifications.detectionPaused.body', {
        date: formatters.formatDate(detection.pausedUntilMs, 'dayMonth'),
        time: formatters.formatDate(detection.pausedUntilMs, 'time'),
      }),
    };
  }

  async function applyRequest(request: TrackingRequest): Promise<void> {
    const requestJson = JSON.stringify(request);
    if (requestJson === appliedRequestJson) {
      return;
    }
    appliedRequestJson = null;
    try {
      await tracker.setTracking(request);
      appliedRequestJson = requestJson;
      hasFailed = false;
    } catch {
      hasFailed = true;
      if (request.mode === 'idle') {
        // The previous request would keep GPS on.
        await tracker.setTracking({ mode: 'off' });
      }
    }
  }

  async function applySession(notification: ServiceNotification | null): Promise<void> {
    const sessionJson = JSON.stringify(notification);
    if (sessionJson === appliedSessionJson) {
      return;
    }
    try {
      await (notification
        ? tracker.startBackgroundSession(notification)
        : tracker.stopBackgroundSession());
      appliedSessionJson = sessionJson;
    } catch {
      // Expected in the background after a reboot; `isBackgroundThrottled` reports the effect.
    }
  }

  return {
    hasFailed: () => hasFailed,

    /** `detection` must be 'off' unless the permissions allow it. */
    async apply(detection: DetectionChoice, status: DetectorStatus): Promise<void> {
      await applySession(selectSessionNotification(detection));
      await applyRequest(selectRequest(detection, status));
    },

    /** Makes the next `apply` repeat its calls, in case the system has dropped them. */
    invalidate(): void {
      appliedRequestJson = null;
      appliedSessionJson = null;
    },
  };
}
