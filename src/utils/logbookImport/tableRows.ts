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
const SAMPLE_LENGTH = 32_000;
const SAMPLE_ROW_COUNT = 20;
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

function findLineEnd(text: string, startIndex: number): number {
  const index = text.indexOf('\n', startIndex);
  return index === -1 ? text.length : index + 1;
}

function countLines(text: string, startIndex: number, endIndex: number): number {
  let lineCount = 0;
  for (let index = startIndex; index < endIndex; index = findLineEnd(text, index)) lineCount += 1;
  return lineCount;
}

function splitIgnoringQuotes(line: string, delimiter: string): string[] {
  return line.split(delimiter).map((cell) => cell.trim().replace(/^"(.*)"$/, '$1'));
}

function splitRows(text: string, delimiter: string): TableRow[] | Refusal {
  const rows: TableRow[] = [];
  const hasTooManyRows = (): boolean => rows.length > MAX_ROW_COUNT + MAX_PREAMBLE_ROW_COUNT;
  let rowStart = 0;
  let lineNumber = 1;

  function addRow(cells: string[], rowEnd: number, hasStrayQuote: boolean): void {
    if (cells.some((cell) => cell.trim() !== '')) rows.push({ lineNumber, cells, hasStrayQuote });
    lineNumber += countLines(text, rowStart, rowEnd);
    rowStart = rowEnd;
  }

  /** Stops after a line with an unmatched quote, whose cell would otherwise absorb later rows. */
  function parseFrom(offset: number): void {
    Papa.parse<string[]>(text.slice(offset), {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }, parser) => {
        const rowEnd = offset + meta.cursor;
        const lineEnd = findLineEnd(text, rowStart);
        if (errors.some(({ code }) => code === 'MissingQuotes' || rowEnd > lineEnd)) {
          addRow(splitIgnoringQuotes(text.slice(rowStart, lineEnd), delimiter), lineEnd, true);
          parser.abort();
        } else {
          addRow(data, rowEnd, errors.length > 0);
          if (hasTooManyRows()) parser.abort();
        }
      },
    });
  }

  for (let repairCount = 0; repairCount <= MAX_QUOTE_REPAIR_COUNT; repairCount += 1) {
    parseFrom(rowStart);
    if (hasTooManyRows()) return { refusalReason: 'tooManyRows' };
    if (rowStart >= text.length) return rows;
  }
  const firstDamagedRow = rows.find((row) => row.hasStrayQuote);
  return { refusalReason: 'strayQuotes', lineNumber: firstDamagedRow?.lineNumber };
}

/** Splits delimited text into its non-empty rows. */
export function readTableRows(fileText: string): TableRow[] | Refusal {
  const text = fileText.replace(/\r\r?\n|\r/g, '\n').replace(/[\uFEFF\u200B\0\x1A]/g, '');
  const delimiter = detectDelimiter(text);
  return splitRows(removeSpacesBeforeQuotedCells(text, delimiter), delimiter);
}

/** The non-empty cells of a column. */
export function listColumnValues(rows: TableRow[], columnIndex: number): string[] {
  return rows.map(({ cells }) => cells[columnIndex]?.trim() ?? '').filter(Boolean);
}
