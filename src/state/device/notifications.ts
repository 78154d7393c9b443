/** The screen that a notification opens: a route name and its parameters. */
export interface NotificationTarget {
  screen: string;
  params?: Record<string, string>;
  /** The alert that a press marks as read. */
  alertId?: string;
}

export interface LocalNotification {
  /** A later notification with the same `id` replaces this one. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Delivers the server's alerts to this phone. There is no push vendor. */
export interface PushGateway {
  /** Records the installation with the server and resolves to its push token. Idempotent. */
  register(): Promise<string>;
  /** Shows an alert that the server holds for `userId`. */
  send(userId: string, title: string, body: string, target: NotificationTarget): Promise<void>;
}

export interface NotificationService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  createPushGateway(registerInstallation: () => Promise<string>): PushGateway;
  /** Removes the notifications that the phone is showing. */
  dismissNotifications(): Promise<void>;
  /** Replaces every scheduled notification. */
  setScheduledNotifications(notifications: (LocalNotification & { dueAt: Date })[]): Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
}
