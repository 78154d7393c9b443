import type { Coordinates } from '../geo/coordinates';
import { arePinsOverlapping, removeOverlappingPins } from '../geo/mapLabels';

interface Pin {
  id: string;
  label: string;
  position: Coordinates;
}

interface LabelOptions {
  destination: Pin;
  selectedId: string | null;
  zoom: number;
}

/**
 * The IDs of the pins that have room for a label. The selected aircraft has priority, and the
 * destination, which the screen also names, is labelled only when clear of every aircraft.
 */
export function listLabelledIds(
  fleet: Pin[],
  { destination, selectedId, zoom }: LabelOptions,
): string[] {
  const selected = fleet.filter(({ id }) => id === selectedId);
  const labelled = removeOverlappingPins([...selected, ...fleet], zoom);
  if (!fleet.some((aircraft) => arePinsOverlapping(destination, aircraft, zoom)))
    labelled.push(destination);
  return labelled.map(({ id }) => id);
}
