import { getHeadingDeg, listStrips, type RunwayStrip } from './runways';
import type { Runway } from './types';

// Keeps both designators of a short strip legible.
const MIN_RELATIVE_LENGTH = 0.7;

interface StripPlacement {
  strip: RunwayStrip;
  headingDeg: number;
  /** A fraction of the longest strip's length. */
  relativeLength: number;
  /** In strip widths to the right of the centre, seen from the first end's approach. */
  lateralOffset: number;
}

function getSide([{ designator }]: RunwayStrip): number {
  return Number(designator.endsWith('R')) - Number(designator.endsWith('L'));
}

/**
 * A schematic in drawing order, with the main runway on top. The guide has no threshold positions,
 * so strips cross at the centre and parallel ones lie side by side.
 */
export function layOutRunwayPlan(runways: Runway[]): StripPlacement[] {
  const strips = listStrips(runways).reverse();
  const maxLengthM = Math.max(1, ...runways.map(({ lengthM }) => lengthM ?? 0));
  return strips.map((strip) => {
    const [firstEnd] = strip;
    const parallels = strips
      .filter(([{ designator }]) => designator.startsWith(firstEnd.designator.slice(0, 2)))
      .sort((first, second) => getSide(first) - getSide(second));
    return {
      strip,
      headingDeg: getHeadingDeg(firstEnd),
      relativeLength: Math.max(MIN_RELATIVE_LENGTH, (firstEnd.lengthM ?? maxLengthM) / maxLengthM),
      lateralOffset: parallels.indexOf(strip) - (parallels.length - 1) / 2,
    };
  });
}
