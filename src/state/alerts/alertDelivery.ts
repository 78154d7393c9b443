import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { ALERT_POLL_INTERVAL_MS, ALERTS_KEY, getAlertTarget } from './alerts';
import { createTaskQueue } from '../../utils/taskQueue';
import { useIsSignedIn } from '../account/profile';
import { readData } from '../api/client';
import { createPersistedStore } from '../persistedStore';
import { useRefetchOnEvent } from '../realtime/socketEvents';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtimeContext';

/** Older alerts than these appear only in the list. */
const MAX_NOTIFICATION_COUNT = 20;
const MAX_SHOWN_ID_COUNT = 500;

const shownAlerts = createPersistedStore({
  key: 'shownAlerts',
  scope: 'account',
  schema: z.object({ ids: z.array(z.string()) }),
  initialState: { ids: [] },
});

// The socket and the background task can trigger a delivery at the same time.
const enqueueTask = createTaskQueue();

async function showNewAlerts({ api, services, session }: Runtime): Promise<void> {
  const credentials = session.getCredentials();
  if (!credentials) return;
  const { installationId, profile } = credentials;
  const gateway = services.notifications.createPushGateway(
    async () =>
      (await readData(api.POST('/installations', { body: { installationId } }))).pushToken,
  );
  const pushToken = await gateway.register();
  const { results } = await readData(
    api.GET('/installations/{pushToken}/alerts', {
      params: { path: { pushToken }, query: { limit: MAX_NOTIFICATION_COUNT } },
    }),
  );
  for (const alert of results.reverse()) {
    // The response can arrive after a sign-out.
    if (session.getCredentials()?.installationId !== installationId) return;
    const { ids } = shownAlerts.getState();
    if (ids.includes(alert.id)) continue;
    await gateway.send(profile.id, alert.title, alert.body, getAlertTarget(alert));
    shownAlerts.setState({ ids: [alert.id, ...ids].slice(0, MAX_SHOWN_ID_COUNT) });
  }
}

/** Shows a notification for each unread alert that this phone has not shown before. */
export function deliverAlerts(runtime: Runtime): Promise<void> {
  return enqueueTask(() => showNewAlerts(runtime));
}

/** Delivers alerts, and refreshes their list, while the app is open. */
export function useAlertDelivery(): void {
  const runtime = useRuntime();
  useQuery({
    queryKey: [ALERTS_KEY, 'delivery'],
    enabled: useIsSignedIn(),
    queryFn: () => deliverAlerts(runtime).then(() => null),
    refetchInterval: ALERT_POLL_INTERVAL_MS,
  });
  useRefetchOnEvent('alertsChanged', [ALERTS_KEY]);
}
