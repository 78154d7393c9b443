import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { CURRENT_POSITION_KEY } from './currentPosition';
import type { Fix } from '../../utils/geo/fixes';
import type { LocationStatus } from '../device/location';
import { useRuntime } from '../runtimeContext';

interface LocationStatusModel {
  /** Undefined until it has been read. It is read again on each return to the foreground. */
  status: LocationStatus | undefined;
  /** Prompts the user or opens Settings, and resolves to the status afterwards. */
  requestUpgrade(): Promise<LocationStatus | undefined>;
}

export function useLocationStatus(isScreenFocused: boolean): LocationStatusModel {
  const { location } = useRuntime().services;
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['locationStatus'],
    queryFn: () => location.getStatus(),
    enabled: isScreenFocused,
  });
  const status = query.isError ? 'switchedOff' : query.data;

  async function requestUpgrade(): Promise<LocationStatus | undefined> {
    if (status) await location.requestUpgrade(status);
    void queryClient.invalidateQueries({ queryKey: CURRENT_POSITION_KEY });
    return (await query.refetch()).data;
  }

  return { status, requestUpgrade };
}

/** The latest fix while `isEnabled`. Null until the receiver has one. */
export function useLiveFix(isEnabled: boolean): Fix | null {
  const { location } = useRuntime().services;
  const [fix, setFix] = useState<Fix | null>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = location.watchFixes(setFix).catch(() => setFix(null));
    return () => void subscription.then((watcher) => watcher?.remove());
  }, [location, isEnabled]);
  return fix;
}
