import type { Schemas } from '../api/types';
import { KNOTS_PER_MPS, METRES_PER_FOOT } from '../format/units';
import type { Fix } from '../geo/fixes';

export type Position = Schemas['Position'];
export type PositionReport = Omit<Position, 'aircraftId'>;

export function convertToReport(fix: Fix): PositionReport {
  const { latitude, longitude, altitudeM, speedMps, trackDeg } = fix;
  return {
    latitude,
    longitude,
    altitudeFt: altitudeM === null ? null : Math.round(altitudeM / METRES_PER_FOOT),
    speedKt: speedMps === null ? null : Math.round(speedMps * KNOTS_PER_MPS),
    trackDeg: trackDeg === null ? null : Math.round(trackDeg),
    recordedAt: new Date(fix.timestampMs).toISOString(),
  };
}

export function findPosition(positions: Position[], aircraftId: string): Position | undefined {
  return positions.find((position) => position.aircraftId === aircraftId);
}

/** Returns `received`, unless `known` holds a later position of the same aircraft. */
export function pickLatestPosition(received: Position, known: Position[]): Position {
  const stored = findPosition(known, received.aircraftId);
  return stored && Date.parse(stored.recordedAt) > Date.parse(received.recordedAt)
    ? stored
    : received;
}

export function applyPositionEvent(
  positions: Position[],
  { aircraftId, position }: Schemas['PositionEvent'],
): Position[] {
  const others = positions.filter((other) => other.aircraftId !== aircraftId);
  return position ? [...others, pickLatestPosition(position, positions)] : others;
}
