/** The screen that a notification opens: a route name and its parameters. */
export interface NotificationTarget {
  screen: string;
  params?: Record<string, string>;
}

export interface LocalNotification {
  /** A later notification with the same `id` replaces this one. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces every scheduled notification. */
  setScheduledNotifications(notifications: (LocalNotification & { dueAt: Date })[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
}
