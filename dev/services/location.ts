import { getReplayFix, startReplay, stopReplay, useReplay } from './replay/replay';
import type { LocationAccess, LocationService } from '../../src/state/device/location';

const WATCH_INTERVAL_MS = 1000;

async function getAccess(): Promise<LocationAccess> {
  const { status } = useReplay.getState();
  return status === 'undetermined' || status === 'denied' ? status : 'granted';
}

/** Stands in for the receiver, and for a user who agrees to every prompt. */
export const previewLocation: LocationService = {
  getAccess,
  getStatus: async () => useReplay.getState().status,
  requestForegroundAccess() {
    if (useReplay.getState().status === 'undetermined') useReplay.setState({ status: 'full' });
    return getAccess();
  },
  requestUpgrade: async () => void useReplay.setState({ status: 'full' }),
  getCurrentFix: async () => getReplayFix(),
  async watchFixes(listener) {
    listener(getReplayFix());
    const timer = setInterval(() => listener(getReplayFix()), WATCH_INTERVAL_MS);
    return { remove: () => clearInterval(timer) };
  },
  startUpdates: async () => startReplay(),
  stopUpdates: async () => stopReplay(),
};
