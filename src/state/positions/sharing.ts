import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { REPORT_INTERVAL_MS } from './positionSharer';
import { resumeSharing, stopSharing } from './sharingActions';
import { type SharingTarget, useSharingStore } from './sharingStore';
import { useNowMs, useToday } from '../clock';
import { hasPreciseLocation } from '../device/location';
import { useLocationStatus } from '../location/locationStatus';
import { useRuntime } from '../runtimeContext';

const GPS_TIMEOUT_MS = 3 * REPORT_INTERVAL_MS;

type SharingHealth = 'sharing' | 'awaitingGps' | 'offline';

export function useSharingTarget(): SharingTarget | null {
  return useSharingStore((state) => state.target);
}

/** Whether reports are reaching the server. It applies only while there is a target. */
export function useSharingHealth(): SharingHealth {
  const outcome = useStore(useRuntime().positionSharer.store, (state) => state.lastOutcome);
  const nowMs = useNowMs(REPORT_INTERVAL_MS);
  if (!outcome || nowMs - outcome.timestampMs > GPS_TIMEOUT_MS) return 'awaitingGps';
  return outcome.isDelivered ? 'sharing' : 'offline';
}

/** Resumes sharing at launch, ends it with its day or permission, and retries a removal. */
export function useSharingLifecycle(): void {
  const runtime = useRuntime();
  const { target, isRemovalPending } = useSharingStore();
  const today = useToday();
  const { status } = useLocationStatus(target !== null);
  const isRevoked = status !== undefined && !hasPreciseLocation(status);
  const mustStop = target !== null && (target.date < today || isRevoked);

  useEffect(() => void resumeSharing(runtime), [runtime]);
  useEffect(() => {
    if (mustStop) void stopSharing(runtime);
  }, [mustStop, runtime]);
  useQuery({
    queryKey: ['positionRemoval'],
    queryFn: () => runtime.positionSharer.sendPendingRemoval().then(() => null),
    enabled: isRemovalPending,
    refetchInterval: REPORT_INTERVAL_MS,
  });
}
