import { replaceRows, type Table } from './tableHeader';

const HOURS_HEADING = /\b(h|hrs?|hours)\W*$/i;
const MINUTES_HEADING = /\b(m|mins?|minutes)\W*$/i;

function joinCells(cells: string[], hoursIndexes: number[]): string[] {
  const joinedCells = [...cells];
  for (const index of hoursIndexes) {
    const hours = cells[index]?.trim() ?? '';
    const minutes = cells[index + 1]?.trim() ?? '';
    if (hours || minutes)
      joinedCells.splice(index, 2, `${hours || 0}:${minutes.padStart(2, '0')}`, '');
  }
  return joinedCells;
}

/** A paper logbook has each duration in two columns, whole hours and minutes. Joins them as H:MM. */
export function joinSplitDurations(table: Table): Table {
  const hoursIndexes = table.columns.flatMap((column, index) => {
    const nextColumn = table.columns[index + 1];
    const isPair =
      nextColumn !== undefined &&
      HOURS_HEADING.test(column.heading) &&
      MINUTES_HEADING.test(nextColumn.heading) &&
      !column.sampleValues.some((value) => /\d[:.,]\d/.test(value)) &&
      // The last value may belong to a totals row.
      !nextColumn.sampleValues.slice(0, -1).some((value) => Number(value) >= 60);
    return isPair ? [index] : [];
  });
  if (hoursIndexes.length === 0) return table;

  const rows = table.rows.map((row) => ({ ...row, cells: joinCells(row.cells, hoursIndexes) }));
  return replaceRows(table, rows);
}
