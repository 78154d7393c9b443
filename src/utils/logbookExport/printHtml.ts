import { escapeMarkup } from './markup';
import { describeDateRange } from './period';
import { PRINT_COLUMN_GROUPS, type PrintColumn } from './printColumns';
import {
  computePrintTotals,
  paginateLogbook,
  type PrintEntry,
  type PrintPage,
  type PrintTotals,
} from './printPages';
import { PRINT_STYLES } from './printStyles';
import { formatDuration } from '../format/durations';
import { joinDetails } from '../format/text';
import { t } from '../i18n';
import type { BroughtForward, Flight } from '../logbook/records';
import type { DateRange } from '../time/dateRanges';
import { isBroughtForward } from '../totals/totals';

interface PrintedLogbook {
  /** Empty for a line to write the name on. */
  pilotName: string;
  /** The whole logbook, oldest first. */
  flights: Flight[];
  broughtForward: BroughtForward[];
  range: DateRange;
}

const COLUMNS = PRINT_COLUMN_GROUPS.flatMap((group) => group.columns);
const LABEL_COLUMN_COUNT = COLUMNS.findIndex((column) => 'total' in column);
const BLANK_ROW = `<tr>${'<td></td>'.repeat(COLUMNS.length + 1)}</tr>`;
const BLANK_LINE = '<i class="signature"></i>';
const MAX_FULL_SIZE_TEXT_LENGTH = 16;
const MAX_FULL_SIZE_WORD_LENGTH = 11;
const MAX_FULL_SIZE_TOTAL_LENGTH = '999:59'.length;

/** Hours are always H:MM, because rounded decimals would not add up down a column. */
function formatTotal(totals: PrintTotals, name: keyof PrintTotals): string {
  if (totals[name] === 0) return '';
  return name.endsWith('Count') ? String(totals[name]) : formatDuration(totals[name]);
}

function renderTableHead(): string {
  const widths = COLUMNS.map(({ widthMm }) => `<col style="width:${widthMm}mm">`);
  const groupCells = PRINT_COLUMN_GROUPS.map(({ heading, columns }) => {
    const span = columns[0]?.heading ? `colspan="${columns.length}"` : 'rowspan="2"';
    return `<th ${span}>${t(`logbookExport.print.headings.${heading}`)}</th>`;
  });
  const columnCells = COLUMNS.map(({ heading }) =>
    heading ? `<th>${t(`logbookExport.print.headings.${heading}`)}</th>` : '',
  );
  return `<colgroup>${widths.join('')}<col></colgroup><thead>
<tr>${groupCells.join('')}<th rowspan="2">${t('logbookExport.print.headings.remarks')}</th></tr>
<tr>${columnCells.join('')}</tr></thead>`;
}

function renderTextCell(text: string): string {
  const isLong =
    text.length > MAX_FULL_SIZE_TEXT_LENGTH ||
    text.split(' ').some((word) => word.length > MAX_FULL_SIZE_WORD_LENGTH);
  return `<td><div class="${isLong ? 'narrow' : ''}">${escapeMarkup(text)}</div></td>`;
}

function renderEntry(
  { flight, remarks, remarksRowHeightMm }: PrintEntry,
  broughtForward: BroughtForward[],
): string {
  const figures = computePrintTotals([flight], []);
  const isSession = flight.aircraftClass === 'simulator';

  function renderCell(column: PrintColumn): string {
    if ('getText' in column) return renderTextCell(column.getText(flight));
    const figure = formatTotal(figures, column.total);
    return `<td>${figure && isBroughtForward(flight, broughtForward) ? `(${figure})` : figure}</td>`;
  }

  // A simulator session fills only the simulator columns, and a flight only the others.
  const cells = PRINT_COLUMN_GROUPS.flatMap(({ heading, columns }) =>
    columns.map((column) =>
      (heading === 'simulator') === isSession ? renderCell(column) : '<td></td>',
    ),
  ).join('');
  if (remarksRowHeightMm === 0)
    return `<tr>${cells}<td class="remarks">${escapeMarkup(remarks)}</td></tr>`;
  return `<tr class="continued">${cells}<td class="remarks"><i>${t('logbookExport.print.seeBelow')}</i></td></tr>
<tr style="height:${remarksRowHeightMm}mm"><td class="remarks" colspan="${COLUMNS.length + 1}">${escapeMarkup(remarks)}</td></tr>`;
}

function renderTotalsRows(page: PrintPage): string {
  const rows = (['pageTotals', 'earlierTotals', 'runningTotals'] as const).map((name) => {
    const cells = COLUMNS.slice(LABEL_COLUMN_COUNT)
      .map((column) => ('total' in column ? formatTotal(page[name], column.total) : ''))
      .map(
        (text) =>
          `<td${text.length > MAX_FULL_SIZE_TOTAL_LENGTH ? ' class="narrow"' : ''}>${text}</td>`,
      );
    const label = `<th colspan="${LABEL_COLUMN_COUNT}">${t(`logbookExport.print.${name}`)}</th>`;
    return `<tr>${label}${cells.join('')}<td></td></tr>`;
  });
  return rows.join('\n');
}

/** Explains each column of `page` that would appear not to add up. */
function describeNotes(page: PrintPage, broughtForward: BroughtForward[]): string {
  const { singleEngineMinutes, multiEngineMinutes, p2Minutes, totalMinutes } = page.runningTotals;
  return joinDetails(
    t('logbookExport.print.utcNote'),
    page.entries.some(({ flight }) => isBroughtForward(flight, broughtForward)) &&
      t('logbookExport.print.bracketsNote'),
    singleEngineMinutes + multiEngineMinutes + p2Minutes < totalMinutes &&
      t('logbookExport.print.classNote'),
  );
}

/** The logbook as A4 landscape pages, each with its totals and a signature line. */
export function renderLogbookHtml({
  pilotName,
  flights,
  broughtForward,
  range,
}: PrintedLogbook): string {
  const tableHead = renderTableHead();
  const title = t('logbookExport.print.title');
  const sections = paginateLogbook(flights, broughtForward, range).map(
    (page, index, pages) => `<section>
<header>
  <h1>${title}<span>${escapeMarkup(pilotName) || BLANK_LINE}</span></h1>
  <span>${describeDateRange(range)}</span>
  <b>${t('logbookExport.print.pageNumber', { pageNumber: index + 1, pageCount: pages.length })}</b>
</header>
<table>
${tableHead}
<tbody>
${page.entries.map((entry) => renderEntry(entry, broughtForward)).join('\n')}
${BLANK_ROW.repeat(page.blankRowCount)}
</tbody>
<tfoot>${renderTotalsRows(page)}</tfoot>
</table>
<p>${describeNotes(page, broughtForward)}</p>
<footer>
  <span>${t('logbookExport.print.declaration')} <b>${t('logbookExport.print.signature')}</b>${BLANK_LINE}</span>
</footer>
</section>`,
  );
  return `<!DOCTYPE html>
<html lang="en-GB">
<head><meta charset="utf-8"><title>${title}</title><style>${PRINT_STYLES}</style></head>
<body>${sections.join('\n')}</body>
</html>`;
}
