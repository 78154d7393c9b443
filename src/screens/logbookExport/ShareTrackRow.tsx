import type { Flight, TrackPoint } from '../../utils/logbook/records';

export function ShareTrackRow(_props: { flight: Flight; track: TrackPoint[] }): null {
  return null;
}
