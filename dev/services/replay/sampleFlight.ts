/** Generated flying, for the preview, the tests and the benchmark. */

import { generateTrack, type Segment, type TrackState } from './trackGenerator';
import { computeDestination, type Coordinates } from '../../../src/utils/geo/coordinates';
import type { Fix } from '../../../src/utils/geo/fixes';

export interface Strip extends Coordinates {
  altitudeFt: number;
  /** The direction of the runway in use. */
  trackDeg: number;
}

export const POPHAM_STRIP: Strip = {
  latitude: 51.1939,
  longitude: -1.2347,
  altitudeFt: 550,
  trackDeg: 260,
};
export const SANDOWN_STRIP: Strip = {
  latitude: 50.6531,
  longitude: -1.1822,
  altitudeFt: 55,
  trackDeg: 230,
};

export function parkAtPopham(timestampMs: number): TrackState {
  return { ...POPHAM_STRIP, timestampMs, speedKt: 0 };
}

export function planTaxi(durationS: number): Segment[] {
  return [
    { durationS: 5, speedKt: 8 },
    { durationS: durationS - 10, turnDeg: 360 },
    { durationS: 5, speedKt: 0 },
  ];
}

export function planTakeoff({ altitudeFt }: Strip): Segment[] {
  return [
    { durationS: 18, speedKt: 58 },
    { durationS: 50, speedKt: 72, altitudeFt: altitudeFt + 600 },
  ];
}

/** Ends over the runway at `heightFt`. */
export function planApproach(strip: Strip, heightFt = 0): Segment[] {
  const finalStart = computeDestination(strip, strip.trackDeg + 180, 1.8);
  return [
    { destination: finalStart, speedKt: 70, altitudeFt: strip.altitudeFt + 650 },
    { destination: strip, speedKt: 62, altitudeFt: strip.altitudeFt + heightFt },
  ];
}

export function planLanding(strip: Strip): Segment[] {
  return [...planApproach(strip), { durationS: 20, speedKt: 8 }];
}

export const POPHAM_TO_SANDOWN: Segment[] = [
  { durationS: 15 },
  ...planTaxi(80),
  { durationS: 40 },
  ...planTakeoff(POPHAM_STRIP),
  { durationS: 70, turnDeg: -115, altitudeFt: 1900 },
  { durationS: 150, speedKt: 92, altitudeFt: 3000 },
  { durationS: 380, speedKt: 98, turnDeg: 12, altitudeFt: 3100 },
  { durationS: 200, turnDeg: 33, altitudeFt: 3300 },
  { durationS: 330, speedKt: 101, turnDeg: 6 },
  { durationS: 170, speedKt: 92, turnDeg: 20, altitudeFt: 1600 },
  ...planLanding(SANDOWN_STRIP),
  ...planTaxi(120),
  { durationS: 30 },
];

/** Popham to Sandown, with its last fix at `endMs`. */
export function generateSampleFlight(endMs: number): Fix[] {
  const fixes = generateTrack(parkAtPopham(0), POPHAM_TO_SANDOWN);
  const startMs = endMs - (fixes.at(-1)?.timestampMs ?? 0);
  return fixes.map((fix) => ({ ...fix, timestampMs: startMs + fix.timestampMs }));
}
