import type { Schemas } from '../api/types';
import type { Coordinates } from '../geo/coordinates';
import { t } from '../i18n';
import { findPosition, type Position } from '../positions/positions';
import { computeProgress, type TrackedAircraft } from '../positions/progress';
import { MS_PER_MINUTE } from '../time/plainDates';

const ON_TIME_TOLERANCE_MS = 2 * MS_PER_MINUTE;

export type Arrival = Schemas['Arrival'];
export type InboundSchedule = Schemas['InboundSchedule'];

export interface InboundAircraft extends TrackedAircraft {
  arrival: Arrival;
  /** The landing time once the operator has recorded it, otherwise the ETA of the PPR. */
  timestampMs: number;
}

export function isOnTime({ progress, timestampMs }: InboundAircraft): boolean {
  const etaMs = progress?.etaMs ?? null;
  return etaMs !== null && Math.abs(etaMs - timestampMs) <= ON_TIME_TOLERANCE_MS;
}

interface TimelineOptions {
  positions: Position[];
  airfield: Coordinates;
  nowMs: number;
}

export function buildTimeline(
  arrivals: Arrival[],
  { positions, airfield, nowMs }: TimelineOptions,
): InboundAircraft[] {
  return arrivals
    .map((arrival) => ({
      id: arrival.id,
      label: arrival.registration || arrival.aircraftType || t('inbound.unknownAircraft'),
      isOwn: arrival.isOwn,
      progress: arrival.landedAt
        ? null
        : computeProgress(findPosition(positions, arrival.id), airfield, nowMs),
      arrival,
      timestampMs: Date.parse(arrival.landedAt ?? arrival.eta),
    }))
    .sort((first, second) => first.timestampMs - second.timestampMs);
}
