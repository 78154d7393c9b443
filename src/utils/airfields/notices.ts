import type { Notice } from './types';
import { t } from '../i18n';
import { formatClockTime } from '../time/clockTimes';
import { formatUkDate } from '../time/dayLabels';

/** The notices in force at `nowMs` and those still to come. */
export function listUnexpiredNotices(notices: Notice[], nowMs: number): Notice[] {
  return notices.filter(({ validUntil }) => validUntil === null || Date.parse(validUntil) > nowMs);
}

export function hasNoticeStarted({ validFrom }: Notice, nowMs: number): boolean {
  return Date.parse(validFrom) <= nowMs;
}

/** A boundary at midnight is shown as a date alone: the first or last day of validity. */
function formatBoundary(instant: string, boundary: 'start' | 'end'): string {
  const coveredMs = Date.parse(instant) - (boundary === 'end' ? 1 : 0);
  const date = formatUkDate(coveredMs, 'dayMonth');
  const time = formatClockTime(instant, 'uk');
  return time === '00:00' ? date : t('airfields.notices.dateAndTime', { date, time });
}

/** `from 9 Jan until 11 Jan`. A start that has passed is omitted. */
export function describeValidity(notice: Notice, nowMs: number): string {
  const end = notice.validUntil
    ? formatBoundary(notice.validUntil, 'end')
    : t('airfields.notices.furtherNotice');
  return hasNoticeStarted(notice, nowMs)
    ? t('airfields.notices.until', { end })
    : t('airfields.notices.fromUntil', { start: formatBoundary(notice.validFrom, 'start'), end });
}
