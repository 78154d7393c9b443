import { type CellTime, createTimeParser, type DateOptions, parseCellDate } from './cellDates';
import {
  type DurationUnit,
  parseCellAmount,
  parseCellCount,
  parseCellDuration,
} from './cellFigures';
import { isPlaceholderText, isTrueText, splitRoute } from './cellTerms';
import { type ColumnFields, getFullHeading, type TableColumn } from './columnMatching';
import { listGroupSamples } from './fieldGroups';
import type { LogbookFormat } from './formats';
import type { ImportField } from './headings';
import type { FlagReason, RowIssue, SkipReason } from './rowIssues';
import type { TableRow } from './tableRows';
import { groupBy } from '../collections';
import { MAX_BLOCK_MINUTES } from '../logbook/records';
import { removeFormulaEscape } from '../logbookExport/csv';

type CellParser<Value> = (text: string) => Value | null;

export type CellOptions = DateOptions & { durationUnit: DurationUnit; format: LogbookFormat };

/** What the readers of all rows of a table share. */
interface TableLayout {
  headings: string[];
  columnIndexByField: Map<ImportField | null, number>;
  /** Leaves out the columns that are empty in every row. */
  filledColumnIndexesByField: Map<ImportField | null | undefined, number[]>;
  parseDate: CellParser<string>;
  parseTime: CellParser<CellTime>;
  parseMinutes: CellParser<number>;
  parseCount: CellParser<number>;
  parseAmount: CellParser<string>;
  parseRoute: CellParser<string[]>;
}

/** A logbook repeats few distinct values, so each is parsed once. */
function cacheResults<Value>(parse: CellParser<Value>): CellParser<Value> {
  const results = new Map<string, Value | null>();
  return (text) => {
    const cachedResult = results.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = parse(text);
    results.set(text, result);
    return result;
  };
}

export function createTableLayout(
  columns: TableColumn[],
  fields: ColumnFields,
  options: CellOptions,
): TableLayout {
  return {
    headings: columns.map(getFullHeading),
    columnIndexByField: new Map(fields.map((field) => [field, fields.indexOf(field)])),
    filledColumnIndexesByField: groupBy(
      [...fields.keys()].filter((index) => columns[index]?.sampleValues.length),
      (index) => fields[index],
    ),
    parseDate: (text) => parseCellDate(text, options),
    parseTime: cacheResults(
      createTimeParser(listGroupSamples(columns, fields, 'clockTime'), options),
    ),
    parseMinutes: cacheResults((text) => {
      const minutes = parseCellDuration(text, options.durationUnit);
      return minutes !== null && minutes <= MAX_BLOCK_MINUTES ? minutes : null;
    }),
    parseCount: cacheResults(parseCellCount),
    parseAmount: cacheResults(parseCellAmount),
    parseRoute: cacheResults((text) => splitRoute(text, options.format)),
  };
}

/** Reads one row's cells by field, and collects an issue for each that it cannot use. */
export class RowReader {
  readonly issues: RowIssue[] = [];

  constructor(
    readonly row: TableRow,
    private readonly layout: TableLayout,
  ) {}

  hasColumn(field: ImportField): boolean {
    return this.layout.columnIndexByField.has(field);
  }

  getText(field: ImportField): string {
    const columnIndex = this.layout.columnIndexByField.get(field);
    return columnIndex === undefined ? '' : this.getCellText(columnIndex);
  }

  getHeading(field: ImportField): string {
    return this.layout.headings[this.layout.columnIndexByField.get(field) ?? -1] ?? '';
  }

  /** The non-empty cells of a repeatable field. */
  listCells(field: ImportField): { heading: string; text: string }[] {
    const columnIndexes = this.layout.filledColumnIndexesByField.get(field);
    if (!columnIndexes) return [];
    const cells = [];
    for (const columnIndex of columnIndexes) {
      const text = this.getCellText(columnIndex);
      if (text) cells.push({ heading: this.layout.headings[columnIndex] ?? '', text });
    }
    return cells;
  }

  /** Null for an empty cell, and for one that `parse` rejects, which is also flagged. */
  readValue<Value>(
    field: ImportField,
    parse: CellParser<Value>,
    flagReason: FlagReason = 'unreadableValue',
  ): Value | null {
    const text = this.getText(field);
    if (text === '') return null;
    const value = parse(text);
    if (value === null && !isPlaceholderText(text)) this.flagRow(flagReason, field);
    return value;
  }

  /** Without a date column, the date is part of the first timestamp. */
  getDateText(): string {
    if (this.hasColumn('date')) return this.getText('date');
    return this.getText('offBlocks') || this.getText('takeoff');
  }

  readDate(): string | null {
    return this.layout.parseDate(this.getDateText());
  }

  readTime(field: ImportField): CellTime | null {
    return this.readValue(field, this.layout.parseTime);
  }

  /** Zero if the cell has no duration. With `tickMinutes`, a tick such as `x` stands for those. */
  readMinutes(field: ImportField, tickMinutes?: number): number {
    const text = this.getText(field);
    const minutes = text === '' ? 0 : this.layout.parseMinutes(text);
    if (minutes !== null) return minutes;
    if (tickMinutes !== undefined && isTrueText(text)) return tickMinutes;
    if (!isPlaceholderText(text)) this.flagRow('unreadableValue', field);
    return 0;
  }

  readCount(field: ImportField): number | null {
    return this.readValue(field, this.layout.parseCount);
  }

  readAmount(field: ImportField): string | null {
    return this.readValue(field, this.layout.parseAmount, 'unreadableAmount');
  }

  readMeterHours(field: ImportField): string | null {
    return this.readValue(field, this.layout.parseAmount);
  }

  readRoutePlaces(): readonly string[] {
    return this.readValue('route', this.layout.parseRoute) ?? [];
  }

  /** Prepares text for saving. Undecodable characters and truncation to `maxLength` are flagged. */
  cleanText(field: ImportField, cellText: string, maxLength: number): string {
    if (cellText === '') return '';
    const text = removeFormulaEscape(cellText);
    if (text.includes('\uFFFD')) this.flagRow('unreadableCharacters', field, text);
    if (text.length <= maxLength) return text;
    this.flagRow('shortened', field, text);
    // The server rejects half of a surrogate pair.
    return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
  }

  flagRow(reason: FlagReason, field: ImportField = 'date', value = this.getText(field)): void {
    const heading = this.getHeading(field);
    if (this.issues.some((issue) => issue.reason === reason && issue.heading === heading)) return;
    this.issues.push({ lineNumber: this.row.lineNumber, isSkipped: false, reason, heading, value });
  }

  createSkipIssue(reason: SkipReason, value = ''): RowIssue {
    return { lineNumber: this.row.lineNumber, isSkipped: true, reason, heading: '', value };
  }

  private getCellText(columnIndex: number): string {
    const cell = this.row.cells[columnIndex];
    return cell ? cell.trim() : '';
  }
}
