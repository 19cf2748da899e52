import type { ActiveTrip } from './detection/detector';
import { SECOND_MS } from './durations';

/** The values of the active trip that change with each location batch. */
export type LiveFigures = Pick<ActiveTrip, 'startedAtMs' | 'distanceKm' | 'lastAccurateFixAtMs'>;

/** Each reason why a trip cannot be recorded, with the action that `fixProblem` takes for it. */
export const FIX_ACTIONS = {
  locationServicesOff: 'openSettings',
  /** The system has not asked yet, or will ask again. */
  permissionNeeded: 'requestPermission',
  permissionDenied: 'openSettings',
  approximateLocation: 'openSettings',
  /** Detection only: the app has "while using" but not "always". */
  alwaysDenied: 'openSettings',
  /** Detection only: Android has ended the background session, for example by a reboot. */
  backgroundThrottled: 'retry',
  trackingFailed: 'retry',
  /** The last write failed, usually because the disk is full. */
  storageFailed: 'retry',
} as const;

export type RecordingProblem = keyof typeof FIX_ACTIONS;

/** The permission problems that keep even a live trip from recording. */
export type LocationProblem = Extract<
  RecordingProblem,
  'locationServicesOff' | 'permissionNeeded' | 'permissionDenied' | 'approximateLocation'
>;

export type LocationAccess = 'always' | 'whileUsing' | LocationProblem;

export type DetectionStatus =
  | { state: 'on' }
  /** `problem` is set while it blocks the driver's last attempt to switch detection on. */
  | { state: 'off'; problem: RecordingProblem | null }
  | { state: 'paused'; pausedUntilMs: number }
  | { state: 'needsAttention'; problem: RecordingProblem };

export type SignalStatus = 'waitingForGps' | 'recording' | 'signalLost';

/** Three missed batches. */
const SIGNAL_TIMEOUT_MS = 30 * SECOND_MS;

export function getSignalStatus({ lastAccurateFixAtMs }: LiveFigures, nowMs: number): SignalStatus {
  if (lastAccurateFixAtMs === null) {
    return 'waitingForGps';
  }
  return nowMs - lastAccurateFixAtMs > SIGNAL_TIMEOUT_MS ? 'signalLost' : 'recording';
}
