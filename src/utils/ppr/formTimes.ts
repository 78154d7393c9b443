/** Converts UK clock times, in minutes after midnight, to the API's instants. */
import { t } from '../i18n';
import {
  convertToTimestampMs,
  formatClockTime,
  formatIsoInstant,
  isSkippedByClockChange,
} from '../time/clockTimes';
import { addDays, MS_PER_HOUR, MS_PER_MINUTE } from '../time/plainDates';
import { getUkDate } from '../time/ukTime';

export const MAX_DAYS_AHEAD = 90;
export const MAX_NIGHT_COUNT = 28;
const BOOK_OUT_TOLERANCE_MS = 15 * MS_PER_MINUTE;
/** A clock time that has passed today means tomorrow only if that is this close. */
const NEXT_DAY_WINDOW_MS = 12 * MS_PER_HOUR;
const ROUNDING_MS = 5 * MS_PER_MINUTE;

export type FormTimes<Times> =
  { times: Times } | { field: 'arrivalTime' | 'departureTime'; message: string };

interface VisitClockTimes {
  date: string;
  arrivalTime: number;
  departureTime: number | null;
  nightCount: number;
}

export function resolveVisitTimes(
  { date, arrivalTime, departureTime, nightCount }: VisitClockTimes,
  earliestMs: number,
): FormTimes<{ eta: string; etd: string | null }> {
  const etaMs = convertToTimestampMs(date, arrivalTime, 'uk');
  const eta = formatIsoInstant(etaMs);
  if (isSkippedByClockChange(etaMs, arrivalTime)) {
    return { field: 'arrivalTime', message: t('ppr.validation.skippedTime') };
  }
  if (etaMs <= earliestMs) return { field: 'arrivalTime', message: t('ppr.validation.pastTime') };
  if (departureTime === null) {
    if (nightCount === 0) return { times: { eta, etd: null } };
    return { field: 'departureTime', message: t('ppr.validation.departureTime') };
  }
  const etdMs = convertToTimestampMs(addDays(date, nightCount), departureTime, 'uk');
  if (isSkippedByClockChange(etdMs, departureTime)) {
    return { field: 'departureTime', message: t('ppr.validation.skippedTime') };
  }
  if (etdMs <= etaMs) return { field: 'departureTime', message: t('ppr.validation.order') };
  return { times: { eta, etd: formatIsoInstant(etdMs) } };
}

/** `canBeEarlier` accepts any time earlier today, for an operator's entry. */
export function resolveBookOutTime(
  departureTime: number,
  nowMs: number,
  { canBeEarlier = false } = {},
): FormTimes<{ etd: string }> {
  const earliestMs = nowMs - BOOK_OUT_TOLERANCE_MS;
  const today = getUkDate(nowMs);
  const yesterdayMs = convertToTimestampMs(addDays(today, -1), departureTime, 'uk');
  if (yesterdayMs >= earliestMs) return { times: { etd: formatIsoInstant(yesterdayMs) } };
  const todayMs = convertToTimestampMs(today, departureTime, 'uk');
  if (canBeEarlier || todayMs >= earliestMs) return { times: { etd: formatIsoInstant(todayMs) } };
  const tomorrowMs = convertToTimestampMs(addDays(today, 1), departureTime, 'uk');
  if (tomorrowMs - nowMs > NEXT_DAY_WINDOW_MS) {
    return { field: 'departureTime', message: t('ppr.validation.pastTime') };
  }
  return { times: { etd: formatIsoInstant(tomorrowMs) } };
}

/** The UK clock time `delayMinutes` from `nowMs`, rounded up to five minutes. */
export function suggestDepartureTime(nowMs: number, delayMinutes: number): string {
  const departureMs = nowMs + delayMinutes * MS_PER_MINUTE;
  return formatClockTime(Math.ceil(departureMs / ROUNDING_MS) * ROUNDING_MS, 'uk');
}
