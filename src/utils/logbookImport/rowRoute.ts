import type { LogbookFormat } from './formats';
import type { RowReader } from './rowReader';
import { type Flight, MAX_TEXT_LENGTHS } from '../logbook/records';

/** SkyDemon writes `EGHP Popham`. The code alone is what links a flight to the airfield guide. */
function readPlace(
  reader: RowReader,
  field: 'departure' | 'arrival',
  format: LogbookFormat,
): string {
  const text = reader.getText(field);
  return format.name === 'skydemon' ? text.replace(/^([A-Z]{4}) .*/, '$1') : text;
}

function appendLine(text: string, line: string): string {
  return text && line ? `${text}\n${line}` : text || line;
}

/** ForeFlight wraps a comment in a second pair of quotes. */
function readRemarks(reader: RowReader, format: LogbookFormat): string {
  let remarks = '';
  for (const { text } of reader.listCells('remarks')) {
    const isWrapped = format.name === 'foreflight' && text.startsWith('"') && text.endsWith('"');
    remarks = appendLine(remarks, isWrapped ? text.slice(1, -1).trim() : text);
  }
  return remarks;
}

/** A flight has no field for the places between its ends, so such a route joins the remarks. */
export function readRouteAndRemarks(
  reader: RowReader,
  format: LogbookFormat,
): Pick<Flight, 'departure' | 'arrival' | 'remarks'> {
  const route = reader.getText('route');
  const places = reader.readRoutePlaces();
  const departure = readPlace(reader, 'departure', format) || (places[0] ?? '');
  const arrival = readPlace(reader, 'arrival', format) || (places[places.length - 1] ?? '');
  const hasWaypoints = places.some((place) => place !== departure && place !== arrival);
  const remarks = appendLine(readRemarks(reader, format), hasWaypoints ? route : '');
  return {
    departure: reader.cleanText('departure', departure, MAX_TEXT_LENGTHS.departure),
    arrival: reader.cleanText('arrival', arrival, MAX_TEXT_LENGTHS.arrival),
    remarks: reader.cleanText('remarks', remarks, MAX_TEXT_LENGTHS.remarks),
  };
}
