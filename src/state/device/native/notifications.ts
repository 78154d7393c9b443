import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { scheduleAlertTask } from './alertTask';
import { t } from '../../../utils/i18n';
import type { LocalNotification, NotificationService, NotificationTarget } from '../notifications';

const CHANNEL_ID = 'alerts';

/** Android shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('alerts.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { id, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  const content = { title, body, sound: true, data: { target } };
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

    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    createPushGateway: (registerInstallation) => ({
      async register() {
        await scheduleAlertTask();
        return registerInstallation();
      },
      send: (userId, title, body, target) =>
        scheduleNotification(
          { id: `${userId}/${target.alertId}`, title, body, target },
          { channelId: CHANNEL_ID },
        ),
    }),

    dismissNotifications: Notifications.dismissAllNotificationsAsync,

    async setScheduledNotifications(notifications) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        const type = Notifications.SchedulableTriggerInputTypes.DATE;
        await scheduleNotification(notification, {
          type,
          date: notification.dueAt,
          channelId: CHANNEL_ID,
        });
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
