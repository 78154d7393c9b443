import type { Runway } from './types';

/** A physical runway: one end, or two of equal length and surface with the lowest number first. */
export type RunwayStrip = [Runway] | [Runway, Runway];

const OPPOSITE_SUFFIXES: Partial<Record<string, string>> = { L: 'R', R: 'L' };

export function getRunwayNumber({ designator }: Runway): number {
  return Number(designator.slice(0, 2));
}

/** The true heading. If `trueHeadingDeg` is null, this is the designator × 10: an approximation. */
export function getHeadingDeg(runway: Runway): number {
  return runway.trueHeadingDeg ?? getRunwayNumber(runway) * 10;
}

export function isHardRunway({ surface }: Runway): boolean {
  return surface === 'asphalt' || surface === 'concrete';
}

/** Parallel hard and grass runways can share their designators, so those alone do not decide. */
function isSameStrip(lowEnd: Runway, highEnd: Runway): boolean {
  const suffix = lowEnd.designator.slice(2);
  return (
    highEnd.designator ===
      `${getRunwayNumber(lowEnd) + 18}${OPPOSITE_SUFFIXES[suffix] ?? suffix}` &&
    highEnd.surface === lowEnd.surface &&
    highEnd.lengthM === lowEnd.lengthM
  );
}

export function isStripClosed(strip: RunwayStrip): boolean {
  return strip.every((runway) => runway.isClosed);
}

/** False if `runways` is empty, since the guide then knows nothing about them. */
export function areAllRunwaysClosed(runways: Runway[]): boolean {
  return runways.length > 0 && runways.every((runway) => runway.isClosed);
}

/** `08/26` */
export function getStripName(strip: RunwayStrip): string {
  return strip.map((runway) => runway.designator).join('/');
}

/** Pairs the ends. Open strips come first, longest first, so index 0 is the main runway. */
export function listStrips(runways: Runway[]): RunwayStrip[] {
  const unpaired = new Set(
    [...runways].sort((first, second) => getRunwayNumber(first) - getRunwayNumber(second)),
  );
  const strips: RunwayStrip[] = [];
  for (const lowEnd of unpaired) {
    const highEnd = [...unpaired].find((runway) => isSameStrip(lowEnd, runway));
    if (highEnd) unpaired.delete(highEnd);
    strips.push(highEnd ? [lowEnd, highEnd] : [lowEnd]);
  }
  return strips.sort(
    (first, second) =>
      Number(isStripClosed(first)) - Number(isStripClosed(second)) ||
      (second[0].lengthM ?? 0) - (first[0].lengthM ?? 0),
  );
}

export function getDefaultEnd(strip: RunwayStrip): Runway {
  return strip.find((runway) => !runway.isClosed) ?? strip[0];
}

/** The strip of `runways[landingIndex]`, or else the main strip, with its landing end first. */
export function orientStrip(runways: Runway[], landingIndex = -1): RunwayStrip | undefined {
  const strips = listStrips(runways);
  const landingEnd = runways[landingIndex] ?? (strips[0] && getDefaultEnd(strips[0]));
  if (!landingEnd) return undefined;
  const upwindEnd = strips
    .find((strip) => strip.includes(landingEnd))
    ?.find((runway) => runway !== landingEnd);
  return upwindEnd ? [landingEnd, upwindEnd] : [landingEnd];
}
