import { useProfileSync } from '../../state/account/profile';
import { useGuideSyncQuery } from '../../state/airfields/guide';
import { useRefetchTriggers } from '../../state/api/queryClient';
import { useAutomaticLogbookSync } from '../../state/logbook/syncQuery';
import { useExpiryReminders } from '../../state/recency/expiryReminders';

/** Runs whichever screen is open. As a leaf, its updates re-render nothing else. */
export function BackgroundWork(): null {
  useRefetchTriggers();
  useProfileSync();
  useGuideSyncQuery();
  useAutomaticLogbookSync();
  useExpiryReminders();
  return null;
}
