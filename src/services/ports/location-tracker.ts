import type { Coordinates } from '../../domain/coordinates';
import type { DetectorInput } from '../../domain/detection/detector';

/** The permanent notification that Android shows while a location service runs. */
export interface ServiceNotification {
  title: string;
  body: string;
}

export type TrackingRequest =
  | { mode: 'off' }
  /**
   * Coarse fixes without GPS, and an exit geofence if `parkedPosition` is known. Pass it rounded:
   * iOS stores the geofence in UserDefaults, which is backed up.
   */
  | { mode: 'idle'; parkedPosition: Coordinates | null }
  /** GPS and motion activity, for detection. Needs the "always" permission. */
  | { mode: 'precise' }
  /** GPS for a trip started by hand. Needs only "while using", but starts in the foreground only. */
  | { mode: 'live'; notification: ServiceNotification };

/** Controls the location hardware. Events reach the recorder through the background tasks. */
export interface LocationTracker {
  /** Replaces the previous request. The system keeps it across process restarts. */
  setTracking(request: TrackingRequest): Promise<void>;
  /**
   * Lifts Android's background throttling, or updates the notification of a running session.
   * Rejects in the background unless a session is running.
   */
  startBackgroundSession(notification: ServiceNotification): Promise<void>;
  stopBackgroundSession(): Promise<void>;
  /** True while the system delivers only a few background fixes per hour. */
  isBackgroundThrottled(): boolean;
}

/** What one run of a background task delivers. */
export type TrackerEvents = Omit<DetectorInput, 'nowMs'>;

export interface TrackerEventHandler {
  /** Calls may overlap. The process can be destroyed as soon as the promise settles. */
  handleEvents(events: TrackerEvents): Promise<void>;
}
