import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from '../../src/state/device/notifications';

interface RecordingNotifications extends NotificationService {
  /** What the PushGateway was asked to send. */
  shown: (Omit<LocalNotification, 'id'> & { userId: string })[];
  scheduled: (LocalNotification & { dueAt: Date })[];
  isPermitted: boolean;
  pressNotification(notification: Pick<LocalNotification, 'target'>): void;
}

/** Records notifications instead of showing them. */
export function createRecordingNotifications(): RecordingNotifications {
  const pressListeners = new Set<(target: NotificationTarget) => void>();
  const service: RecordingNotifications = {
    shown: [],
    scheduled: [],
    isPermitted: true,
    hasPermission: async () => service.isPermitted,
    requestPermission: async () => service.isPermitted,
    createPushGateway: (registerInstallation) => ({
      register: registerInstallation,
      async send(userId, title, body, target) {
        console.info(`Alert for ${userId}: ${title}`);
        service.shown.push({ userId, title, body, target });
      },
    }),
    async dismissNotifications() {
      service.shown = [];
    },
    async setScheduledNotifications(notifications) {
      service.scheduled = notifications;
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    pressNotification: ({ target }) => pressListeners.forEach((listener) => listener(target)),
  };
  return service;
}
