/** The screen that a notification opens. */
export type NotificationTarget =
  { screen: 'trip'; tripId: string } | { screen: 'activeTrip' } | { screen: 'home' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The category name in Android's notification settings. */
  channelName: string;
  target: NotificationTarget;
}

export interface Notifications {
  show(notification: LocalNotification): Promise<void>;
  /** The system delivers it at `timeMs`, whether or not the app is running. */
  schedule(notification: LocalNotification, timeMs: number): Promise<void>;
  /** Removes a scheduled or shown notification. An unknown `id` is ignored. */
  cancel(id: string): Promise<void>;
  /**
   * Calls `listener` once for each tap, including the tap that launched the app.
   * Returns a function that unsubscribes.
   */
  subscribeToOpen(listener: (target: NotificationTarget) => void): () => void;
}
