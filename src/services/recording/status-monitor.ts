import type { DetectionStatus, RecordingProblem } from '../../domain/recording-status';
import type { Storage } from '../../storage/create-storage';
import type { PermissionState } from '../ports/permissions';
import type { Ports } from '../ports/ports';
import { getDetectionChoice, type DetectionChoice } from './detection-choice';
import {
  findDetectionProblem,
  findLiveTripProblem,
  getLocationAccess,
  isDetectionPermitted,
} from './permission-problems';
import type { TrackingController } from './tracking-controller';
import type { TripRecorder } from './trip-recorder';

export type StatusMonitor = ReturnType<typeof createStatusMonitor>;

/** Derives the true status from the driver's choice, the permissions and the last failures. */
export function createStatusMonitor(
  storage: Storage,
  { clock, permissions, locationTracker }: Ports,
  recorder: TripRecorder,
  tracking: TrackingController,
) {
  /** Null until the first check of this process has finished. */
  let permissionState: PermissionState | null = null;
  let arePermissionsStale = false;
  let isEnableBlocked = false;

  function findFailure(): RecordingProblem | null {
    if (recorder.hasUnsavedInputs()) {
      return 'storageFailed';
    }
    return tracking.hasFailed() ? 'trackingFailed' : null;
  }

  function getDetectionStatus(): DetectionStatus {
    const choice = getDetectionChoice(storage, clock);
    const permissionProblem = permissionState && findDetectionProblem(permissionState);
    if (choice.state === 'off') {
      return { state: 'off', problem: isEnableBlocked ? permissionProblem : null };
    }
    if (choice.state === 'paused') {
      return choice;
    }
    const isThrottled = permissionState !== null && locationTracker.isBackgroundThrottled();
    const problem =
      permissionProblem ?? findFailure() ?? (isThrottled ? 'backgroundThrottled' : null);
    return problem ? { state: 'needsAttention', problem } : choice;
  }

  function findActiveTripProblem(): RecordingProblem | null {
    const source = storage.trips.getRecordingTrip()?.source;
    if (source === undefined) {
      return null;
    }
    const findProblem = source === 'live' ? findLiveTripProblem : findDetectionProblem;
    return (permissionState && findProblem(permissionState)) ?? findFailure();
  }

  return {
    invalidatePermissions(): void {
      arePermissionsStale = true;
    },

    async loadPermissions(): Promise<void> {
      if (arePermissionsStale || permissionState === null) {
        arePermissionsStale = false;
        permissionState = await permissions.getState();
      }
    },

    /**
     * The driver's choice, or 'off' when the permissions forbid detection. Before the first check
     * it trusts the choice, so that a cold start keeps the batch that caused it.
     */
    getPermittedChoice(): DetectionChoice {
      return permissionState === null || isDetectionPermitted(permissionState)
        ? getDetectionChoice(storage, clock)
        : { state: 'off' };
    },

    isEnableBlocked: () => isEnableBlocked,

    setEnableBlocked(isBlocked: boolean): void {
      isEnableBlocked = isBlocked;
    },

    publishStatus(): DetectionStatus {
      const status = getDetectionStatus();
      storage.store.set('detectionStatus', status);
      storage.store.set('activeTripProblem', findActiveTripProblem());
      storage.store.set('locationAccess', permissionState && getLocationAccess(permissionState));
      return status;
    },
  };
}
