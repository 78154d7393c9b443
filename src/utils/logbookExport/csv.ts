import Papa from 'papaparse';

// Text that already has apostrophes before the sign gets one more, so that removing one restores it.
const FORMULA_START = /^'*[=+\-@\t\r]/;
// Excel reads a CSV file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

export type CsvColumn<Item> = [heading: string, getValue: (item: Item) => string | number | null];

/** Prefixes an apostrophe to each cell that a spreadsheet would evaluate as a formula. */
export function formatCsv<Item>(columns: CsvColumn<Item>[], items: Item[]): string {
  const rows = [
    columns.map(([heading]) => heading),
    ...items.map((item) => columns.map(([, getValue]) => getValue(item))),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

export function removeFormulaEscape(cell: string): string {
  return cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
