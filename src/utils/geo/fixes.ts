import type { Coordinates } from './coordinates';

/** One GPS reading, in the receiver's units. */
export interface Fix extends Coordinates {
  timestampMs: number;
  altitudeM: number | null;
  speedMps: number | null;
  trackDeg: number | null;
  accuracyM: number | null;
}
