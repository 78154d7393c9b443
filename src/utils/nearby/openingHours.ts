import { nearby } from '../i18n/en/nearby';

const TERMS: Partial<Record<string, string>> = nearby.food.hoursTerms;

/** Rewords OpenStreetMap's `opening_hours` syntax, one rule an entry. Other text is unchanged. */
export function listOpeningHours(openingHours: string): string[] {
  return openingHours
    .replace(/24\/7|[A-Za-z]+/g, (term) => TERMS[term] ?? term)
    .replace(/-/g, '–')
    .replace(/,\s*/g, ', ')
    .split(';')
    .map((rule) => rule.trim())
    .filter(Boolean);
}
