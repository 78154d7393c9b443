/** The columns of the AMC1 FCL.050 logbook page. */

import { t } from '../i18n';
import type { PrintTotals } from './printPages';
import type { en } from '../i18n/en';
import type { Flight } from '../logbook/records';
import { formatClockTime } from '../time/clockTimes';

type HeadingKey = keyof typeof en.logbookExport.print.headings;

export type PrintColumn = { heading?: HeadingKey; widthMm: number } & (
  { getText(flight: Flight): string } | { total: keyof PrintTotals }
);

interface PrintColumnGroup {
  heading: HeadingKey;
  columns: PrintColumn[];
}

function formatShortDate({ date }: Flight): string {
  return `${date.slice(8)}/${date.slice(5, 7)}/${date.slice(2, 4)}`;
}

function formatUtcTime(instant: string | null): string {
  return instant ? formatClockTime(instant, 'utc') : '';
}

function getCommanderName({ captain, capacity }: Flight): string {
  const isCommander = capacity === 'p1' || capacity === 'instructor';
  return captain || (isCommander ? t('logbookExport.print.self') : '');
}

/** The remarks column follows these and takes the remaining width. */
export const PRINT_COLUMN_GROUPS: PrintColumnGroup[] = [
  { heading: 'date', columns: [{ heading: 'dateFormat', widthMm: 13, getText: formatShortDate }] },
  {
    heading: 'departure',
    columns: [
      { heading: 'place', widthMm: 15, getText: (flight) => flight.departure },
      { heading: 'time', widthMm: 8.5, getText: (flight) => formatUtcTime(flight.offBlocksAt) },
    ],
  },
  {
    heading: 'arrival',
    columns: [
      { heading: 'place', widthMm: 15, getText: (flight) => flight.arrival },
      { heading: 'time', widthMm: 8.5, getText: (flight) => formatUtcTime(flight.onBlocksAt) },
    ],
  },
  {
    heading: 'aircraft',
    columns: [
      { heading: 'model', widthMm: 15, getText: (flight) => flight.aircraftType },
      { heading: 'registration', widthMm: 14, getText: (flight) => flight.registration },
    ],
  },
  {
    heading: 'singlePilot',
    columns: [
      { heading: 'singleEngine', widthMm: 11, total: 'singleEngineMinutes' },
      { heading: 'multiEngine', widthMm: 9, total: 'multiEngineMinutes' },
    ],
  },
  { heading: 'multiPilot', columns: [{ widthMm: 9, total: 'p2Minutes' }] },
  { heading: 'totalTime', columns: [{ widthMm: 11, total: 'totalMinutes' }] },
  { heading: 'commander', columns: [{ widthMm: 16, getText: getCommanderName }] },
  {
    heading: 'landings',
    columns: [
      { heading: 'day', widthMm: 7.5, total: 'dayLandingCount' },
      { heading: 'night', widthMm: 7.5, total: 'nightLandingCount' },
    ],
  },
  {
    heading: 'conditions',
    columns: [
      { heading: 'night', widthMm: 9, total: 'nightMinutes' },
      { heading: 'ifr', widthMm: 9, total: 'ifrMinutes' },
    ],
  },
  {
    heading: 'pilotFunction',
    columns: [
      { heading: 'pic', widthMm: 11, total: 'p1Minutes' },
      { heading: 'coPilot', widthMm: 9, total: 'p2Minutes' },
      { heading: 'dual', widthMm: 9, total: 'dualMinutes' },
      { heading: 'instructor', widthMm: 9, total: 'instructorMinutes' },
    ],
  },
  {
    heading: 'simulator',
    columns: [
      { heading: 'date', widthMm: 12, getText: formatShortDate },
      {
        heading: 'type',
        widthMm: 10,
        getText: (flight) => flight.aircraftType || flight.registration,
      },
      { heading: 'sessionTime', widthMm: 9, total: 'simulatorMinutes' },
    ],
  },
];
