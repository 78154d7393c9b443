import { z } from 'zod';

import { sumBroughtForwardMinutes } from './totals';
import { formatDuration } from '../format/durations';
import { createOptionalSchema, optionalDurationSchema } from '../forms/fieldSchemas';
import { t } from '../i18n';
import { AIRCRAFT_CLASSES, type BroughtForward } from '../logbook/records';

function parseCount(text: string): number | null {
  const digits = text.trim().replace(/,(?=\d{3}$)/, '');
  return /^\d{1,6}$/.test(digits) ? Number(digits) : null;
}

const minutesSchema = optionalDurationSchema.transform((minutes) => minutes ?? 0);
const countSchema = createOptionalSchema(
  parseCount,
  t('totals.broughtForward.invalidCount'),
).transform((count) => count ?? 0);

export const broughtForwardFormSchema = z
  .object({
    asAtDate: z.string(),
    aircraftClass: z.enum(AIRCRAFT_CLASSES).nullable(),
    p1Minutes: minutesSchema,
    dualMinutes: minutesSchema,
    p2Minutes: minutesSchema,
    instructorMinutes: minutesSchema,
    nightMinutes: minutesSchema,
    ifrMinutes: minutesSchema,
    instrumentMinutes: minutesSchema,
    dayLandingCount: countSchema,
    nightLandingCount: countSchema,
  })
  .superRefine((values, context) => {
    const addIssue = (name: keyof typeof values, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    const totalMinutes = sumBroughtForwardMinutes(values);
    if (totalMinutes === 0) addIssue('p1Minutes', t('totals.broughtForward.noHours'));
    if (values.instructorMinutes > values.p1Minutes) {
      addIssue('instructorMinutes', t('totals.broughtForward.exceedsP1'));
    }
    for (const name of ['nightMinutes', 'ifrMinutes', 'instrumentMinutes'] as const) {
      if (values[name] > totalMinutes) addIssue(name, t('totals.broughtForward.exceedsTotal'));
    }
  });

export type BroughtForwardFormValues = z.input<typeof broughtForwardFormSchema>;

export function getBroughtForwardFormValues(
  record: Partial<BroughtForward> & Pick<BroughtForward, 'asAtDate'>,
): BroughtForwardFormValues {
  const formatMinutes = (minutes = 0): string => (minutes > 0 ? formatDuration(minutes) : '');
  const formatCount = (count = 0): string => (count > 0 ? String(count) : '');
  return {
    asAtDate: record.asAtDate,
    aircraftClass: record.aircraftClass ?? null,
    p1Minutes: formatMinutes(record.p1Minutes),
    dualMinutes: formatMinutes(record.dualMinutes),
    p2Minutes: formatMinutes(record.p2Minutes),
    instructorMinutes: formatMinutes(record.instructorMinutes),
    nightMinutes: formatMinutes(record.nightMinutes),
    ifrMinutes: formatMinutes(record.ifrMinutes),
    instrumentMinutes: formatMinutes(record.instrumentMinutes),
    dayLandingCount: formatCount(record.dayLandingCount),
    nightLandingCount: formatCount(record.nightLandingCount),
  };
}
