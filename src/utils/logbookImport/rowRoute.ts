import type { LogbookFormat } from './formats';
import type { RowReader } from './rowReader';
import { type Flight, MAX_TEXT_LENGTHS } from '../logbook/records';

const CODE_LIST = /^[A-Z\d]{3,5}( [A-Z\d]{3,5})*$|^[a-z\d]{4}( [a-z\d]{3,5})*$/;

/** Splits `Old Sarum - Popham`, `EGHP-EGHN` or `EGHP SAM EGHN` into its places. */
function splitRoute(route: string): string[] {
  if (route === '' || /^(local|circuits)$/i.test(route)) return [];
  if (CODE_LIST.test(route)) return route.split(' ');
  const places = route.split(/ - | to |->|[–→>,;]/i);
  return (places.length > 1 ? places : route.split(/-|\s{2,}/))
    .map((place) => place.trim())
    .filter(Boolean);
}

/** SkyDemon writes `EGHP Popham`. The code alone is what links a flight to the airfield guide. */
function readPlace(
  reader: RowReader,
  field: 'departure' | 'arrival',
  format: LogbookFormat,
): string {
  const text = reader.getText(field);
  return format.name === 'skydemon' ? text.replace(/^([A-Z]{4}) .*/, '$1') : text;
}

/** ForeFlight wraps a comment in a second pair of quotes. */
function listRemarks(reader: RowReader, format: LogbookFormat): string[] {
  return reader.listCells('remarks').map(({ text }) => {
    const isWrapped = format.name === 'foreflight' && text.startsWith('"') && text.endsWith('"');
    return isWrapped ? text.slice(1, -1) : text;
  });
}

/** A flight has no field for the places between its ends, so such a route joins the remarks. */
export function readRouteAndRemarks(
  reader: RowReader,
  format: LogbookFormat,
): Pick<Flight, 'departure' | 'arrival' | 'remarks'> {
  const route = reader.getText('route');
  const places = splitRoute(route);
  const departure = readPlace(reader, 'departure', format) || (places[0] ?? '');
  const arrival = readPlace(reader, 'arrival', format) || (places[places.length - 1] ?? '');
  const remarks = listRemarks(reader, format);
  if (places.some((place) => place !== departure && place !== arrival)) remarks.push(route);
  return {
    departure: reader.cleanText('departure', departure, MAX_TEXT_LENGTHS.departure),
    arrival: reader.cleanText('arrival', arrival, MAX_TEXT_LENGTHS.arrival),
    remarks: reader.cleanText('remarks', remarks.join('\n').trim(), MAX_TEXT_LENGTHS.remarks),
  };
}
