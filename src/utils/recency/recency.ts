/** Applies the rules of the pilot's licence to each class that they fly. */

import { computeLaplRecency, computeMissingPassengerMinutes } from './laplRecency';
import { computeNinetyDayRecency, type NinetyDayRecency } from './passengerRecency';
import {
  findClassRating,
  findLicence,
  findMedical,
  hasNightRating,
  isExpired,
  type LicenceType,
  listClassRatings,
  RATED_CLASSES,
} from './qualifications';
import { type Experience, findEarliestDate } from './requirements';
import { computeRevalidation, type RevalidationRule } from './revalidation';
import { compareStrings, groupBy } from '../collections';
import type { AircraftClass, Flight, Qualification } from '../logbook/records';
import { addMonths } from '../time/plainDates';
import { isPilotInCommand } from '../totals/totals';

/** An unrated class that has not been flown for this long is no longer shown. */
const ACTIVE_CLASS_MONTHS = 24;

/** `check` is a rating that only a proficiency check revalidates. */
export type ClassRule = RevalidationRule | 'lapl' | 'check';

/** Something other than the 90-day rule that a pilot needs in order to fly. */
type Prerequisite = 'medical' | 'rating' | 'laplRecency';

export interface ClassRecency {
  aircraftClass: AircraftClass;
  rule: ClassRule;
  rating: Qualification | undefined;
  /** True if the pilot appears to be training in this class, and so has no privileges in it. */
  isUnrated: boolean;
  hasNightRating: boolean;
  /** The flights that count in this class, newest first. */
  flights: Flight[];
  /** Null if `rule` has no experience route, or needs an expiry date that is unknown. */
  experience: Experience | null;
  ninetyDays: NinetyDayRecency;
  lapsedPrerequisite: Prerequisite | null;
  /** The prerequisite that lapses first. */
  nextLapse: { prerequisite: Prerequisite; untilDate: string } | undefined;
  /** The P1 time that a LAPL holder still needs before carrying passengers. */
  missingPassengerMinutes: number;
  licenceIssueDate: string | null;
}

type PassengerStatus =
  | { kind: 'current'; untilDate: string; limitedBy: Prerequisite | null }
  | { kind: 'lapsed'; prerequisite: Prerequisite }
  | { kind: 'needsRating' }
  | { kind: 'needsCommandTime' }
  | { kind: 'needsMovements' };

export type TimeOfDay = 'day' | 'night';

function isMicrolight(aircraftClass: AircraftClass): boolean {
  return aircraftClass === 'microlightThreeAxis' || aircraftClass === 'microlightFlexwing';
}

function getClassRule(licenceType: LicenceType, aircraftClass: AircraftClass): ClassRule {
  if (aircraftClass === 'mep') return 'check';
  if (isMicrolight(aircraftClass) || licenceType === 'nppl') return 'national';
  return licenceType === 'lapl' ? 'lapl' : 'partFcl';
}

function countsForRecency({ capacity, date }: Flight, today: string): boolean {
  return capacity !== 'passenger' && capacity !== 'p2' && date <= today;
}

function computeExperience(
  rule: ClassRule,
  flights: Flight[],
  expiryDate: string | null | undefined,
  today: string,
): Experience | null {
  if (rule === 'lapl') return computeLaplRecency(flights, today);
  return rule !== 'check' && expiryDate
    ? computeRevalidation(rule, flights, expiryDate, today)
    : null;
}

/** A rating that is not entered is assumed only if the pilot has commanded the class. */
function isUnrated(
  {
    aircraftClass,
    rule,
    rating,
    flights,
  }: Pick<ClassRecency, 'aircraftClass' | 'rule' | 'rating' | 'flights'>,
  qualifications: Qualification[],
): boolean {
  if (rating) return false;
  if (!flights.some(isPilotInCommand)) return true;
  // Beside the ratings that are entered, P1 time in another class is a student's solo.
  const needsOwnRating = rule !== 'lapl' && !isMicrolight(aircraftClass);
  return needsOwnRating && listClassRatings(qualifications).length > 0;
}

function checkPrerequisites(
  { rule, rating, experience }: Pick<ClassRecency, 'rule' | 'rating' | 'experience'>,
  qualifications: Qualification[],
  today: string,
): Pick<ClassRecency, 'lapsedPrerequisite' | 'nextLapse'> {
  const medical = findMedical(qualifications);
  // Outside the LAPL, a class without its own rating is flown on the privileges of another.
  const effectiveRating =
    rating ?? (rule === 'lapl' ? undefined : listClassRatings(qualifications).at(-1));
  const laplUntilDate = rule === 'lapl' ? experience?.metUntilDate : undefined;
  const prerequisites = [
    {
      prerequisite: 'medical',
      untilDate: medical?.expiryDate,
      hasLapsed: isExpired(medical, today),
    },
    {
      prerequisite: 'rating',
      untilDate: effectiveRating?.expiryDate,
      hasLapsed: isExpired(effectiveRating, today),
    },
    { prerequisite: 'laplRecency', untilDate: laplUntilDate, hasLapsed: laplUntilDate === null },
  ] as const;
  return {
    lapsedPrerequisite: prerequisites.find(({ hasLapsed }) => hasLapsed)?.prerequisite ?? null,
    nextLapse: prerequisites
      .flatMap(({ prerequisite, untilDate }) => (untilDate ? [{ prerequisite, untilDate }] : []))
      .sort((first, second) => compareStrings(first.untilDate, second.untilDate))[0],
  };
}

/** The classes flown lately, the latest first, and then any other that has a rating. */
function listActiveClasses(
  flightsByClass: Map<AircraftClass | null, Flight[]>,
  qualifications: Qualification[],
  today: string,
): AircraftClass[] {
  const isRated = (aircraftClass: AircraftClass | null): aircraftClass is AircraftClass =>
    aircraftClass !== null && RATED_CLASSES.includes(aircraftClass);
  const activeSince = addMonths(today, -ACTIVE_CLASS_MONTHS);
  const flownClasses = [...flightsByClass.keys()]
    .filter(isRated)
    .filter(
      (aircraftClass, index) =>
        index === 0 || (flightsByClass.get(aircraftClass)?.[0]?.date ?? '') >= activeSince,
    );
  const ratedClasses = listClassRatings(qualifications).map((rating) => rating.aircraftClass);
  return [...new Set([...flownClasses, ...ratedClasses.filter(isRated)])];
}

/** Empty for a student or an unknown licence. `allFlights` must be newest first. */
export function computeRecency(
  allFlights: Flight[],
  qualifications: Qualification[],
  today: string,
): ClassRecency[] {
  const { licenceType, issueDate = null } = findLicence(qualifications) ?? {};
  if (!licenceType || licenceType === 'student') return [];

  const flightsByClass = groupBy(
    allFlights.filter((flight) => countsForRecency(flight, today)),
    (flight) => flight.aircraftClass,
  );
  const laplFlights = RATED_CLASSES.filter(
    (aircraftClass) => getClassRule(licenceType, aircraftClass) === 'lapl',
  ).flatMap((aircraftClass) => flightsByClass.get(aircraftClass) ?? []);

  return listActiveClasses(flightsByClass, qualifications, today).map((aircraftClass) => {
    const flights = flightsByClass.get(aircraftClass) ?? [];
    const rule = getClassRule(licenceType, aircraftClass);
    const rating = findClassRating(qualifications, aircraftClass);
    const experience = computeExperience(rule, flights, rating?.expiryDate, today);
    return {
      aircraftClass,
      rule,
      rating,
      isUnrated: isUnrated({ aircraftClass, rule, rating, flights }, qualifications),
      hasNightRating: hasNightRating(qualifications),
      flights,
      experience,
      ninetyDays: computeNinetyDayRecency(flights, today),
      missingPassengerMinutes:
        rule === 'lapl' ? computeMissingPassengerMinutes(laplFlights, issueDate) : 0,
      licenceIssueDate: issueDate,
      ...checkPrerequisites({ rule, rating, experience }, qualifications, today),
    };
  });
}

/** The class that was flown last, of those that the pilot is rated in if there are any. */
export function findMainClass(classes: ClassRecency[]): ClassRecency | undefined {
  return classes.find((recency) => !recency.isUnrated) ?? classes[0];
}

export function getPassengerStatus(recency: ClassRecency, timeOfDay: TimeOfDay): PassengerStatus {
  const { lapsedPrerequisite, nextLapse, missingPassengerMinutes } = recency;
  if (recency.isUnrated) return { kind: 'needsRating' };
  if (lapsedPrerequisite) return { kind: 'lapsed', prerequisite: lapsedPrerequisite };
  if (missingPassengerMinutes > 0) return { kind: 'needsCommandTime' };

  const { anyTime, night } = recency.ninetyDays;
  const untilDate =
    timeOfDay === 'day'
      ? anyTime.untilDate
      : findEarliestDate([anyTime.untilDate, night.untilDate]);
  if (untilDate === null) return { kind: 'needsMovements' };
  return nextLapse && nextLapse.untilDate < untilDate
    ? { kind: 'current', untilDate: nextLapse.untilDate, limitedBy: nextLapse.prerequisite }
    : { kind: 'current', untilDate, limitedBy: null };
}

/** The recent flights that count for no class because theirs is unknown. */
export function listUnclassifiedFlights(flights: Flight[], today: string): Flight[] {
  const activeSince = addMonths(today, -ACTIVE_CLASS_MONTHS);
  return flights.filter(
    (flight) =>
      flight.aircraftClass === null &&
      flight.date >= activeSince &&
      countsForRecency(flight, today),
  );
}
