import type { Position, PositionReport } from './positions';
import { computeDistanceNm, type Coordinates } from '../geo/coordinates';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/plainDates';

/** The server's limit. The phone applies it too, since it may have no signal to learn of it. */
export const POSITION_LIFETIME_MINUTES = 15;
const MAX_FRESH_AGE_MINUTES = 5;
const AIRFIELD_RADIUS_NM = 1;
const MAX_TAXI_SPEED_KT = 15;
const MIN_FLYING_SPEED_KT = 30;

/** An aircraft's progress towards a destination. */
export interface AircraftProgress {
  position: Position;
  phase: 'enRoute' | 'onGround' | 'arrived';
  isStale: boolean;
  distanceNm: number;
  /** Direct, at the present ground speed. Null unless the aircraft is flying and its fix is fresh. */
  etaMs: number | null;
}

/** An entry of a live map and its list. `progress` is null while no position is shared. */
export interface TrackedAircraft {
  id: string;
  label: string;
  isOwn: boolean;
  progress: AircraftProgress | null;
}

export function isAtAirfield(position: Coordinates, airfield: Coordinates): boolean {
  return computeDistanceNm(position, airfield) <= AIRFIELD_RADIUS_NM;
}

export function getPhase(
  report: PositionReport,
  destination: Coordinates,
): AircraftProgress['phase'] {
  if (report.speedKt === null || report.speedKt > MAX_TAXI_SPEED_KT) return 'enRoute';
  return isAtAirfield(report, destination) ? 'arrived' : 'onGround';
}

/** Null if `position` is missing or has expired. */
export function computeProgress(
  position: Position | undefined,
  destination: Coordinates,
  nowMs: number,
): AircraftProgress | null {
  if (!position) return null;
  const recordedAtMs = Date.parse(position.recordedAt);
  const ageMinutes = (nowMs - recordedAtMs) / MS_PER_MINUTE;
  if (ageMinutes >= POSITION_LIFETIME_MINUTES) return null;

  const distanceNm = computeDistanceNm(position, destination);
  const isStale = ageMinutes > MAX_FRESH_AGE_MINUTES;
  const { speedKt } = position;
  const hasEta = !isStale && speedKt !== null && speedKt >= MIN_FLYING_SPEED_KT;
  return {
    position,
    phase: getPhase(position, destination),
    isStale,
    distanceNm,
    etaMs: hasEta ? recordedAtMs + (distanceNm / speedKt) * MS_PER_HOUR : null,
  };
}

function getListRank({ progress }: TrackedAircraft): number {
  if (!progress) return 2;
  return progress.isStale ? 1 : 0;
}

/** Live aircraft, then stale ones, then those not sharing. Rows keep their order as they fly. */
export function sortByActivity<Aircraft extends TrackedAircraft>(fleet: Aircraft[]): Aircraft[] {
  return [...fleet].sort((first, second) => getListRank(first) - getListRank(second));
}

/** The ETA of the next aircraft to arrive, if any has one. */
export function findNextEtaMs(fleet: TrackedAircraft[]): number | null {
  const etas = fleet.flatMap(({ progress }) => progress?.etaMs ?? []);
  return etas.length > 0 ? Math.min(...etas) : null;
}
