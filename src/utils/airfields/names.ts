import type { Airfield } from './types';
import { compareStrings } from '../collections';

// The lookahead keeps an abbreviation such as `A/D` from becoming the name.
const TOWN_PREFIX = /^.*\/\s*(?=[^\s/]{2})/;

/** The name as pilots say it: `Isle of Wight/Sandown Airport` becomes `Sandown`. */
export function getShortName(airfield: Pick<Airfield, 'name'>): string {
  return airfield.name
    .replace(TOWN_PREFIX, '')
    .replace(
      /\s+(International\s+|Private\s+)?(Airport|Airfield|Aerodrome|Airstrip)( \(Private\))?$/i,
      '',
    );
}

export function sortByName(airfields: Airfield[]): Airfield[] {
  return airfields
    .map((airfield) => ({ airfield, name: getShortName(airfield).toLowerCase() }))
    .sort((first, second) => compareStrings(first.name, second.name))
    .map(({ airfield }) => airfield);
}

/** The widest part of the address: `Winchester, Hampshire` gives `Hampshire`. */
export function getRegion({ town }: Airfield): string | undefined {
  return town?.split(',').pop()?.trim();
}
