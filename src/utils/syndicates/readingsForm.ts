import Decimal from 'decimal.js';
import { z } from 'zod';

import { amountSchema, hoursSchema } from './fieldSchemas';
import { computeMeterHours, formatMeterRange, hasMeterOverlap } from './meter';
import type { MeterRange, Readings } from './types';
import { formatMeterInput } from '../flightForm/formValues';
import { formatAmountInput } from '../format/money';
import { requireValue } from '../forms/fieldSchemas';
import { t } from '../i18n';
import type { Flight } from '../logbook/records';

const MAX_FLIGHT_HOURS = 24;

export type ReadingsFormValues = Record<keyof Readings, string>;
export type KnownReadings = Partial<Record<keyof Readings, string | null>>;

const typedTextSchema = z.object({
  meterStart: requireValue(hoursSchema, t('common.validation.meterReading')),
  meterEnd: requireValue(hoursSchema, t('common.validation.meterReading')),
  airframeHours: hoursSchema.refine(
    (hours) => Number(hours) <= MAX_FLIGHT_HOURS,
    t('syndicates.validation.airframeHours'),
  ),
  fuelLitres: amountSchema,
  fuelPaidGbp: amountSchema.transform((amountGbp) => amountGbp ?? '0.00'),
});

/** `loggedRanges` are the pilot's other flights of the day. An overlap would bill them twice. */
export function createReadingsSchema(
  loggedRanges: MeterRange[],
): z.ZodType<Readings, ReadingsFormValues> {
  return typedTextSchema.transform((readings, context) => {
    const addIssue = (name: keyof Readings, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    const hours = computeMeterHours(readings);
    const logged = loggedRanges.find((range) => hasMeterOverlap(range, readings));
    if (hours.lte(0)) addIssue('meterEnd', t('flightForm.errors.meterOrder'));
    if (hours.gt(MAX_FLIGHT_HOURS)) addIssue('meterEnd', t('flightForm.errors.meterSpan'));
    if (logged) {
      const range = formatMeterRange(logged);
      addIssue('meterStart', t('syndicates.validation.alreadyLogged', { range }));
    }
    return readings;
  });
}

export function createReadingsFormValues(readings: KnownReadings): ReadingsFormValues {
  const { meterStart, meterEnd, airframeHours, fuelLitres, fuelPaidGbp } = readings;
  return {
    meterStart: formatMeterInput(meterStart ?? null),
    meterEnd: formatMeterInput(meterEnd ?? null),
    airframeHours: formatMeterInput(airframeHours ?? null),
    fuelLitres: formatAmountInput(fuelLitres ?? null),
    fuelPaidGbp: fuelPaidGbp === '0.00' ? '' : formatAmountInput(fuelPaidGbp ?? null),
  };
}

/** What the pilot has already entered in `legs`, which must be oldest first. */
export function collectReadings(legs: Flight[]): KnownReadings {
  return {
    meterStart: legs[0]?.meterStart,
    meterEnd: legs.at(-1)?.meterEnd,
    fuelPaidGbp: Decimal.sum(0, ...legs.map((leg) => leg.fuelCostGbp ?? 0)).toFixed(2),
  };
}
