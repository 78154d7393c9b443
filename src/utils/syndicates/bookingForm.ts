import { z } from 'zod';

import { createPeriod } from './timeline';
import type { Booking, BookingPeriod } from './types';
import { t } from '../i18n';
import {
  convertToTimestampMs,
  formatClockTime,
  isSkippedByClockChange,
  parseClockTime,
} from '../time/clockTimes';
import { MS_PER_DAY } from '../time/plainDates';
import { getUkDate } from '../time/ukTime';

export const MAX_NOTE_LENGTH = 200;
export const MAX_DAYS_AHEAD = 729;
const MAX_DURATION_DAYS = 90;

/** UK local dates and clock times. */
export type PeriodValues = Record<'startDate' | 'startTime' | 'endDate' | 'endTime', string>;
export type BookingFormValues = PeriodValues & Pick<Booking, 'kind' | 'note'>;
export type BookingDraft = BookingPeriod & Pick<Booking, 'kind' | 'note'>;

export function formatPeriodValues({ startsAt, endsAt }: BookingPeriod): PeriodValues {
  return {
    startDate: getUkDate(startsAt),
    startTime: formatClockTime(startsAt, 'uk'),
    endDate: getUkDate(endsAt),
    endTime: formatClockTime(endsAt, 'uk'),
  };
}

/** Null for invalid `time`, and for a time in the hour that the March clock change skips. */
export function parseUkTimeMs(date: string, time: string): number | null {
  const minuteOfDay = parseClockTime(time);
  if (minuteOfDay === null) return null;
  const timestampMs = convertToTimestampMs(date, minuteOfDay, 'uk');
  return isSkippedByClockChange(timestampMs, minuteOfDay) ? null : timestampMs;
}

/** Null unless both times are valid and the end is after the start. */
export function parsePeriodValues(values: PeriodValues): BookingPeriod | null {
  const startMs = parseUkTimeMs(values.startDate, values.startTime);
  const endMs = parseUkTimeMs(values.endDate, values.endTime);
  if (startMs === null || endMs === null || endMs <= startMs) return null;
  return createPeriod(startMs, endMs);
}

function findTimeError(date: string, time: string): string | null {
  if (parseClockTime(time) === null) return t('common.validation.clockTime');
  return parseUkTimeMs(date, time) === null ? t('syndicates.validation.skippedTime') : null;
}

function findPeriodError(period: BookingPeriod | null, earliestEndMs: number): string | null {
  if (!period) return t('syndicates.validation.endOrder');
  const endMs = Date.parse(period.endsAt);
  if (endMs <= earliestEndMs) return t('syndicates.validation.endPassed');
  const isTooLong = endMs - Date.parse(period.startsAt) > MAX_DURATION_DAYS * MS_PER_DAY;
  return isTooLong ? t('syndicates.validation.tooLong', { count: MAX_DURATION_DAYS }) : null;
}

/** A booking that keeps the start of `existing` may be shortened to a time that has passed. */
export function createBookingSchema(
  nowMs: number,
  existing?: BookingPeriod,
): z.ZodType<BookingDraft, BookingFormValues> {
  return z.custom<BookingFormValues>().transform((values, context) => {
    const period = parsePeriodValues(values);
    const keepsStart = period?.startsAt === existing?.startsAt;
    const startError = findTimeError(values.startDate, values.startTime);
    const endError =
      findTimeError(values.endDate, values.endTime) ??
      (startError ? null : findPeriodError(period, keepsStart ? 0 : nowMs));
    if (startError) context.addIssue({ code: 'custom', path: ['startTime'], message: startError });
    if (endError) context.addIssue({ code: 'custom', path: ['endTime'], message: endError });
    return period ? { ...period, kind: values.kind, note: values.note.trim() } : z.NEVER;
  });
}
