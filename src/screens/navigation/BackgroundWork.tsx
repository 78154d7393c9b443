import { useProfileSync } from '../../state/account/profile';
import { useGuideSyncQuery } from '../../state/airfields/guide';
import { useMyAirfieldsSync } from '../../state/airfields/myAirfields';
import { useAlertDelivery } from '../../state/alerts/alertDelivery';
import { useRefetchTriggers } from '../../state/api/queryClient';
import { useFlyOutUpdates } from '../../state/flyOuts/flyOuts';
import { useAutomaticLogbookSync } from '../../state/logbook/syncQuery';
import { useSharingLifecycle } from '../../state/positions/sharing';
import { useMovementUpdates } from '../../state/ppr/movementUpdates';
import { usePprsQuery } from '../../state/ppr/pprs';
import { useSocketConnection } from '../../state/realtime/useSocketConnection';
import { useExpiryReminders } from '../../state/recency/expiryReminders';
import { useSyndicateSync } from '../../state/syndicates/syndicateSync';

/** Runs whichever screen is open. As a leaf, its updates re-render nothing else. */
export function BackgroundWork(): null {
  useRefetchTriggers();
  useProfileSync();
  useGuideSyncQuery();
  useMyAirfieldsSync();
  useAutomaticLogbookSync();
  useExpiryReminders();
  useSocketConnection();
  useAlertDelivery();
  useMovementUpdates();
  usePprsQuery();
  useSyndicateSync();
  useFlyOutUpdates();
  useSharingLifecycle();
  return null;
}
