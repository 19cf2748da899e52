import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../../src/services/ports/notifications';

export class FakeNotifications implements Notifications {
  /** Every notification shown so far, oldest first. */
  readonly shown: LocalNotification[] = [];
  /** The pending notifications by id. */
  readonly scheduled = new Map<string, LocalNotification & { timeMs: number }>();
  private readonly listeners = new Set<(target: NotificationTarget) => void>();
  private launchTarget: NotificationTarget | null = null;

  async show(notification: LocalNotification): Promise<void> {
    this.shown.push(notification);
  }

  async schedule(notification: LocalNotification, timeMs: number): Promise<void> {
    this.scheduled.set(notification.id, { ...notification, timeMs });
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  subscribeToOpen(listener: (target: NotificationTarget) => void): () => void {
    this.listeners.add(listener);
    if (this.launchTarget) {
      listener(this.launchTarget);
      this.launchTarget = null;
    }
    return () => this.listeners.delete(listener);
  }

  /** Simulates a tap. Without a subscriber it acts as the tap that launches the app. */
  open({ target }: LocalNotification): void {
    this.launchTarget = this.listeners.size === 0 ? target : null;
    this.listeners.forEach((listener) => listener(target));
  }
}
