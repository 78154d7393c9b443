import * as Notifications from 'expo-notifications';

import type { LocalNotification, NotificationService, NotificationTarget } from '../notifications';

async function scheduleNotification(
  { id, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, data: { target } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export function createNativeNotifications(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
    showNotification: (notification) => scheduleNotification(notification, null),

    async setScheduledNotifications(notifications) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        const type = Notifications.SchedulableTriggerInputTypes.DATE;
        await scheduleNotification(notification, { type, date: notification.dueAt });
      }
    },

    subscribeToPresses(listener) {
      function reportPress(response: Notifications.NotificationResponse | null): void {
        const target = response?.notification.request.content.data?.target;
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        listener(target as NotificationTarget);
      }
      reportPress(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportPress);
      return () => subscription.remove();
    },
  };
}
