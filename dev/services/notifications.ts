import type {
  LocalNotification,
  NotificationService,
  NotificationTarget,
} from '../../src/state/device/notifications';

interface RecordingNotifications extends NotificationService {
  shown: LocalNotification[];
  scheduled: (LocalNotification & { dueAt: Date })[];
  isPermitted: boolean;
  pressNotification(notification: LocalNotification): void;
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
    async showNotification(notification) {
      service.shown.push(notification);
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
