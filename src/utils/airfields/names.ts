import type { Airfield } from './types';

/** The name as pilots say it: `Isle of Wight/Sandown Airport` becomes `Sandown`. */
export function getShortName(airfield: Pick<Airfield, 'name'>): string {
  return airfield.name
    .replace(/^.*\/\s*/, '')
    .replace(/\s+(International\s+)?(Airport|Airfield|Aerodrome|Airstrip)$/i, '');
}
