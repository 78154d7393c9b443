import type { SharingTarget } from './sharingStore';
import type { Runtime } from '../runtime';

/** A flight that is being recorded keeps the location updates. */
export async function stopSharing({
  positionSharer,
  locationSubscription,
}: Runtime): Promise<void> {
  await Promise.all([positionSharer.clearTarget(), locationSubscription.stopUnusedUpdates()]);
}

/** Call in the foreground. Sharing stays off if the location updates cannot start. */
export async function startSharing(runtime: Runtime, target: SharingTarget): Promise<void> {
  runtime.positionSharer.setTarget(target);
  try {
    await runtime.locationSubscription.startUpdates();
  } catch (error) {
    void stopSharing(runtime);
    throw error;
  }
}

/** Restarts the updates of a stored target, which end if the system terminates the app. */
export async function resumeSharing(runtime: Runtime): Promise<void> {
  if (runtime.positionSharer.needsFixes())
    await runtime.locationSubscription.startUpdates().catch(() => stopSharing(runtime));
}
