import { isTrueText } from './cellTerms';
import type { ImportChoices } from './choices';
import { countKnownHeadings } from './columnMatching';
import { hasFieldGroup } from './fieldGroups';
import type { LogbookFile } from './logbookFile';
import { readAircraftTable } from './rowAircraft';
import { readFlight, type RowContext } from './rowFlight';
import type { RowIssue, SkipReason } from './rowIssues';
import { createTableLayout, RowReader } from './rowReader';
import { readFlightTimes } from './rowTimes';
import { countLandings } from '../logbook/flights';
import type { Flight } from '../logbook/records';

/** Each row of the table is in `flights`, skipped in `issues`, or in `summaryLineNumbers`. */
export interface ParsedLogbook {
  flights: Flight[];
  flaggedFlightsByLine: Map<number, Flight>;
  issues: RowIssue[];
  /** The lines that hold totals, a note without figures, or the header again. */
  summaryLineNumbers: number[];
}

const TOTALS_LABEL = /^\s*((\w+ )?(sub-?)?totals?\b|sum\s*$|carried (forward|fwd)|c\/f(wd)?\b)/i;
const DATED_TOTALS_LABEL = /^\s*(sub|grand )?totals?:?\s*$/i;
const BROUGHT_FORWARD_LABEL =
  /\b(brought (forward|fwd)|b\/f(wd)?|previous (experience|logbook))\b/i;

/** The first filled cell of those that only a flight's row has a value for. */
function getIdentifyingText(reader: RowReader): string {
  return (
    reader.getText('capacity') ||
    reader.getText('registration') ||
    reader.getText('departure') ||
    reader.getText('route')
  );
}

/** Searches the whole row only if it identifies no flight, since remarks may say anything. */
function hasLabel(reader: RowReader, label: RegExp): boolean {
  const text = getIdentifyingText(reader);
  return text === '' ? reader.row.cells.some((cell) => label.test(cell)) : label.test(text);
}

function isBroughtForwardRow(reader: RowReader): boolean {
  return isTrueText(reader.getText('isBroughtForward')) || hasLabel(reader, BROUGHT_FORWARD_LABEL);
}

function isSummaryRow(reader: RowReader, hasDate: boolean, isLastRow: boolean): boolean {
  if (hasDate) return hasLabel(reader, DATED_TOTALS_LABEL);
  const dateText = reader.getDateText();
  const isRepeatedHeader = dateText !== '' && countKnownHeadings([dateText]) > 0;
  const hasOnlyFigures = !reader.row.cells.some((cell) => /[a-z]/i.test(cell));
  const isNote =
    getIdentifyingText(reader) === '' && !reader.row.cells.some((cell) => /\d/.test(cell));
  return (
    isRepeatedHeader ||
    isNote ||
    TOTALS_LABEL.test(dateText) ||
    hasLabel(reader, TOTALS_LABEL) ||
    (isLastRow && dateText === '' && hasOnlyFigures)
  );
}

/** A row without a duration is still a flight if it has landings, a role or an unreadable total. */
function findSkipReason(reader: RowReader, flight: Flight): SkipReason | null {
  if (flight.blockMinutes > 0) return null;
  if (reader.readMinutes('groundTraining') > 0) return 'groundTraining';
  const wasFlown =
    countLandings(flight) > 0 ||
    reader.getText('capacity') !== '' ||
    reader.issues.some((issue) => issue.reason === 'unreadableValue');
  return wasFlown ? null : 'noDuration';
}

function flagDamagedRow(reader: RowReader, flight: Flight, columnCount: number): void {
  const { cells, hasStrayQuote } = reader.row;
  if (flight.blockMinutes === 0) reader.flagRow('noDuration');
  if (hasStrayQuote) reader.flagRow('strayQuote');
  const hasExtraCells =
    cells.length > columnCount && cells.slice(columnCount).join('').trim() !== '';
  if (hasExtraCells) reader.flagRow('extraCells');
}

function parseRow(
  reader: RowReader,
  context: RowContext,
  isLastRow: boolean,
): Flight | SkipReason | 'summary' {
  if (isBroughtForwardRow(reader)) return 'broughtForward';
  const times = readFlightTimes(reader, context);
  if (isSummaryRow(reader, times !== null, isLastRow)) return 'summary';
  if (!times) return reader.getDateText() === '' ? 'noDate' : 'unreadableDate';
  const flight = readFlight(reader, times, context);
  flagDamagedRow(reader, flight, context.fields.length);
  return findSkipReason(reader, flight) ?? flight;
}

export function parseFlights(
  file: LogbookFile,
  choices: ImportChoices,
  today: string,
): ParsedLogbook {
  const options = { ...choices, today, format: file.format };
  const layout = createTableLayout(file.columns, choices.fields, options);
  const context: RowContext = {
    ...options,
    aircraftTable: readAircraftTable(file, options),
    hasRoleColumn: hasFieldGroup(choices.fields, 'role'),
  };

  const logbook: ParsedLogbook = {
    flights: [],
    flaggedFlightsByLine: new Map(),
    issues: [],
    summaryLineNumbers: [],
  };
  for (const row of file.rows) {
    const reader = new RowReader(row, layout);
    const result = parseRow(reader, context, row === file.rows[file.rows.length - 1]);
    if (result === 'summary') {
      logbook.summaryLineNumbers.push(row.lineNumber);
    } else if (typeof result === 'string') {
      logbook.issues.push(reader.createSkipIssue(result, reader.getDateText()));
    } else {
      logbook.flights.push(result);
      if (reader.issues.length > 0) logbook.flaggedFlightsByLine.set(row.lineNumber, result);
      logbook.issues.push(...reader.issues);
    }
  }
  return logbook;
}
