import { compareStrings } from '../collections';
import { t } from '../i18n';
import type { AircraftClass, Qualification } from '../logbook/records';
import { countDaysBetween, formatDate } from '../time/plainDates';

export type LicenceType = NonNullable<Qualification['licenceType']>;

export const LICENCE_TYPES = ['ppl', 'lapl', 'nppl', 'student'] as const satisfies LicenceType[];

/** The classes that have ratings and recency rules. */
export const RATED_CLASSES: AircraftClass[] = [
  'sep',
  'microlightThreeAxis',
  'microlightFlexwing',
  'tmg',
  'sepSea',
  'mep',
];

const NO_EXPIRY_DATE = '9999-12-31';
const EXPIRY_WARNING_DAYS = 120;

/** Soonest expiry first; a qualification that never expires is last. */
export function sortByExpiry(qualifications: Qualification[]): Qualification[] {
  return [...qualifications].sort((first, second) =>
    compareStrings(first.expiryDate ?? NO_EXPIRY_DATE, second.expiryDate ?? NO_EXPIRY_DATE),
  );
}

/** Two phones can each save a licence. Ordering by ID makes them agree on which one counts. */
export function findLicence(qualifications: Qualification[]): Qualification | undefined {
  return qualifications
    .filter(({ kind }) => kind === 'licence')
    .sort((first, second) => compareStrings(first.id, second.id))[0];
}

/** The medical that lasts longest. */
export function findMedical(qualifications: Qualification[]): Qualification | undefined {
  return sortByExpiry(qualifications.filter(({ kind }) => kind === 'medical')).at(-1);
}

export function listClassRatings(qualifications: Qualification[]): Qualification[] {
  return sortByExpiry(qualifications.filter(({ kind }) => kind === 'classRating'));
}

/** The rating for `aircraftClass` that lasts longest. */
export function findClassRating(
  qualifications: Qualification[],
  aircraftClass: AircraftClass,
): Qualification | undefined {
  return listClassRatings(qualifications)
    .filter((rating) => rating.aircraftClass === aircraftClass)
    .at(-1);
}

export function hasNightRating(qualifications: Qualification[]): boolean {
  return qualifications.some(({ kind, name }) => kind === 'otherRating' && /night/i.test(name));
}

/** A qualification is valid to the end of its expiry date. */
export function isExpired(qualification: Qualification | undefined, today: string): boolean {
  return (qualification?.expiryDate ?? NO_EXPIRY_DATE) < today;
}

export function isExpiringSoon(expiryDate: string, today: string): boolean {
  return countDaysBetween(today, expiryDate) <= EXPIRY_WARNING_DAYS;
}

export function describeExpiry(expiryDate: string | null, today: string): string {
  if (expiryDate === null) return t('recency.expiry.none');
  return t(expiryDate < today ? 'recency.expiry.expiredOn' : 'recency.expiry.expires', {
    date: formatDate(expiryDate),
  });
}

export function getRatingName(aircraftClass: AircraftClass): string {
  return t('recency.ratingName', { aircraftClass: t(`aircraft.classes.${aircraftClass}`) });
}

export function getQualificationName({
  kind,
  name,
  licenceType,
  aircraftClass,
}: Qualification): string {
  if (licenceType) return t(`recency.licences.${licenceType}`);
  if (aircraftClass) return getRatingName(aircraftClass);
  return name || t(`recency.kinds.${kind}`);
}
