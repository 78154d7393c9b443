import { groupBy, sumBy } from '../collections';
import { t } from '../i18n';
import { getYear } from './periods';
import { listAddedFlights, sumBroughtForwardMinutes } from './totals';
import { sumFlightMinutes } from '../logbook/flights';
import type { AircraftClass, BroughtForward, Flight } from '../logbook/records';

export const DIMENSIONS = ['class', 'type', 'aircraft', 'year'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

const GROUP_KEY_GETTERS: Record<Dimension, (flight: Flight) => string> = {
  class: (flight) => flight.aircraftClass ?? '',
  type: (flight) => flight.aircraftType,
  aircraft: (flight) => flight.registration,
  year: (flight) => getYear(flight.date),
};

interface HoursGroup {
  label: string;
  minutes: number;
  flights: Flight[];
}

export interface Breakdown {
  groups: HoursGroup[];
  /** The brought-forward time that belongs to no group. */
  remainingMinutes: number;
}

function getGroupLabel(dimension: Dimension, key: string): string {
  if (key === '') return t('totals.notRecorded');
  return dimension === 'class' ? t(`aircraft.classes.${key as AircraftClass}`) : key;
}

/** Joins `PA-28`, `PA28` and `pa 28` under the first of their labels. */
function mergeSpellings(groups: HoursGroup[]): HoursGroup[] {
  const groupsByName = groupBy(groups, ({ label }) => label.toUpperCase().replace(/[\s-]/g, ''));
  return [...groupsByName.values()].map((spellings) =>
    spellings.reduce((merged, group) => ({
      label: merged.label,
      minutes: merged.minutes + group.minutes,
      flights: merged.flights.concat(group.flights),
    })),
  );
}

/** Splits total time by `dimension`. Years keep the order of `flights`; other groups are largest first. */
export function computeBreakdown(
  dimension: Dimension,
  flights: Flight[],
  broughtForward: BroughtForward[],
): Breakdown {
  const groupedRecords =
    dimension === 'class' ? broughtForward.filter((record) => record.aircraftClass) : [];
  const recordsByKey = groupBy(groupedRecords, (record): string => record.aircraftClass ?? '');
  const flightsByKey = groupBy(
    listAddedFlights(flights, groupedRecords),
    GROUP_KEY_GETTERS[dimension],
  );

  const groups = mergeSpellings(
    [...new Set([...flightsByKey.keys(), ...recordsByKey.keys()])].map((key) => {
      const groupFlights = flightsByKey.get(key) ?? [];
      const recordMinutes = sumBy(recordsByKey.get(key) ?? [], sumBroughtForwardMinutes);
      return {
        label: getGroupLabel(dimension, key),
        minutes: sumFlightMinutes(groupFlights) + recordMinutes,
        flights: groupFlights,
      };
    }),
  );
  if (dimension !== 'year') groups.sort((first, second) => second.minutes - first.minutes);

  const totalMinutes =
    sumFlightMinutes(listAddedFlights(flights, broughtForward)) +
    sumBy(broughtForward, sumBroughtForwardMinutes);
  return {
    groups,
    remainingMinutes: Math.max(0, totalMinutes - sumBy(groups, (group) => group.minutes)),
  };
}
