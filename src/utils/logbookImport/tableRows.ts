import Papa from 'papaparse';

import { countKnownHeadings } from './columnMatching';
import { MAX_ROW_COUNT, type Refusal } from './refusals';

export interface TableRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
  hasStrayQuote: boolean;
}

/** ForeFlight lists every aircraft above the flights' header. */
export const MAX_PREAMBLE_ROW_COUNT = 2000;

const DELIMITERS = [',', ';', '\t', '|'];
const INVISIBLE_CHARACTERS = ['\uFEFF', '\u200B', '\0', '\x1A'];
const SAMPLE_LENGTH = 32_000;
const SAMPLE_ROW_COUNT = 20;
const ROWS_PER_BATCH = 1000;
// Each repair restarts the parser, so an unlimited number would take quadratic time.
const MAX_QUOTE_REPAIR_COUNT = 50;

/** Prefers the delimiter that reveals the most known headings, and then the most cells. */
function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH).trimStart(), {
      delimiter,
      preview: SAMPLE_ROW_COUNT,
    });
    const headingCount = Math.max(0, ...data.map(countKnownHeadings));
    return { delimiter, headingCount, cellCount: data.flat().length };
  });
  candidates.sort(
    (first, second) =>
      second.headingCount - first.headingCount || second.cellCount - first.cellCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

/** Papa Parse recognises an opening quote only directly after a delimiter. */
function removeSpacesBeforeQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

function countLines(cells: string[]): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell !== '' && cell.includes('\n')) lineCount += cell.split('\n').length - 1;
  }
  return lineCount;
}

/** The index that follows `lineCount` lines from `startIndex`. */
function skipLines(text: string, startIndex: number, lineCount: number): number {
  let index = startIndex;
  for (let line = 0; line < lineCount; line += 1)
    index = text.indexOf('\n', index) + 1 || text.length;
  return index;
}

function splitIgnoringQuotes(line: string, delimiter: string): string[] {
  return line.split(delimiter).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** Most cells equal the one above. Keeping one string for both saves memory and garbage collection. */
function shareRepeatedCells(cells: string[], previousCells: string[]): void {
  for (let index = 0; index < previousCells.length; index += 1) {
    const previousCell = previousCells[index];
    if (previousCell && cells[index] === previousCell) cells[index] = previousCell;
  }
}

/** An unmatched quote makes a cell absorb later lines, so parsing restarts after its own line. */
function splitRows(text: string, delimiter: string): TableRow[] | Refusal {
  const rows: TableRow[] = [];
  const repairedLineNumbers: number[] = [];
  let rowStart = 0;
  let lineNumber = 1;

  while (rowStart < text.length) {
    const config = { delimiter, newline: '\n', preview: ROWS_PER_BATCH, fastMode: false } as const;
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(rowStart), config);
    const damagedIndexes = new Set(errors.map((error) => error.row));

    const hasMultilineRow = skipLines(text, rowStart, data.length) < rowStart + meta.cursor;
    for (const [index, parsedCells] of data.entries()) {
      const hasStrayQuote = damagedIndexes.has(index);
      const parsedLineCount = hasMultilineRow ? countLines(parsedCells) : 1;
      const needsRepair = hasStrayQuote && parsedLineCount > 1;
      const lineCount = needsRepair ? 1 : parsedLineCount;
      const rowEnd = skipLines(text, rowStart, lineCount);
      const cells = needsRepair
        ? splitIgnoringQuotes(text.slice(rowStart, rowEnd), delimiter)
        : parsedCells;
      shareRepeatedCells(cells, rows.at(-1)?.cells ?? []);
      if (cells.some(isFilled)) rows.push({ lineNumber, cells, hasStrayQuote });
      if (needsRepair) repairedLineNumbers.push(lineNumber);
      rowStart = rowEnd;
      lineNumber += lineCount;
      if (needsRepair) break;
    }

    if (rows.length > MAX_ROW_COUNT + MAX_PREAMBLE_ROW_COUNT)
      return { refusalReason: 'tooManyRows' };
    if (repairedLineNumbers.length > MAX_QUOTE_REPAIR_COUNT) {
      return { refusalReason: 'strayQuotes', lineNumber: repairedLineNumbers[0] };
    }
  }
  return rows;
}

/** Unifies line ends, and removes invisible characters and trailing blank lines. */
function normaliseText(fileText: string): string {
  const text = fileText.includes('\r') ? fileText.replace(/\r\r?\n|\r/g, '\n') : fileText;
  return INVISIBLE_CHARACTERS.reduce(
    (result, character) => result.replaceAll(character, ''),
    text,
  ).trimEnd();
}

/** Splits delimited text into its non-empty rows. */
export function readTableRows(fileText: string): TableRow[] | Refusal {
  const text = normaliseText(fileText);
  const delimiter = detectDelimiter(text);
  return splitRows(removeSpacesBeforeQuotedCells(text, delimiter), delimiter);
}

/** The non-empty cells of a column. */
export function listColumnValues(rows: TableRow[], columnIndex: number): string[] {
  return rows.map(({ cells }) => cells[columnIndex]?.trim() ?? '').filter(Boolean);
}
