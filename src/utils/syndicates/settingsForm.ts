import { z } from 'zod';

import { amountSchema, hoursSchema } from './fieldSchemas';
import type { Syndicate } from './types';
import { formatMeterInput } from '../flightForm/formValues';
import { formatAmountInput } from '../format/money';
import { registrationSchema, requireValue } from '../forms/fieldSchemas';
import { t } from '../i18n';
import { AIRCRAFT_CLASSES } from '../logbook/records';

export const METER_KINDS = ['tacho', 'hobbs'] as const;
export const MAX_NAME_LENGTH = 60;

export const settingsSchema = z
  .object({
    name: z.string().trim().min(1, t('syndicates.validation.name')),
    registration: registrationSchema,
    aircraftType: z.string().trim().min(1, t('aircraft.typeRequired')),
    aircraftClass: z.enum(AIRCRAFT_CLASSES),
    meterKind: z.enum(METER_KINDS),
    hourlyRateGbp: requireValue(amountSchema, t('common.validation.amount')),
    fuelPricePerLitreGbp: amountSchema,
    openingMeterReading: requireValue(hoursSchema, t('common.validation.meterReading')),
    openingEngineHours: hoursSchema,
    openingAirframeHours: hoursSchema,
    checkDueAirframeHours: hoursSchema,
    checkDueDate: z.string().nullable(),
  })
  .refine((values) => !values.checkDueAirframeHours || values.openingAirframeHours, {
    path: ['openingAirframeHours'],
    message: t('syndicates.validation.airframeForCheck'),
  });

export type SettingsFormValues = z.input<typeof settingsSchema>;

export function createSettingsFormValues(syndicate: Syndicate | undefined): SettingsFormValues {
  return {
    name: syndicate?.name ?? '',
    registration: syndicate?.registration ?? '',
    aircraftType: syndicate?.aircraftType ?? '',
    aircraftClass: syndicate?.aircraftClass ?? 'sep',
    meterKind: syndicate?.meterKind ?? 'tacho',
    hourlyRateGbp: formatAmountInput(syndicate?.hourlyRateGbp ?? null),
    fuelPricePerLitreGbp: formatAmountInput(syndicate?.fuelPricePerLitreGbp ?? null),
    openingMeterReading: formatMeterInput(syndicate?.openingMeterReading ?? null),
    openingEngineHours: formatMeterInput(syndicate?.openingEngineHours ?? null),
    openingAirframeHours: formatMeterInput(syndicate?.openingAirframeHours ?? null),
    checkDueAirframeHours: formatMeterInput(syndicate?.checkDueAirframeHours ?? null),
    checkDueDate: syndicate?.checkDueDate ?? null,
  };
}
