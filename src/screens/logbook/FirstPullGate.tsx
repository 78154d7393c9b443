import type { ReactNode } from 'react';

import { ListSkeleton } from '../../components/Skeleton';
import { useIsFirstPullRunning } from '../../state/logbook/syncQuery';

/** Holds back an empty state while the account's logbook is still downloading. */
export function FirstPullGate({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstPullRunning() ? <ListSkeleton rowCount={4} /> : children;
}
