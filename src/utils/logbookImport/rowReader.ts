import { type DurationUnit, parseCellAmount, parseCellCount, parseCellDuration } from './cellFigures';
import { isPlaceholderText, isTrueText } from './cellTerms';
import { type ColumnFields, getFullHeading, type TableColumn } from './columnMatching';
import type { ImportField } from './headings';
import type { FlagReason, RowIssue, SkipReason } from './rowIssues';
import type { TableRow } from './tableRows';
import { groupBy } from '../collections';
import { MAX_BLOCK_MINUTES } from '../logbook/records';
import { removeFormulaEscape } from '../logbookExport/csv';

type CellParser<Value> = (text: string) => Value | null;

/** What the readers of all rows of a table share. */
interface TableLayout {
  headings: string[];
  columnIndexesByField: Map<ImportField | null | undefined, number[]>;
  parseMinutes: CellParser<number>;
  parseCount: CellParser<number>;
  parseAmount: CellParser<string>;
}

/** A logbook repeats few distinct figures, so each is parsed once. */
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
  durationUnit: DurationUnit,
): TableLayout {
  return {
    headings: columns.map(getFullHeading),
    columnIndexesByField: groupBy(fields.keys(), (index) => fields[index]),
    parseMinutes: cacheResults((text) => {
      const minutes = parseCellDuration(text, durationUnit);
      return minutes !== null && minutes <= MAX_BLOCK_MINUTES ? minutes : null;
    }),
    parseCount: cacheResults(parseCellCount),
    parseAmount: cacheResults(parseCellAmount),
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
    return this.layout.columnIndexesByField.has(field);
  }

  getText(field: ImportField): string {
    const columnIndex = this.layout.columnIndexesByField.get(field)?.[0];
    return columnIndex === undefined ? '' : this.getCellText(columnIndex);
  }

  getHeading(field: ImportField): string {
    return this.layout.headings[this.layout.columnIndexesByField.get(field)?.[0] ?? -1] ?? '';
  }

  /** The non-empty cells of a repeatable field. */
  listCells(field: ImportField): { heading: string; text: string }[] {
    const cells = [];
    for (const columnIndex of this.layout.columnIndexesByField.get(field) ?? []) {
      const text = this.getCellText(columnIndex);
      if (text) cells.push({ heading: this.layout.headings[columnIndex] ?? '', text });
    }
    return cells;
  }

  /** Null for an empty cell, and for one that `parse` rejects, which is also flagged. */
  readValue<Value>(field: ImportField, parse: CellParser<Value>): Value | null {
    const text = this.getText(field);
    if (text === '') return null;
    const value = parse(text);
    if (value === null && !isPlaceholderText(text)) this.flagRow('unreadableValue', field);
    return value;
  }

  readMinutes(field: ImportField): number {
    return this.readValue(field, this.layout.parseMinutes) ?? 0;
  }

  /** Like `readMinutes`, for a column in which a tick stands for `blockMinutes`. */
  readMinutesOrTick(field: ImportField, blockMinutes: number): number {
    const text = this.getText(field);
    if (text === '') return 0;
    return this.layout.parseMinutes(text) ?? (isTrueText(text) ? blockMinutes : this.readMinutes(field));
  }

  readCount(field: ImportField): number | null {
    return this.readValue(field, this.layout.parseCount);
  }

  readAmount(field: ImportField): string | null {
    return this.readValue(field, this.layout.parseAmount);
  }

  /** Flags undecodable characters in `text`, and truncates it to `maxLength` with a flag. */
  limitText(field: ImportField, text: string, maxLength: number): string {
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
    return cell ? removeFormulaEscape(cell.trim()) : '';
  }
}
