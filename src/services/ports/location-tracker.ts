import type { Coordinates } from '../../domain/coordinates';

/** The permanent notification that Android shows while a location service runs. */
export interface ServiceNotification {
  title: string;
  body: string;
}

export type TrackingRequest =
  | { mode: 'off' }
  /** Coarse fixes without GPS, and an exit geofence if `parkedPosition` is known. */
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
