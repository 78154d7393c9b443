import { KNOTS_PER_MPS, METRES_PER_FOOT } from '../../../src/utils/format/units';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceNm,
  type Coordinates,
} from '../../../src/utils/geo/coordinates';
import type { Fix } from '../../../src/utils/geo/fixes';

const SECONDS_PER_HOUR = 3600;

export interface TrackState extends Coordinates {
  timestampMs: number;
  altitudeFt: number;
  speedKt: number;
  trackDeg: number;
}

/**
 * Lasts `durationS`, or runs straight to `destination`. Speed and altitude change linearly to the
 * given values; an omitted value stays constant.
 */
export type Segment = { speedKt?: number; altitudeFt?: number; turnDeg?: number } & (
  { durationS: number } | { destination: Coordinates }
);

function simulateSegment(start: TrackState, segment: Segment): TrackState[] {
  const { speedKt = start.speedKt, altitudeFt = start.altitudeFt, turnDeg = 0 } = segment;
  const isTimed = 'durationS' in segment;
  const meanSpeedKt = (start.speedKt + speedKt) / 2;
  const durationS = isTimed
    ? segment.durationS
    : Math.round((computeDistanceNm(start, segment.destination) / meanSpeedKt) * SECONDS_PER_HOUR);

  let state = start;
  return Array.from({ length: durationS }, (_, index) => {
    const fraction = (index + 1) / durationS;
    const trackDeg = isTimed
      ? (start.trackDeg + turnDeg * fraction + 360) % 360
      : computeBearingDeg(start, segment.destination);
    state = {
      ...computeDestination(state, trackDeg, state.speedKt / SECONDS_PER_HOUR),
      timestampMs: state.timestampMs + 1000,
      speedKt: start.speedKt + (speedKt - start.speedKt) * fraction,
      altitudeFt: start.altitudeFt + (altitudeFt - start.altitudeFt) * fraction,
      trackDeg,
    };
    return state;
  });
}

export function convertStateToFix({ altitudeFt, speedKt, ...state }: TrackState): Fix {
  return {
    ...state,
    altitudeM: altitudeFt * METRES_PER_FOOT,
    speedMps: speedKt / KNOTS_PER_MPS,
    accuracyM: 4,
  };
}

/** Returns one fix a second. */
export function generateTrack(start: TrackState, segments: Segment[]): Fix[] {
  const states = [start];
  for (const segment of segments) states.push(...simulateSegment(states.at(-1) ?? start, segment));
  return states.map(convertStateToFix);
}
