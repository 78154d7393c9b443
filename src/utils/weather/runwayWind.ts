import { findMaxBy } from '../collections';
import type { Sourced } from './currentWeather';
import type { Wind } from './types';
import { getHeadingDeg, getRunwayNumber, listStrips } from '../airfields/runways';
import type { Runway } from '../airfields/types';
import { RADIANS_PER_DEGREE } from '../geo/coordinates';

const MIN_NON_CALM_SPEED_KT = 3;

export interface WindComponent {
  speedKt: number;
  gustKt: number | null;
}

export interface RunwayWind {
  runway: Runway;
  /** Negative for a tailwind. */
  headwind: WindComponent;
  /** Negative from the left. */
  crosswind: WindComponent;
}

type NoSuggestionReason = 'unknownWind' | 'staleWind' | 'calm' | 'variable' | 'noOpenRunway';

function scaleWind({ speedKt, gustKt }: Wind, factor: number): WindComponent {
  // Math.sin gives 0.49999999999999994 for 30°, which would round 7.5 kt down.
  const exactFactor = Number(factor.toFixed(10)) || 0;
  return { speedKt: speedKt * exactFactor, gustKt: gustKt === null ? null : gustKt * exactFactor };
}

/** The components on each open runway, main strip first. Empty if `wind` has no direction. */
export function listRunwayWinds(runways: Runway[], wind: Wind | null): RunwayWind[] {
  if (!wind || wind.directionDeg === null || wind.speedKt === 0) return [];
  const { directionDeg } = wind;
  return listStrips(runways)
    .flat()
    .filter((runway) => !runway.isClosed)
    .map((runway) => {
      const angle = (directionDeg - getHeadingDeg(runway)) * RADIANS_PER_DEGREE;
      return {
        runway,
        headwind: scaleWind(wind, Math.cos(angle)),
        crosswind: scaleWind(wind, Math.sin(angle)),
      };
    });
}

/** The open runway with the most headwind, or the longest of its parallels. */
function findBestRunway(runways: Runway[], wind: Wind | null): RunwayWind | undefined {
  const runwayWinds = listRunwayWinds(runways, wind);
  const best = findMaxBy(runwayWinds, ({ headwind }) => headwind.speedKt);
  // Parallels share a number, although their recorded headings can differ by a few degrees.
  return (
    best &&
    runwayWinds.find(({ runway }) => getRunwayNumber(runway) === getRunwayNumber(best.runway))
  );
}

export function suggestRunway(
  runways: Runway[],
  wind: Sourced<Wind> | null,
): RunwayWind | NoSuggestionReason {
  if (!wind) return 'unknownWind';
  if (wind.isStale) return 'staleWind';
  if (wind.value.speedKt < MIN_NON_CALM_SPEED_KT) return 'calm';
  if (wind.value.directionDeg === null) return 'variable';
  return findBestRunway(runways, wind.value) ?? 'noOpenRunway';
}

/** The suggested runway, provided that it has a headwind. */
export function findIntoWindRunway(runways: Runway[], wind: Sourced<Wind>): Runway | undefined {
  const suggestion = suggestRunway(runways, wind);
  return typeof suggestion !== 'string' && suggestion.headwind.speedKt > 0
    ? suggestion.runway
    : undefined;
}

/** The largest crosswind among `winds`, when each is met on its own best runway. */
export function findWorstCrosswind(runways: Runway[], winds: Wind[]): RunwayWind | undefined {
  const bestRunways = winds.flatMap((wind) => findBestRunway(runways, wind) ?? []);
  return findMaxBy(bestRunways, ({ crosswind }) => Math.abs(crosswind.gustKt ?? crosswind.speedKt));
}

export function findStrongestWind(winds: Wind[]): Wind | null {
  return findMaxBy(winds, ({ speedKt, gustKt }) => gustKt ?? speedKt) ?? null;
}
