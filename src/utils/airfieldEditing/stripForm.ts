/** The form edits a physical strip, whose ends share their size and surface. The API lists ends. */

import { z } from 'zod';

import { SURFACES } from './details';
import { createOptionalIntegerSchema, formatIntegerInput } from './fieldSchemas';
import type { RunwayStrip } from '../airfields/runways';
import type { Runway } from '../airfields/types';
import { padNumber } from '../format/numbers';
import { requireValue } from '../forms/fieldSchemas';
import { t } from '../i18n';

export const MAX_STRIP_COUNT = 12;
const MAX_HEADING_DEVIATION_DEG = 30;

function getReciprocalDesignator(designator: string): string {
  const number = ((Number(designator.slice(0, 2)) + 17) % 36) + 1;
  const suffix = designator.slice(2);
  return padNumber(number, 2) + ({ L: 'R', R: 'L' }[suffix] ?? suffix);
}

/** Converts `8`, `08` or `08/26` to `08`. Null if `text` is invalid or names non-opposite ends. */
export function parseDesignator(text: string): string | null {
  const match = /^(\d{1,2})([A-Z]?)(?:\/(\w+))?$/.exec(text.replace(/\s/g, '').toUpperCase());
  const number = Number(match?.[1]);
  if (!match || number < 1 || number > 36) return null;
  const designator = padNumber(number, 2) + match[2];
  const otherEnd = match[3];
  return !otherEnd || parseDesignator(otherEnd) === getReciprocalDesignator(designator)
    ? designator
    : null;
}

/** Empty while `designator` is not valid. */
export function listEndDesignators(strip: { designator: string; isOneWay: boolean }): string[] {
  const designator = parseDesignator(strip.designator);
  if (designator === null) return [];
  return strip.isOneWay ? [designator] : [designator, getReciprocalDesignator(designator)];
}

const endSchema = z.object({
  circuitDirection: z.enum(['left', 'right']).nullable(),
  circuitHeightFt: createOptionalIntegerSchema(200, 3000),
  trueHeadingDeg: createOptionalIntegerSchema(1, 360),
  isClosed: z.boolean(),
});

function hasPlausibleHeading({ designator, trueHeadingDeg }: Runway): boolean {
  if (trueHeadingDeg === null) return true;
  const differenceDeg = Math.abs(trueHeadingDeg - Number(designator.slice(0, 2)) * 10);
  return Math.min(differenceDeg, 360 - differenceDeg) <= MAX_HEADING_DEVIATION_DEG;
}

const stripFieldsSchema = z.object({
  designator: requireValue(
    z.string().transform(parseDesignator),
    t('airfieldEditing.validation.designator'),
  ),
  isOneWay: z.boolean(),
  lengthM: createOptionalIntegerSchema(20, 6000),
  widthM: createOptionalIntegerSchema(1, 1000),
  surface: z.enum(SURFACES).nullable(),
  ends: z.array(endSchema),
});

type StripValues = z.input<typeof stripFieldsSchema>;

const stripSchema = z
  .custom<StripValues>()
  // The form hides the second end of a one-way strip, where an error could not be corrected.
  .transform((strip) => ({ ...strip, ends: strip.ends.slice(0, strip.isOneWay ? 1 : 2) }))
  .pipe(stripFieldsSchema)
  .transform(({ designator: firstDesignator, isOneWay, ends, ...shared }, context) => {
    const designators = listEndDesignators({ designator: firstDesignator, isOneWay });
    return ends.flatMap((end, index): Runway[] => {
      const designator = designators[index];
      if (!designator) return [];
      const runway = { ...shared, ...end, designator };
      if (!hasPlausibleHeading(runway)) {
        const message = t('airfieldEditing.validation.heading', { designator });
        context.addIssue({ code: 'custom', path: ['ends', index, 'trueHeadingDeg'], message });
      }
      return [runway];
    });
  });

export const runwaysSchema = z.array(stripSchema).transform((strips, context) => {
  // Parallel hard and grass runways can share their designators.
  const seenKeys = new Set<string>();
  strips.forEach((strip, index) => {
    const keys = strip.map(({ designator, surface }) => `${designator} ${surface}`);
    if (keys.some((key) => seenKeys.has(key))) {
      const message = t('airfieldEditing.validation.duplicateRunway');
      context.addIssue({ code: 'custom', path: [index, 'designator'], message });
    }
    keys.forEach((key) => seenKeys.add(key));
  });
  return strips.flat();
});

/** Without `strip`, the values of a new one. */
export function createStripValues(strip?: RunwayStrip): StripValues {
  const [firstEnd, secondEnd] = strip ?? [];
  return {
    designator: firstEnd?.designator ?? '',
    isOneWay: strip?.length === 1,
    lengthM: formatIntegerInput(firstEnd?.lengthM),
    widthM: formatIntegerInput(firstEnd?.widthM),
    surface: firstEnd?.surface ?? null,
    ends: [firstEnd, secondEnd].map((end) => ({
      circuitDirection: end?.circuitDirection ?? null,
      circuitHeightFt: formatIntegerInput(end?.circuitHeightFt),
      trueHeadingDeg: formatIntegerInput(end?.trueHeadingDeg),
      isClosed: end?.isClosed ?? false,
    })),
  };
}
