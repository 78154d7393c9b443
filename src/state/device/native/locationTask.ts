import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { convertToFix, LOCATION_TASK_NAME } from './location';
import { getRuntime } from '../../runtime';
import type { DeviceServices } from '../deviceServices';

export function defineLocationTask(services: DeviceServices): void {
  defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
    // iOS reports a temporary loss of position as an error, and continues the updates.
    if (error) return;
    const { locationSubscription } = await getRuntime(services);
    await locationSubscription.deliverFixes(data.locations.map(convertToFix));
  });
}
