import { isDateText } from './cellDates';
import {
  countKnownHeadings,
  getFullHeading,
  matchColumns,
  type TableColumn,
} from './columnMatching';
import { MAX_PREAMBLE_ROW_COUNT, type TableRow } from './tableRows';

export interface Table {
  columns: TableColumn[];
  /** The rows above the header. */
  preambleRows: TableRow[];
  rows: TableRow[];
}

const MAX_COLUMN_COUNT = 500;
const MIN_KNOWN_HEADING_COUNT = 2;
const CERTAIN_HEADING_COUNT = 4;
const SAMPLE_VALUE_COUNT = 12;

function hasDate({ cells }: TableRow): boolean {
  return cells.slice(0, MAX_COLUMN_COUNT).some(isDateText);
}

/** The row with the most known headings above the flights, or -1. */
function findHeaderIndex(rows: TableRow[], startIndex: number): number {
  let headerIndex = -1;
  let bestCount = MIN_KNOWN_HEADING_COUNT - 1;
  for (const [index, row] of rows.slice(0, MAX_PREAMBLE_ROW_COUNT).entries()) {
    if (index < startIndex) continue;
    if (bestCount >= CERTAIN_HEADING_COUNT && hasDate(row)) break;
    const headingCount = countKnownHeadings(row.cells.slice(0, MAX_COLUMN_COUNT));
    if (headingCount > bestCount && !hasDate(row)) {
      headerIndex = index;
      bestCount = headingCount;
    }
  }
  return headerIndex;
}

/** The first non-empty values of each column. */
function collectSampleValues(rows: TableRow[], columnCount: number): string[][] {
  const samples = Array.from({ length: columnCount }, (): string[] => []);
  for (const { cells } of rows) {
    for (let index = 0; index < cells.length; index += 1) {
      const values = samples[index];
      if (!values || values.length === SAMPLE_VALUE_COUNT || cells[index] === '') continue;
      const value = cells[index]?.trim();
      if (value) values.push(value);
    }
  }
  return samples;
}

export function replaceRows(table: Table, rows: TableRow[]): Table {
  const samples = collectSampleValues(rows, table.columns.length);
  const columns = table.columns.map((column, index) => ({
    ...column,
    sampleValues: samples[index] ?? [],
  }));
  return { ...table, columns, rows };
}

/** Copies each group heading over the subheadings that follow it. */
function extendGroupHeadings(columns: TableColumn[]): TableColumn[] {
  let spanningHeading = '';
  return columns.map((column) => {
    spanningHeading = column.heading && (column.groupHeading || spanningHeading);
    return { ...column, groupHeading: column.groupHeading || spanningHeading };
  });
}

/** A merged cell is saved as its text beside empty cells: after it, or in a mirrored sheet before it. */
function fillMergedHeadings(columns: TableColumn[]): TableColumn[] {
  const rightwards = extendGroupHeadings(columns);
  const leftwards = extendGroupHeadings([...columns].reverse()).reverse();
  const countKnown = (candidate: TableColumn[]): number =>
    countKnownHeadings(candidate.map(getFullHeading));
  return countKnown(leftwards) > countKnown(rightwards) ? leftwards : rightwards;
}

/** Reads `headerRowCount` rows (0, 1 or 2) from `headerIndex` as the header of the rest. */
function createTable(allRows: TableRow[], headerIndex: number, headerRowCount: number): Table {
  const rows = allRows.slice(headerIndex + headerRowCount);
  const [headings = [], groupHeadings = []] = allRows
    .slice(headerIndex, headerIndex + headerRowCount)
    .map(({ cells }) => cells.slice(0, MAX_COLUMN_COUNT))
    .map((cells) => cells.map((cell) => cell.replace(/\s+/g, ' ').trim()))
    .reverse();
  const columnCount =
    Math.max(headings.length, groupHeadings.length) ||
    Math.min(rows[0]?.cells.length ?? 0, MAX_COLUMN_COUNT);

  const columns = collectSampleValues(rows, columnCount).map((sampleValues, index) => ({
    groupHeading: groupHeadings[index] ?? '',
    heading: headings[index] ?? '',
    sampleValues,
  }));
  return {
    columns: fillMergedHeadings(columns),
    preambleRows: allRows.slice(0, headerIndex),
    rows,
  };
}

function isHeadingRow(row: TableRow | undefined): boolean {
  const values = row?.cells.map((cell) => cell.trim()).filter(Boolean) ?? [];
  const isFigure = (value: string): boolean => /^\d[^a-z]*$/i.test(value) || isDateText(value);
  return values.length > 1 && !values.some(isFigure);
}

/** Without known headings, the flights start at the first date and the pilot matches the columns. */
function findUnlabelledTable(rows: TableRow[]): Table | null {
  const firstIndex = rows
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .findIndex((row) => row.cells.length > 1 && hasDate(row));
  if (firstIndex === -1) return null;
  return isHeadingRow(rows[firstIndex - 1])
    ? createTable(rows, firstIndex - 1, 1)
    : createTable(rows, firstIndex, 0);
}

/** A minutes column counts too: it has no field of its own, but is joined to its hours. */
function scoreHeader({ columns }: Table): number {
  const minutesColumns = columns.filter(({ heading }) => /^(m|mins?|minutes)\.?$/i.test(heading));
  return new Set(matchColumns(columns).filter(Boolean)).size + minutesColumns.length;
}

/** Locates the header, which has two rows in a sheet that copies a paper logbook. */
export function findTable(rows: TableRow[], startIndex = 0): Table | null {
  const headerIndex = findHeaderIndex(rows, startIndex);
  if (headerIndex === -1) return findUnlabelledTable(rows);
  return [headerIndex, headerIndex - 1]
    .filter((index) => isHeadingRow(rows[index]) && isHeadingRow(rows[index + 1]))
    .map((index) => createTable(rows, index, 2))
    .reduce(
      (best, table) => (scoreHeader(table) > scoreHeader(best) ? table : best),
      createTable(rows, headerIndex, 1),
    );
}
