import { z } from 'zod';

import type { Notice } from '../airfields/types';
import type { Schemas } from '../api/types';
import { optionalClockTimeSchema } from '../forms/fieldSchemas';
import { t } from '../i18n';
import { convertToTimestampMs, formatClockTime, formatIsoInstant } from '../time/clockTimes';
import { getUkDate } from '../time/ukTime';

const END_OF_DAY_MINUTE = 24 * 60;

/** Dates and times are in UK time. A date without a time covers its whole day. */
export const noticeSchema = z
  .object({
    text: z.string().trim().min(1, t('airfieldEditing.notices.textRequired')),
    fromDate: z.string(),
    fromTime: optionalClockTimeSchema,
    untilDate: z.string(),
    untilTime: optionalClockTimeSchema,
  })
  .transform((values, context): Schemas['NoticeValues'] => {
    const { text, fromDate, fromTime, untilDate, untilTime } = values;
    const fromMs = convertToTimestampMs(fromDate, fromTime ?? 0, 'uk');
    const validFrom = formatIsoInstant(fromMs);
    const addEndError = (message: string): void =>
      context.addIssue({ code: 'custom', path: ['untilDate'], message });

    if (untilDate === '') {
      if (untilTime !== null) addEndError(t('common.pickDate'));
      return { text, validFrom, validUntil: null };
    }
    const untilMs = convertToTimestampMs(untilDate, untilTime ?? END_OF_DAY_MINUTE, 'uk');
    if (untilMs <= fromMs) addEndError(t('airfieldEditing.validation.endBeforeStart'));
    else if (untilMs <= Date.now()) addEndError(t('airfieldEditing.validation.endInPast'));
    return { text, validFrom, validUntil: formatIsoInstant(untilMs) };
  });

export type NoticeFormValues = z.input<typeof noticeSchema>;

export function isSameNotice(first: Notice, second: Notice): boolean {
  return (
    first.text === second.text &&
    first.validFrom === second.validFrom &&
    first.validUntil === second.validUntil
  );
}

function formatTimeInput(instant: string): string {
  const time = formatClockTime(instant, 'uk');
  return time === '00:00' ? '' : time;
}

export function createNoticeValues(notice: Notice | undefined, today: string): NoticeFormValues {
  if (!notice) return { text: '', fromDate: today, fromTime: '', untilDate: today, untilTime: '' };
  const { text, validFrom, validUntil } = notice;
  return {
    text,
    fromDate: getUkDate(validFrom),
    fromTime: formatTimeInput(validFrom),
    // `validUntil` is exclusive, so a midnight belongs to the day before.
    untilDate: validUntil ? getUkDate(Date.parse(validUntil) - 1) : '',
    untilTime: validUntil ? formatTimeInput(validUntil) : '',
  };
}
