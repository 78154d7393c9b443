import { z } from 'zod';

import type { Schemas } from '../api/types';
import { optionalClockTimeSchema, requireValue } from '../forms/fieldSchemas';
import { t } from '../i18n';
import { convertToTimestampMs, formatIsoInstant } from '../time/clockTimes';
import { MS_PER_DAY } from '../time/plainDates';

export const MAX_LEAD_DAYS = 700;
const MAX_DURATION_DAYS = 14;

const dateSchema = z.string().min(1, t('common.validation.required'));
const timeSchema = requireValue(optionalClockTimeSchema);

function findEndError(startMs: number, endMs: number): string | null {
  if (endMs <= startMs) return t('airfieldEditing.validation.endBeforeStart');
  if (endMs <= Date.now()) return t('airfieldEditing.validation.endInPast');
  const isTooLong = endMs - startMs > MAX_DURATION_DAYS * MS_PER_DAY;
  return isTooLong ? t('events.form.tooLong', { count: MAX_DURATION_DAYS }) : null;
}

/** Dates and times are in UK time. */
export const eventSchema = z
  .object({
    airfieldId: z.string().min(1, t('events.form.airfieldRequired')),
    title: z.string().trim().min(1, t('events.form.nameRequired')),
    description: z.string().trim(),
    startDate: dateSchema,
    startTime: timeSchema,
    endDate: dateSchema,
    endTime: timeSchema,
  })
  .transform((values, context): Schemas['EventProposal'] => {
    const { startDate, startTime, endDate, endTime, ...event } = values;
    const startMs = convertToTimestampMs(startDate, startTime, 'uk');
    const endMs = convertToTimestampMs(endDate, endTime, 'uk');
    const message = findEndError(startMs, endMs);
    if (message) context.addIssue({ code: 'custom', path: ['endDate'], message });
    return {
      ...event,
      kind: 'event',
      startsAt: formatIsoInstant(startMs),
      endsAt: formatIsoInstant(endMs),
    };
  });
