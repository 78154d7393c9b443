import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { deliverAlerts } from '../../alerts/alertDelivery';
import { getRuntime } from '../../runtime';
import type { DeviceServices } from '../deviceServices';

const TASK_NAME = 'fetch-alerts';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function defineAlertTask(services: DeviceServices): void {
  defineTask(TASK_NAME, async () => {
    try {
      await deliverAlerts(await getRuntime(services));
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

/** A failure is only logged, because alerts still arrive while the app is open. */
export async function scheduleAlertTask(): Promise<void> {
  try {
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  } catch (error) {
    console.warn(`Registering background task ${TASK_NAME} failed.`, error);
  }
}
