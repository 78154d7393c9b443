import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { useIsSignedIn } from '../account/profile';
import { readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import type { NotificationTarget } from '../device/notifications';
import { useRuntime } from '../runtimeContext';

export type Alert = Schemas['Alert'];

export const ALERTS_KEY = 'alerts';
const LIST_KEY = [ALERTS_KEY, 'list'];
/** Covers a network that blocks WebSockets. */
export const ALERT_POLL_INTERVAL_MS = 5 * 60_000;

export function getAlertTarget({
  id,
  targetKind,
  targetId,
  targetDate,
}: Alert): NotificationTarget {
  const targets: Record<Alert['targetKind'], NotificationTarget> = {
    ppr: { screen: 'Ppr', params: { pprId: targetId } },
    operatorPpr: { screen: 'OperatorPpr', params: { pprId: targetId } },
    bookOut: { screen: 'SentBookOut', params: { bookOutId: targetId } },
    event: { screen: 'Event', params: { eventId: targetId } },
    syndicate: {
      screen: 'Syndicate',
      params: { syndicateId: targetId, ...(targetDate && { date: targetDate }) },
    },
    flyOut: { screen: 'FlyOut', params: { flyOutId: targetId } },
  };
  // A newer server can send a kind that this version of the app does not know.
  return { ...(targets[targetKind] ?? { screen: 'Alerts' }), alertId: id };
}

/** The newest page of alerts. */
export function useAlertsQuery(): UseQueryResult<Alert[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: LIST_KEY,
    enabled: useIsSignedIn(),
    queryFn: async () => (await readData(api.GET('/alerts'))).results,
    refetchInterval: ALERT_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useUnreadAlertIds(): string[] {
  const { data: alerts = [] } = useAlertsQuery();
  return alerts.filter(({ isRead }) => !isRead).map(({ id }) => id);
}

export function useMarkAlertsReadMutation(): Mutation<string[]> {
  return useApiMutation(LIST_KEY, (api, alertIds) =>
    api.POST('/alerts/read', { body: { alertIds } }),
  );
}
