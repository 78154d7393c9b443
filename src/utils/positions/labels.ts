import type { Coordinates } from '../geo/coordinates';
import { arePinsOverlapping } from '../geo/mapLabels';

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
  const isClearOf = (pin: Pin, others: Pin[]): boolean =>
    !others.some((other) => arePinsOverlapping(pin, other, zoom));

  const labelled = fleet.filter(({ id }) => id === selectedId);
  for (const aircraft of fleet) if (isClearOf(aircraft, labelled)) labelled.push(aircraft);
  if (isClearOf(destination, fleet)) labelled.push(destination);
  return labelled.map(({ id }) => id);
}
