import type {
  LocationTracker,
  ServiceNotification,
  TrackingRequest,
} from '../../src/services/ports/location-tracker';

/** Behaves like Android: background fixes are throttled unless a session is running. */
export class FakeLocationTracker implements LocationTracker {
  request: TrackingRequest = { mode: 'off' };
  /** Null while no background session is running. Set it to null to simulate a reboot. */
  sessionNotification: ServiceNotification | null = null;
  /** While false, a background session cannot start. */
  isAppInForeground = true;
  /** While set, every request other than 'off' rejects with it. */
  startError: Error | null = null;

  async setTracking(request: TrackingRequest): Promise<void> {
    if (this.startError && request.mode !== 'off') {
      throw this.startError;
    }
    this.request = request;
  }

  async startBackgroundSession(notification: ServiceNotification): Promise<void> {
    if (!this.isAppInForeground && this.sessionNotification === null) {
      throw new Error('A background session cannot start while isAppInForeground is false');
    }
    this.sessionNotification = notification;
  }

  async stopBackgroundSession(): Promise<void> {
    this.sessionNotification = null;
  }

  isBackgroundThrottled(): boolean {
    return this.sessionNotification === null;
  }
}
