import { z } from 'zod';

import { COST_LINES } from '../costs/flightCost';
import {
  optionalAmountSchema,
  optionalClockTimeSchema,
  optionalDurationSchema,
  optionalMeterReadingSchema,
} from '../forms/fieldSchemas';
import { t } from '../i18n';
import type { FlightFormValues } from './formValues';
import type { en } from '../i18n/en';
import { type Flight, MAX_BLOCK_MINUTES } from '../logbook/records';

const AMOUNT_NAMES = [...COST_LINES, 'hourlyRateGbp', 'instructionRateGbp'];

const typedTextSchema = z.object({
  offBlocks: optionalClockTimeSchema,
  onBlocks: optionalClockTimeSchema,
  takeoff: optionalClockTimeSchema,
  landing: optionalClockTimeSchema,
  duration: optionalDurationSchema,
  night: optionalDurationSchema,
  ifr: optionalDurationSchema,
  instrument: optionalDurationSchema,
  meterStart: optionalMeterReadingSchema,
  meterEnd: optionalMeterReadingSchema,
  ...Object.fromEntries(AMOUNT_NAMES.map((name) => [name, optionalAmountSchema])),
});

interface SchemaOptions {
  buildFlight(values: FlightFormValues): Flight;
  today: string;
  /** False for a saved flight, which may have been imported without an aircraft or a route. */
  requiresAllDetails: boolean;
}

type Rule = [
  name: keyof FlightFormValues,
  messageKey: keyof typeof en.flightForm.errors,
  isViolated: boolean,
];

function isAfter(instant: string | null, limit: string | null): boolean {
  return instant !== null && limit !== null && instant > limit;
}

function evaluateRules(
  values: FlightFormValues,
  { buildFlight, today, requiresAllDetails }: SchemaOptions,
): Rule[] {
  const flight = buildFlight(values);
  const { blockMinutes, meterStart, meterEnd } = flight;
  const requiresRoute = requiresAllDetails && flight.aircraftClass !== 'simulator';
  const hasDuration = values.duration.trim() !== '';
  return [
    ['date', 'futureDate', flight.date > today],
    ['aircraft', 'aircraft', requiresAllDetails && flight.registration === ''],
    ['departure', 'departure', requiresRoute && flight.departure === ''],
    ['arrival', 'arrival', requiresRoute && flight.arrival === ''],
    ['offBlocks', 'time', !hasDuration && flight.offBlocksAt === null],
    ['onBlocks', 'time', !hasDuration && flight.onBlocksAt === null],
    ['onBlocks', 'sameTime', !hasDuration && blockMinutes <= 0],
    ['duration', 'duration', blockMinutes <= 0 || blockMinutes > MAX_BLOCK_MINUTES],
    ['takeoff', 'outsideBlocks', isAfter(flight.takeoffAt, flight.onBlocksAt)],
    ['landing', 'outsideBlocks', isAfter(flight.landingAt, flight.onBlocksAt)],
    ['landing', 'landingOrder', isAfter(flight.takeoffAt, flight.landingAt)],
    ['night', 'aboveTotal', flight.nightMinutes > blockMinutes],
    ['ifr', 'aboveTotal', flight.ifrMinutes > blockMinutes],
    ['instrument', 'aboveTotal', flight.instrumentMinutes > blockMinutes],
    ['meterEnd', 'meterOrder', meterEnd !== null && Number(meterEnd) <= Number(meterStart)],
    [
      'meterEnd',
      'meterSpan',
      meterStart !== null && (Number(meterEnd) - Number(meterStart)) * 60 > MAX_BLOCK_MINUTES,
    ],
  ];
}

/** The first issue of each field is the one that the form shows. */
export function createFlightFormSchema(
  options: SchemaOptions,
): z.ZodType<FlightFormValues, FlightFormValues> {
  return z.custom<FlightFormValues>().superRefine((values, context) => {
    for (const { path, message } of typedTextSchema.safeParse(values).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
    for (const [name, messageKey, isViolated] of evaluateRules(values, options)) {
      if (isViolated)
        context.addIssue({
          code: 'custom',
          path: [name],
          message: t(`flightForm.errors.${messageKey}`),
        });
    }
  });
}
