import type { Fix } from '../../utils/geo/fixes';

export type LocationAccess = 'undetermined' | 'denied' | 'granted';

export const LOCATION_STATUSES = [
  'undetermined',
  'denied',
  'switchedOff',
  'approximate',
  'foregroundOnly',
  'full',
] as const;

/**
 * With `foregroundOnly`, updates that start in the foreground continue while the screen is locked,
 * but the system cannot restart them after it terminates the app.
 */
export type LocationStatus = (typeof LOCATION_STATUSES)[number];

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  getStatus(): Promise<LocationStatus>;
  requestForegroundAccess(): Promise<LocationAccess>;
  /** Shows the system prompt or the page of Settings that moves on from `status`. */
  requestUpgrade(status: LocationStatus): Promise<void>;
  getCurrentFix(): Promise<Fix>;
  /** Reports fixes while the app is in the foreground. */
  watchFixes(listener: (fix: Fix) => void): Promise<{ remove(): void }>;
  /** Starts the background updates behind LocationSubscription. Call it in the foreground. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}

export function hasPreciseLocation(
  status: LocationStatus | undefined,
): status is 'foregroundOnly' | 'full' {
  return status === 'foregroundOnly' || status === 'full';
}
