/** The PPR, book-out and phoned-entry forms share one set of values and differ in their schema. */
import { z } from 'zod';

import type { Schemas } from '../api/types';
import {
  optionalClockTimeSchema,
  optionalDurationSchema,
  phoneSchema,
  registrationSchema,
  requireValue,
} from '../forms/fieldSchemas';
import { t } from '../i18n';
import { type FormTimes, resolveBookOutTime, resolveVisitTimes } from './formTimes';

export const MAX_PERSONS_ON_BOARD = 9;
export const MAX_MESSAGE_LENGTH = 500;
const MAX_ENDURANCE_MINUTES = 24 * 60;

export interface MovementFormValues {
  date: string;
  arrivalTime: string;
  departureTime: string;
  nightCount: number;
  origin: string;
  destination: string;
  endurance: string;
  registration: string;
  aircraftType: string;
  personsOnBoard: number;
  pilotName: string;
  phone: string;
  notes: string;
}

export type PprDetails = Omit<Schemas['PhonedPpr'], 'id'>;
export type BookOutDetails = Omit<Schemas['BookOutInput'], 'id' | 'airfieldId'>;
export type PhonedBookOutDetails = Omit<Schemas['PhonedBookOut'], 'id'>;

const optionalText = z.string().trim();
const requiredText = optionalText.min(1, t('common.validation.required'));
const placeSchema = optionalText.max(100, t('common.validation.tooLong'));
const requiredPlaceSchema = placeSchema.min(1, t('common.validation.required'));
const clockTimeSchema = requireValue(optionalClockTimeSchema, t('common.validation.clockTime'));
const enduranceSchema = optionalDurationSchema.refine(
  (minutes) => minutes === null || (minutes > 0 && minutes <= MAX_ENDURANCE_MINUTES),
  t('ppr.validation.endurance'),
);

const movementShape = {
  registration: registrationSchema,
  aircraftType: optionalText,
  personsOnBoard: z.number(),
  pilotName: optionalText,
  phone: phoneSchema,
  notes: optionalText,
};
const contactShape = {
  pilotName: requiredText,
  phone: phoneSchema.min(1, t('ppr.validation.phone')),
};
const visitShape = {
  ...movementShape,
  date: z.string(),
  arrivalTime: clockTimeSchema,
  departureTime: optionalClockTimeSchema,
  nightCount: z.number(),
};
const departureShape = { ...movementShape, departureTime: clockTimeSchema };

function requireTimes<Times>(result: FormTimes<Times>, context: z.RefinementCtx): Times {
  if ('times' in result) return result.times;
  context.addIssue({ code: 'custom', path: [result.field], message: result.message });
  return z.NEVER;
}

function convertVisit(
  {
    date,
    arrivalTime,
    departureTime,
    nightCount,
    ...details
  }: z.output<z.ZodObject<typeof visitShape>> & { origin: string },
  context: z.RefinementCtx,
  earliestMs: number,
): PprDetails {
  const times = resolveVisitTimes({ date, arrivalTime, departureTime, nightCount }, earliestMs);
  return { ...details, ...requireTimes(times, context) };
}

function convertDeparture<Endurance>(
  {
    departureTime,
    endurance,
    ...details
  }: z.output<z.ZodObject<typeof departureShape>> & { destination: string; endurance: Endurance },
  context: z.RefinementCtx,
  canBeEarlier: boolean,
): Omit<BookOutDetails, 'enduranceMinutes'> & { enduranceMinutes: Endurance } {
  const times = resolveBookOutTime(departureTime, Date.now(), { canBeEarlier });
  return { ...details, ...requireTimes(times, context), enduranceMinutes: endurance };
}

export const pprSchema = z
  .object({ ...visitShape, ...contactShape, origin: requiredPlaceSchema })
  .transform((values, context) => convertVisit(values, context, Date.now()));

export const bookOutSchema = z
  .object({
    ...departureShape,
    ...contactShape,
    destination: requiredPlaceSchema,
    endurance: requireValue(enduranceSchema, t('ppr.validation.endurance')),
  })
  .transform((values, context) => convertDeparture(values, context, false));

/** An operator's entry needs only a registration and a time, which may have passed. */
export const phonedPprSchema = z
  .object({ ...visitShape, origin: placeSchema })
  .transform((values, context) => convertVisit(values, context, -Infinity));

export const phonedBookOutSchema = z
  .object({ ...departureShape, destination: placeSchema, endurance: enduranceSchema })
  .transform((values, context) => convertDeparture(values, context, true));
