export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Passed to the tap listener. */
  data: Record<string, unknown>;
}

export interface ScheduledNotification extends LocalNotification {
  triggerAtMs: number;
}

/** Local notifications only; the app registers with no push service. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  presentNotification(notification: LocalNotification): Promise<void>;
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  dismissPresentedNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
