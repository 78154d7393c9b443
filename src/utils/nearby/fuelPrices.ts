import Decimal from 'decimal.js';

import type { Schemas } from '../api/types';
import type { Measurement } from '../format/units';
import { t } from '../i18n';
import { describeAge } from '../time/ages';

export type Forecourt = Schemas['Forecourt'];
export type FuelPrice = Schemas['FuelPrice'];

const GRADE_ORDER: FuelPrice['grade'][] = ['E5', 'E10', 'B7_STANDARD', 'B7_PREMIUM', 'B10', 'HVO'];

/** E5 comes first. */
export function listPrices({ prices }: Forecourt): FuelPrice[] {
  return GRADE_ORDER.flatMap((grade) => prices.filter((price) => price.grade === grade));
}

export function findE5Price({ prices }: Forecourt): FuelPrice | undefined {
  return prices.find(({ grade }) => grade === 'E5');
}

/** A forecourt without a plausible E5 price comes last. */
export function sortByE5Price(forecourts: Forecourt[]): Forecourt[] {
  function getSortKey(forecourt: Forecourt): number {
    const price = findE5Price(forecourt);
    return price?.isPlausible ? Number(price.pencePerLitre) : Number.MAX_VALUE;
  }
  return [...forecourts].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Keeps every significant digit, since Fuel Finder's terms forbid altering a price. */
export function formatFuelPrice({ pencePerLitre }: FuelPrice): Measurement {
  const pence = new Decimal(pencePerLitre);
  return {
    value: pence.toFixed(Math.max(1, pence.decimalPlaces())),
    unit: t('nearby.fuel.pencePerLitre'),
  };
}

export function describePriceAge({ updatedAt }: FuelPrice, nowMs: number): string {
  if (updatedAt === null) return t('nearby.fuel.unknownAge');
  return t('nearby.fuel.updated', { age: describeAge(updatedAt, nowMs) });
}

/** `BP POPHAM SERVICES A303` becomes `BP Popham Services A303`. A word without a vowel is kept. */
export function convertToTitleCase(text: string): string {
  return text.replace(/\b[A-Z][A-Z']+\b/g, (word) =>
    /[AEIOUY]/.test(word) ? word.charAt(0) + word.slice(1).toLowerCase() : word,
  );
}
