import type { Fix } from '../../utils/geo/fixes';
import { createTaskQueue } from '../../utils/taskQueue';
import type { LocationService } from '../device/location';

export interface LocationConsumer {
  /** Must follow from stored state, since a background task can be the first code to run. */
  needsFixes(): boolean;
  handleFixes(fixes: Fix[]): Promise<void>;
}

/** The app's one background location subscription. It runs while any consumer needs it. */
export class LocationSubscription {
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly location: LocationService,
    private readonly consumersByName: Record<string, LocationConsumer>,
  ) {}

  /** Call in the foreground, after a consumer has begun to need fixes. */
  startUpdates(): Promise<void> {
    return this.enqueueTask(() => this.location.startUpdates());
  }

  /** Call after a consumer has ceased to need fixes. The next delivery retries a failure. */
  stopUnusedUpdates(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.listActiveConsumers().length === 0) await this.location.stopUpdates();
    }).catch((error: unknown) => console.warn('Stopping location updates failed.', error));
  }

  /** Consumers run concurrently, so a slow or failing one does not affect another. */
  async deliverFixes(fixes: Fix[]): Promise<void> {
    await Promise.all(
      this.listActiveConsumers().map(([name, consumer]) =>
        consumer
          .handleFixes(fixes)
          .catch((error: unknown) => console.warn(`Location consumer "${name}" failed.`, error)),
      ),
    );
    await this.stopUnusedUpdates();
  }

  private listActiveConsumers(): [string, LocationConsumer][] {
    return Object.entries(this.consumersByName).filter(([, consumer]) => consumer.needsFixes());
  }
}
