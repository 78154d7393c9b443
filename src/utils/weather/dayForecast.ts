import type { ForecastHour } from './types';
import { findMaxBy, groupBy } from '../collections';
import { MS_PER_HOUR } from '../time/plainDates';
import { getUkDate } from '../time/ukTime';

/** Each threshold is halfway between the oktas of two METAR cloud amounts. */
export const CLOUD_AMOUNTS = [
  { name: 'few', minPercent: 7 },
  { name: 'scattered', minPercent: 32 },
  { name: 'broken', minPercent: 57 },
  { name: 'overcast', minPercent: 94 },
] as const;

export type CloudAmount = (typeof CLOUD_AMOUNTS)[number]['name'];

interface CloudBand {
  amount: CloudAmount;
  /** The height of the model level. The band reaches halfway to each neighbouring level. */
  heightFt: number;
  baseFt: number;
  topFt: number;
}

interface ThermalSummary {
  strongestAt: string;
  strengthKt: number;
  maxHeightFt: number;
}

export function listRemainingHours(hours: ForecastHour[], nowMs: number): ForecastHour[] {
  return hours.filter(({ startsAt }) => Date.parse(startsAt) + MS_PER_HOUR > nowMs);
}

/** Groups `hours` by UK date, omitting a day whose last hour has ended. */
export function groupRemainingDays(
  hours: ForecastHour[],
  nowMs: number,
): [string, ForecastHour[]][] {
  return [...groupBy(hours, ({ startsAt }) => getUkDate(startsAt))].filter(
    ([, dayHours]) => listRemainingHours(dayHours, nowMs).length > 0,
  );
}

export function listCloudBands({ cloudLevels }: ForecastHour): CloudBand[] {
  return cloudLevels.flatMap(({ heightFt, coverPercent }, index) => {
    const amount = CLOUD_AMOUNTS.filter(({ minPercent }) => coverPercent >= minPercent).pop();
    if (!amount) return [];
    const lowerFt = cloudLevels[index - 1]?.heightFt ?? 0;
    const upperFt = cloudLevels[index + 1]?.heightFt ?? 2 * heightFt - lowerFt;
    return {
      amount: amount.name,
      heightFt,
      baseFt: (lowerFt + heightFt) / 2,
      topFt: (heightFt + upperFt) / 2,
    };
  });
}

/** The lowest broken or overcast model level. Its height is rounded up to 100 ft. */
export function findLowestCeiling(
  hours: ForecastHour[],
): { startsAt: string; heightFt: number } | undefined {
  const ceilings = hours.flatMap((hour) =>
    listCloudBands(hour)
      .filter(({ amount }) => amount === 'broken' || amount === 'overcast')
      .map(({ heightFt }) => ({
        startsAt: hour.startsAt,
        heightFt: Math.ceil(heightFt / 100) * 100,
      })),
  );
  return findMaxBy(ceilings, ({ heightFt }) => -heightFt);
}

/** Undefined if no hour has a thermal forecast. */
export function summariseThermals(hours: ForecastHour[]): ThermalSummary | undefined {
  const thermals = hours.flatMap(({ startsAt, thermal }) =>
    thermal ? { startsAt, ...thermal } : [],
  );
  const strongest = findMaxBy(thermals, ({ strengthKt }) => strengthKt);
  if (!strongest) return undefined;
  return {
    strongestAt: strongest.startsAt,
    strengthKt: strongest.strengthKt,
    maxHeightFt: Math.max(...thermals.map(({ heightFt }) => heightFt)),
  };
}
