/** Screen geometry of a Web Mercator map. Lengths are in points. */

import type { Bounds } from './bounds';
import { type Coordinates, RADIANS_PER_DEGREE } from './coordinates';

export const TILE_SIZE = 256;
export const LABEL_HEIGHT = 16;
// A labelled pin's footprint, with room for a thumb.
const MIN_PIN_SIZE = 48;
const MAX_LABEL_LENGTH = 22;

interface LabelledPosition {
  position: Coordinates;
  label: string;
}

export function computeZoom({ east, west }: Bounds, mapWidth: number): number {
  return Math.log2((mapWidth / TILE_SIZE) * (360 / (east - west)));
}

export function truncateLabel(text: string): string {
  return text.length > MAX_LABEL_LENGTH
    ? `${text.slice(0, MAX_LABEL_LENGTH - 1).trimEnd()}…`
    : text;
}

/** An upper estimate for the 11-point label font. */
export function estimateLabelWidth(text: string): number {
  const wideLetterCount = text.match(/[A-Zmw]/g)?.length ?? 0;
  return Math.ceil(text.length * 6.4 + wideLetterCount * 2.5) + 8;
}

function projectPosition({ latitude, longitude }: Coordinates, zoom: number): [number, number] {
  const pointsPerRadian = (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
  return [
    pointsPerRadian * longitude * RADIANS_PER_DEGREE,
    pointsPerRadian * Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE)),
  ];
}

function estimatePinWidth({ label }: LabelledPosition): number {
  return Math.max(MIN_PIN_SIZE, estimateLabelWidth(label));
}

export function arePinsOverlapping(
  first: LabelledPosition,
  second: LabelledPosition,
  zoom: number,
  minVerticalSpacing = MIN_PIN_SIZE,
): boolean {
  const [firstX, firstY] = projectPosition(first.position, zoom);
  const [secondX, secondY] = projectPosition(second.position, zoom);
  return (
    Math.abs(firstY - secondY) < minVerticalSpacing &&
    Math.abs(firstX - secondX) < (estimatePinWidth(first) + estimatePinWidth(second)) / 2
  );
}

/** Keeps each pin that is clear of those kept before it. */
export function removeOverlappingPins<Pin extends LabelledPosition>(
  pins: Pin[],
  zoom: number,
  minVerticalSpacing?: number,
): Pin[] {
  const clearPins: Pin[] = [];
  for (const pin of pins) {
    if (!clearPins.some((other) => arePinsOverlapping(pin, other, zoom, minVerticalSpacing)))
      clearPins.push(pin);
  }
  return clearPins;
}
