import { escapeMarkup } from './markup';
import { METRES_PER_FOOT } from '../format/units';
import type { TrackPoint } from '../logbook/records';

function formatTrackPoint({ latitude, longitude, altitudeFt, timestampMs }: TrackPoint): string {
  const position = `lat="${latitude.toFixed(6)}" lon="${longitude.toFixed(6)}"`;
  const elevation =
    altitudeFt === null ? '' : `<ele>${(altitudeFt * METRES_PER_FOOT).toFixed(1)}</ele>`;
  const time = `<time>${new Date(timestampMs).toISOString()}</time>`;
  return `      <trkpt ${position}>${elevation}${time}</trkpt>`;
}

/** A GPX 1.1 document with one track. */
export function formatGpx(name: string, points: TrackPoint[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Chocks" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>${escapeMarkup(name)}</name>
    <trkseg>
${points.map(formatTrackPoint).join('\n')}
    </trkseg>
  </trk>
</gpx>
`;
}
