import { isTrueText, parseAircraftClass } from './cellTerms';
import { matchColumns } from './columnMatching';
import type { LogbookFile } from './logbookFile';
import { type CellOptions, createTableLayout, RowReader } from './rowReader';
import { findTable } from './tableHeader';
import { type Flight, MAX_TEXT_LENGTHS } from '../logbook/records';
import { normaliseRegistration } from '../logbook/registrations';

type AircraftDetails = Pick<Flight, 'registration' | 'aircraftType' | 'aircraftClass'>;

/** Aircraft by the text of their registration cell. */
export type AircraftTable = Map<string, AircraftDetails>;

/** A flag column, such as `AC_TMG`, describes the aircraft by its heading. */
function describeClass(reader: RowReader): string {
  return reader
    .listCells('aircraftClass')
    .map(({ heading, text }) => (isTrueText(text) ? heading : text))
    .join(' ');
}

export function readAircraft(reader: RowReader): AircraftDetails {
  // MyFlightbook gives an anonymous aircraft a number that starts with `#`.
  const registration = normaliseRegistration(reader.getText('registration').replace(/^#\d+$/, ''));
  const aircraftType = reader.getText('aircraftType') || reader.getText('simulatorType');
  return {
    registration: reader.cleanText('registration', registration, MAX_TEXT_LENGTHS.registration),
    aircraftType: reader.cleanText('aircraftType', aircraftType, MAX_TEXT_LENGTHS.aircraftType),
    aircraftClass: parseAircraftClass(describeClass(reader)),
  };
}

/** ForeFlight keeps each aircraft's type and class in a table above the flights. */
export function readAircraftTable(
  { format, preambleRows }: LogbookFile,
  options: CellOptions,
): AircraftTable {
  const table = format.name === 'foreflight' ? findTable(preambleRows) : null;
  if (!table) return new Map();
  const layout = createTableLayout(table.columns, matchColumns(table.columns), options);
  return new Map(
    table.rows
      .map((row) => new RowReader(row, layout))
      .filter((reader) => reader.getText('registration') !== '')
      .map((reader) => [reader.getText('registration'), readAircraft(reader)]),
  );
}
