/** Schemas that turn a form field's text into its value. Empty optional text becomes null. */

import { z } from 'zod';

import { parseDuration } from '../format/durations';
import { parseAmount } from '../format/money';
import { t } from '../i18n';
import { MAX_TEXT_LENGTHS } from '../logbook/records';
import { normaliseRegistration } from '../logbook/registrations';
import { parseClockTime } from '../time/clockTimes';

export function createOptionalSchema<Value>(
  parseText: (text: string) => Value | null,
  message: string,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .refine((text) => text.trim() === '' || parseText(text) !== null, message)
    .transform(parseText);
}

export function requireValue<Value, Input>(
  schema: z.ZodType<Value | null, Input>,
  message: string = t('common.validation.required'),
): z.ZodType<Value, Input> {
  return schema.transform((value, context) => {
    if (value !== null) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

export const optionalAmountSchema = createOptionalSchema(
  parseAmount,
  t('common.validation.amount'),
);

export const optionalMeterReadingSchema = createOptionalSchema(
  parseAmount,
  t('common.validation.meterReading'),
);

export const optionalDurationSchema = createOptionalSchema(
  parseDuration,
  t('common.validation.duration'),
);

export const optionalClockTimeSchema = createOptionalSchema(
  parseClockTime,
  t('common.validation.clockTime'),
);

export const registrationSchema = z
  .string()
  .trim()
  .min(1, t('common.validation.registration'))
  .max(MAX_TEXT_LENGTHS.registration, t('common.validation.tooLong'))
  .transform(normaliseRegistration);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email(t('common.validation.email')));

/** Accepts empty text, or a number with at least seven digits. */
export const phoneSchema = z
  .string()
  .trim()
  .regex(/^((?=(\D*\d){7})\+?[0-9 ()-]{7,29})?$/, t('common.validation.phone'));
