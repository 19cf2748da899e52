import type {
  LocationAccess,
  LocationProblem,
  RecordingProblem,
} from '../../domain/recording-status';
import type { PermissionState } from '../ports/permissions';

/** What keeps a trip that is started by hand from recording. */
export function findLiveTripProblem(state: PermissionState): LocationProblem | null {
  // First, because iOS also reports the permission as denied while the services are off.
  if (!state.areLocationServicesEnabled) {
    return 'locationServicesOff';
  }
  if (state.location === 'undetermined') {
    return 'permissionNeeded';
  }
  if (state.location === 'denied') {
    return 'permissionDenied';
  }
  return state.isLocationPrecise ? null : 'approximateLocation';
}

export function findDetectionProblem(state: PermissionState): RecordingProblem | null {
  return findLiveTripProblem(state) ?? (state.location === 'always' ? null : 'alwaysDenied');
}

export function getLocationAccess(state: PermissionState): LocationAccess {
  return findLiveTripProblem(state) ?? (state.location === 'always' ? 'always' : 'whileUsing');
}

/** Ignores the system-wide location switch, so that detection continues once it is on again. */
export function isDetectionPermitted(state: PermissionState): boolean {
  return state.location === 'always' && state.isLocationPrecise;
}
