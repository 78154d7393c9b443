import type { DurationUnit } from './cellFigures';
import { createKey } from './columnMatching';
import type { en } from '../i18n/en';

export interface LogbookFormat {
  name: keyof typeof en.logbookImport.formats;
  /** The heading keys that together identify the format. */
  signature: string[];
  /** The unit of a duration written as a plain number. Without one, the values decide. */
  durationUnit?: DurationUnit;
}

const FORMATS: LogbookFormat[] = [
  { name: 'chocks', signature: ['trainingortest', 'chargedby'], durationUnit: 'hours' },
  { name: 'foreflight', signature: ['aircraftid', 'totaltime', 'timeout'], durationUnit: 'hours' },
  { name: 'myflightbook', signature: ['tailnumber', 'totalflighttime'], durationUnit: 'hours' },
  { name: 'logten', signature: ['picp1crew'], durationUnit: 'hours' },
  { name: 'logten', signature: ['flightflightdate'], durationUnit: 'hours' },
  { name: 'pilotlog', signature: ['pilotlogdate'], durationUnit: 'minutes' },
  { name: 'pilotlog', signature: ['mccdate'], durationUnit: 'minutes' },
  { name: 'garminPilot', signature: ['totalduration', 'picduration'], durationUnit: 'hours' },
  { name: 'webLogbook', signature: ['timetotal', 'timemcc'], durationUnit: 'hours' },
  {
    name: 'skydemon',
    signature: ['departuretime', 'aircraftreg', 'picname', 'pictime', 'dualtime', 'instructortime'],
    durationUnit: 'minutes',
  },
];

const SPREADSHEET: LogbookFormat = { name: 'spreadsheet', signature: [] };

export function detectFormat(headings: string[]): LogbookFormat {
  const keys = new Set(headings.map(createKey));
  return FORMATS.find(({ signature }) => signature.every((key) => keys.has(key))) ?? SPREADSHEET;
}
