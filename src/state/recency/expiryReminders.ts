import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { Qualification } from '../../utils/logbook/records';
import { listReminders } from '../../utils/recency/reminders';
import { createTaskQueue } from '../../utils/taskQueue';
import type { NotificationService } from '../device/notifications';
import { useRecords } from '../logbook/records';
import { useRuntime } from '../runtimeContext';

const useReminderStatus = create(() => ({ isBlocked: false }));

// Scheduling replaces every notification, so two runs must not interleave.
const enqueueTask = createTaskQueue();

async function scheduleReminders(
  notifications: NotificationService,
  qualifications: Qualification[],
): Promise<void> {
  const reminders = listReminders(qualifications, Date.now()).map(
    ({ qualificationId, ...reminder }) => ({
      ...reminder,
      target: { screen: 'QualificationForm', params: { qualificationId } },
    }),
  );
  const isScheduled = await enqueueTask(async () => {
    const hasPermission = await notifications.hasPermission();
    await notifications.setScheduledNotifications(hasPermission ? reminders : []);
    return hasPermission;
  }).catch(() => false);
  useReminderStatus.setState({ isBlocked: reminders.length > 0 && !isScheduled });
}

/** Keeps the phone's scheduled notifications in step with the expiry dates and the permission. */
export function useExpiryReminders(): void {
  const { notifications } = useRuntime().services;
  const qualifications = useRecords('qualification');
  useEffect(() => {
    void scheduleReminders(notifications, qualifications);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void scheduleReminders(notifications, qualifications);
    });
    return () => subscription.remove();
  }, [notifications, qualifications]);
}

/** True while reminders are turned on but the phone did not schedule them. */
export function useAreRemindersBlocked(): boolean {
  return useReminderStatus((status) => status.isBlocked);
}

/** Returns a function that asks for the notification permission and resolves to the answer. */
export function useReminderPermissionRequest(): () => Promise<boolean> {
  const { services, logbook } = useRuntime();
  return async () => {
    const isGranted = await services.notifications.requestPermission();
    await scheduleReminders(services.notifications, logbook.getRecords('qualification'));
    return isGranted;
  };
}
