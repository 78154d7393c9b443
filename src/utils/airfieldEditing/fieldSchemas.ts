import { z } from 'zod';

import { formatNumber } from '../format/numbers';
import { createOptionalSchema, emailSchema } from '../forms/fieldSchemas';
import { t } from '../i18n';

const MIN_FREQUENCY_KHZ = 108_000;
const MAX_FREQUENCY_KHZ = 136_990;
const CHANNEL_STEP_KHZ = 5;

export const optionalTextSchema = z
  .string()
  .trim()
  .transform((text) => text || null);

export const optionalEmailSchema = createOptionalSchema(
  (text) => emailSchema.safeParse(text).data ?? null,
  t('common.validation.email'),
);

/** Accepts a thousands separator, as in `1,200`. */
export function createOptionalIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  return createOptionalSchema(
    (text) => {
      const value = Number(text.replace(',', ''));
      return /^-?\d+(,\d{3})?$/.test(text.trim()) && value >= min && value <= max ? value : null;
    },
    t('airfieldEditing.validation.range', { min: formatNumber(min), max: formatNumber(max) }),
  );
}

/** Converts `129.8` to `129.800`. Null unless `text` is a channel in the air band. */
export function parseFrequency(text: string): string | null {
  const decimalText = text.trim().replace(',', '.');
  if (!/^\d{3}(\.\d{1,3})?$/.test(decimalText)) return null;
  const khz = Math.round(Number(decimalText) * 1000);
  const isInBand = khz >= MIN_FREQUENCY_KHZ && khz <= MAX_FREQUENCY_KHZ;
  return isInBand && khz % CHANNEL_STEP_KHZ === 0 ? (khz / 1000).toFixed(3) : null;
}

/** Adds `https://` to an address without a scheme. Null unless `text` is a web address. */
export function parseWebUrl(text: string): string | null {
  const match = /^(https?:\/\/)?((?:[a-z0-9-]+\.)+[a-z0-9]+(?::\d+)?(?:[/?#]\S*)?)$/i.exec(
    text.trim(),
  );
  return match && `${match[1]?.toLowerCase() ?? 'https://'}${match[2]}`;
}

export const optionalWebUrlSchema = createOptionalSchema(
  parseWebUrl,
  t('airfieldEditing.validation.url'),
);

export function formatIntegerInput(value: number | null | undefined): string {
  return String(value ?? '');
}
