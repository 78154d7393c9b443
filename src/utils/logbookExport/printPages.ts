import { sumBy } from '../collections';
import { formatDuration } from '../format/durations';
import { joinDetails } from '../format/text';
import { t } from '../i18n';
import type { AircraftClass, BroughtForward, Flight } from '../logbook/records';
import { type DateRange, isInRange } from '../time/dateRanges';
import { computeTotals, isBroughtForward, listAddedFlights, type Totals } from '../totals/totals';

export const ROW_HEIGHT_MM = 7.5;
export const LINE_HEIGHT_MM = 2.8;
const BODY_HEIGHT_MM = 16 * ROW_HEIGHT_MM;
// Both lengths allow for text in capitals, and for the space that word wrapping leaves unused.
const REMARKS_CELL_LENGTH = 40;
const FULL_WIDTH_LINE_LENGTH = 160;

const SINGLE_ENGINE_CLASSES: (AircraftClass | null)[] = [
  'sep',
  'sepSea',
  'tmg',
  'microlightThreeAxis',
  'microlightFlexwing',
];

export type PrintTotals = Totals & { singleEngineMinutes: number; multiEngineMinutes: number };

export interface PrintEntry {
  flight: Flight;
  remarks: string;
  /** The height of the full-width row for `remarks`, or 0 if they fit their own column. */
  remarksRowHeightMm: number;
}

export interface PrintPage {
  entries: PrintEntry[];
  blankRowCount: number;
  pageTotals: PrintTotals;
  earlierTotals: PrintTotals;
  runningTotals: PrintTotals;
}

export function computePrintTotals(
  flights: Flight[],
  broughtForward: BroughtForward[],
): PrintTotals {
  function sumSinglePilotMinutes(classes: (AircraftClass | null)[]): number {
    const hasClass = (record: Flight | BroughtForward): boolean =>
      classes.includes(record.aircraftClass);
    const classFlights = listAddedFlights(flights, broughtForward).filter(hasClass);
    return (
      sumBy(classFlights, (flight) => (flight.capacity === 'p2' ? 0 : flight.blockMinutes)) +
      sumBy(broughtForward.filter(hasClass), (record) => record.p1Minutes + record.dualMinutes)
    );
  }
  return {
    ...computeTotals(flights, broughtForward),
    singleEngineMinutes: sumSinglePilotMinutes(SINGLE_ENGINE_CLASSES),
    multiEngineMinutes: sumSinglePilotMinutes(['mep']),
  };
}

function addTotals(first: PrintTotals, second: PrintTotals): PrintTotals {
  const sum = { ...first };
  for (const name of Object.keys(sum) as (keyof PrintTotals)[]) sum[name] += second[name];
  return sum;
}

/** Adds the facts that the page has no column for. */
function describeRemarks({ capacity, trainingMark, instrumentMinutes, remarks }: Flight): string {
  return joinDetails(
    capacity === 'p1s' && t('logbook.capacities.p1s'),
    trainingMark && t(`logbook.trainingMarks.${trainingMark}`),
    instrumentMinutes > 0 &&
      t('logbookExport.print.instrument', { time: formatDuration(instrumentMinutes) }),
    remarks.replace(/\s+/g, ' ').trim(),
  );
}

function createEntry(flight: Flight): PrintEntry {
  const remarks = describeRemarks(flight);
  const wideCharacterCount = remarks.match(/[MWm@%—\u2E80-\uFFFD]/g)?.length ?? 0;
  const length = remarks.length + wideCharacterCount / 2;
  const lineCount = length > REMARKS_CELL_LENGTH ? Math.ceil(length / FULL_WIDTH_LINE_LENGTH) : 0;
  // Half a line is the row's padding.
  return { flight, remarks, remarksRowHeightMm: lineCount && (lineCount + 0.5) * LINE_HEIGHT_MM };
}

function measureHeightMm(entries: PrintEntry[]): number {
  return sumBy(entries, (entry) => ROW_HEIGHT_MM + entry.remarksRowHeightMm);
}

function splitByHeight(entries: PrintEntry[]): PrintEntry[][] {
  const pages: PrintEntry[][] = [];
  for (const entry of entries) {
    const page = pages[pages.length - 1];
    if (page && measureHeightMm([...page, entry]) <= BODY_HEIGHT_MM) page.push(entry);
    else pages.push([entry]);
  }
  return pages;
}

/** A flight as a passenger is no logbook entry under FCL.050. */
export function listPrintedFlights(flights: Flight[], range: DateRange): Flight[] {
  return flights.filter(
    (flight) => flight.capacity !== 'passenger' && isInRange(flight.date, range),
  );
}

/** `flights` is the whole logbook, oldest first. Those before `range` count as earlier pages. */
export function paginateLogbook(
  flights: Flight[],
  broughtForward: BroughtForward[],
  range: DateRange,
): PrintPage[] {
  const earlierFlights = flights.filter((flight) => flight.date < range.startDate);
  let runningTotals = computePrintTotals(earlierFlights, broughtForward);
  return splitByHeight(listPrintedFlights(flights, range).map(createEntry)).map((entries) => {
    const earlierTotals = runningTotals;
    const addedFlights = entries
      .map((entry) => entry.flight)
      .filter((flight) => !isBroughtForward(flight, broughtForward));
    const pageTotals = computePrintTotals(addedFlights, []);
    runningTotals = addTotals(earlierTotals, pageTotals);
    const blankRowCount = Math.floor((BODY_HEIGHT_MM - measureHeightMm(entries)) / ROW_HEIGHT_MM);
    return {
      entries,
      blankRowCount: Math.max(blankRowCount, 0),
      pageTotals,
      earlierTotals,
      runningTotals,
    };
  });
}
