import type { Airfield } from '../airfields/types';
import type { Schemas } from '../api/types';
import { computeDistanceNm, type Coordinates } from '../geo/coordinates';
import { t } from '../i18n';
import { formatClockTime } from '../time/clockTimes';
import { type DateRange, getUkDateRange, listDates } from '../time/dateRanges';
import { countDaysBetween, formatDate } from '../time/plainDates';
import { getUkDate } from '../time/ukTime';

/** An event with its airfield, and the UK dates that it covers. */
export type FlyIn = Schemas['Event'] &
  DateRange & { airfield: Airfield; distanceFromHomeNm: number | null };

/** Omits the events that have ended, and those whose airfield is not in `airfields`. */
export function listComingFlyIns(
  events: Schemas['Event'][],
  airfields: Airfield[],
  home: Coordinates | undefined,
  nowMs: number,
): FlyIn[] {
  const airfieldsById = new Map(airfields.map((airfield) => [airfield.id, airfield]));
  return events.flatMap((event) => {
    const airfield = airfieldsById.get(event.airfieldId);
    if (!airfield || Date.parse(event.endsAt) <= nowMs) return [];
    return {
      ...event,
      airfield,
      ...getUkDateRange(event),
      distanceFromHomeNm: home ? computeDistanceNm(home, airfield) : null,
    };
  });
}

/** The airfield of `flyIn`, and the first of its dates that has not passed. */
export function getFirstVisit(
  { airfieldId, startDate }: FlyIn,
  today: string,
): { airfieldId: string; date: string } {
  return { airfieldId, date: startDate < today ? today : startDate };
}

/** `Sat 6 Feb`, or `Sat 6 Feb – Sun 7 Feb`. */
export function describeDates({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, 'weekdayDayMonth'))
    .join(' – ');
}

/** `10:00–16:00` in UK time, or `2 days`. */
export function describeDuration(flyIn: FlyIn): string {
  const dayCount = listDates(flyIn).length;
  if (dayCount > 1) return t('events.dayCount', { count: dayCount });
  return `${formatClockTime(flyIn.startsAt, 'uk')}–${formatClockTime(flyIn.endsAt, 'uk')}`;
}

export function describeCountdown(flyIn: FlyIn, nowMs: number): string {
  if (Date.parse(flyIn.startsAt) <= nowMs) return t('events.onNow');
  const dayCount = countDaysBetween(getUkDate(nowMs), flyIn.startDate);
  if (dayCount === 0) return t('common.today');
  return dayCount === 1 ? t('common.tomorrow') : t('events.inDays', { count: dayCount });
}
