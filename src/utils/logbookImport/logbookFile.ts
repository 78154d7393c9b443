import { isDateText } from './cellDates';
import { detectFormat, type LogbookFormat } from './formats';
import { findFileRefusal, MAX_ROW_COUNT, type Refusal } from './refusals';
import { joinSplitDurations } from './splitDurations';
import { findTable, replaceRows, type Table } from './tableHeader';
import { readTableRows, type TableRow } from './tableRows';

export interface LogbookFile extends Table {
  format: LogbookFormat;
}

const DITTO_MARK = /^\s*(["“”〃]|''|ditto)\s*$/i;

/** LogTen writes the line breaks of remarks without quotes, which splits a row in parts. */
function joinSplitRows(rows: TableRow[], columnCount: number): TableRow[] {
  const joinedRows: TableRow[] = [];
  for (const row of rows) {
    const previousCells = joinedRows[joinedRows.length - 1]?.cells;
    const [firstCell = '', ...otherCells] = row.cells;
    const fitsPreviousRow =
      previousCells && previousCells.length + otherCells.length <= columnCount;
    if (fitsPreviousRow && previousCells.length < columnCount && !isDateText(firstCell)) {
      previousCells.push(`${previousCells.pop()}\n${firstCell}`, ...otherCells);
    } else {
      joinedRows.push({ ...row, cells: [...row.cells] });
    }
  }
  return joinedRows;
}

/** Replaces each ditto mark with the cell above it. */
function resolveDittoMarks(rows: TableRow[]): TableRow[] {
  let previousCells: string[] = [];
  return rows.map((row) => {
    const cells = row.cells.map((cell, index) =>
      DITTO_MARK.test(cell) ? (previousCells[index] ?? '') : cell,
    );
    previousCells = cells;
    return { ...row, cells };
  });
}

function repairRows(table: Table, format: LogbookFormat): Table {
  if (format.name === 'logten') {
    return replaceRows(table, joinSplitRows(table.rows, table.columns.length));
  }
  if (format.name === 'spreadsheet') {
    return joinSplitDurations(replaceRows(table, resolveDittoMarks(table.rows)));
  }
  return table;
}

/** Finds the flights' table in a file. A byte that is not UTF-8 is decoded as U+FFFD. */
export function openLogbookFile(bytes: Uint8Array): LogbookFile | Refusal {
  const allRows = findFileRefusal(bytes) ?? readTableRows(new TextDecoder().decode(bytes));
  if ('refusalReason' in allRows) return allRows;
  if (allRows.length === 0) return { refusalReason: 'noFlights' };

  // ForeFlight's aircraft table, above this marker, has known headings too.
  const markerIndex = allRows.findIndex(({ cells }) => /^\s*flights table/i.test(cells[0] ?? ''));
  const table = findTable(allRows, markerIndex + 1);
  if (!table) return { refusalReason: 'notALogbook' };
  if (table.rows.length === 0) return { refusalReason: 'noFlights' };
  if (table.rows.length > MAX_ROW_COUNT) return { refusalReason: 'tooManyRows' };

  const format = detectFormat(table.columns.map((column) => column.heading));
  return { ...repairRows(table, format), format };
}
