/** The form rules that an operator's edit, a correction and a new airfield share. */

import { z } from 'zod';

import { type AirfieldDetails, FACILITIES, FUELS } from './details';
import {
  createOptionalIntegerSchema,
  formatIntegerInput,
  optionalEmailSchema,
  optionalTextSchema,
  optionalWebUrlSchema,
  parseFrequency,
} from './fieldSchemas';
import { createStripValues, runwaysSchema } from './stripForm';
import { listStrips } from '../airfields/runways';
import { formatAmountInput } from '../format/money';
import { optionalAmountSchema, phoneSchema, requireValue } from '../forms/fieldSchemas';
import { t } from '../i18n';

export const MAX_FREQUENCY_COUNT = 20;
const MAX_LANDING_FEE_GBP = 9999.99;

function createCoordinateSchema(minDeg: number, maxDeg: number): z.ZodType<number, number | null> {
  const message = t('airfieldEditing.validation.outsideUk');
  return requireValue(
    z.number().min(minDeg, message).max(maxDeg, message).nullable(),
    t('airfieldEditing.validation.position'),
  );
}

const frequencySchema = z.object({
  label: optionalTextSchema,
  mhz: requireValue(
    z.string().transform(parseFrequency),
    t('airfieldEditing.validation.frequency'),
  ),
});

const airfieldSchema = z.object({
  name: z.string().trim().min(1, t('airfieldEditing.validation.name')),
  icao: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{4})?$/, t('airfieldEditing.validation.icao'))
    .pipe(optionalTextSchema),
  town: optionalTextSchema,
  latitude: createCoordinateSchema(49, 61),
  longitude: createCoordinateSchema(-11, 2),
  elevationFt: createOptionalIntegerSchema(-50, 4500),
  runways: runwaysSchema,
  frequencies: z.array(frequencySchema),
  overheadJoin: z.enum(['allowed', 'prohibited']).nullable(),
  overheadHeightFt: createOptionalIntegerSchema(500, 5000),
  circuitNotes: optionalTextSchema,
  briefing: optionalTextSchema,
  openingHours: optionalTextSchema,
  landingFeeGbp: optionalAmountSchema.refine(
    (amountGbp) => Number(amountGbp) <= MAX_LANDING_FEE_GBP,
    t('common.validation.amount'),
  ),
  feeNotes: optionalTextSchema,
  fuels: z.array(z.enum(FUELS)),
  facilities: z.array(z.enum(FACILITIES)),
  isPprRequired: z.boolean().nullable(),
  pprNotes: optionalTextSchema,
  pprFormUrlTemplate: optionalWebUrlSchema,
  phone: phoneSchema.pipe(optionalTextSchema),
  email: optionalEmailSchema,
  websiteUrl: optionalWebUrlSchema,
  webcamUrl: optionalWebUrlSchema,
});

export type AirfieldFormValues = z.input<typeof airfieldSchema>;

/** Every field, in the order of the airfield's page. */
export const DETAIL_NAMES = airfieldSchema.keyof().options;

export const SECTION_NAMES = [
  'runways',
  'radio',
  'briefing',
  'ppr',
  'fees',
  'facilities',
  'contact',
  'identity',
] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

const identitySchema = airfieldSchema.pick({
  name: true,
  icao: true,
  town: true,
  latitude: true,
  longitude: true,
  elevationFt: true,
});

export const SECTION_SCHEMAS: Record<
  SectionName,
  z.ZodType<AirfieldDetails, Partial<AirfieldFormValues>>
> = {
  runways: airfieldSchema.pick({ runways: true }),
  radio: airfieldSchema.pick({ frequencies: true }),
  briefing: airfieldSchema.pick({
    overheadJoin: true,
    overheadHeightFt: true,
    circuitNotes: true,
    briefing: true,
  }),
  ppr: airfieldSchema.pick({ isPprRequired: true, pprNotes: true, pprFormUrlTemplate: true }),
  fees: airfieldSchema.pick({ landingFeeGbp: true, feeNotes: true, openingHours: true }),
  facilities: airfieldSchema.pick({ fuels: true, facilities: true }),
  contact: airfieldSchema.pick({ phone: true, email: true, websiteUrl: true, webcamUrl: true }),
  identity: identitySchema,
};

export const newAirfieldSchema = identitySchema.extend({
  runways: runwaysSchema,
  isPrivate: z.boolean(),
});

export function createFormValues(details: AirfieldDetails): AirfieldFormValues {
  return {
    name: details.name ?? '',
    icao: details.icao ?? '',
    town: details.town ?? '',
    latitude: details.latitude ?? null,
    longitude: details.longitude ?? null,
    elevationFt: formatIntegerInput(details.elevationFt),
    runways: listStrips(details.runways ?? []).map(createStripValues),
    frequencies: (details.frequencies ?? []).map(({ label, mhz }) => ({ label: label ?? '', mhz })),
    overheadJoin: details.overheadJoin ?? null,
    overheadHeightFt: formatIntegerInput(details.overheadHeightFt),
    circuitNotes: details.circuitNotes ?? '',
    briefing: details.briefing ?? '',
    openingHours: details.openingHours ?? '',
    landingFeeGbp: formatAmountInput(details.landingFeeGbp ?? null),
    feeNotes: details.feeNotes ?? '',
    fuels: details.fuels ?? [],
    facilities: details.facilities ?? [],
    isPprRequired: details.isPprRequired ?? null,
    pprNotes: details.pprNotes ?? '',
    pprFormUrlTemplate: details.pprFormUrlTemplate ?? '',
    phone: details.phone ?? '',
    email: details.email ?? '',
    websiteUrl: details.websiteUrl ?? '',
    webcamUrl: details.webcamUrl ?? '',
  };
}
