/** Revalidation of a class rating by experience, under the UK rules of October 2025. */

import {
  type Experience,
  type ExperienceNote,
  getCountingWindow,
  isMet,
  isPassedTest,
  isRefresher,
  isWithInstructor,
  requireCircuits,
  requireHours,
  type Requirement,
} from './requirements';
import type { Flight } from '../logbook/records';
import type { DateRange } from '../time/dateRanges';
import { filterByRange } from '../totals/periods';
import { isPilotInCommand } from '../totals/totals';

/** `partFcl` is FCL.740.A. `national` covers microlight ratings and every NPPL rating. */
export type RevalidationRule = 'partFcl' | 'national';

const VALIDITY_MONTHS = 24;
const FINAL_YEAR_MONTHS = 12;
const FLIGHT_HOURS = 12;
const FINAL_YEAR_HOURS = 6;
const COMMAND_HOURS = { partFcl: 6, national: 8 };
const CIRCUIT_COUNT = 12;
const TRAINING_HOURS = 1;
const MAX_REFRESHER_FLIGHT_COUNT = 3;

function listTrainingRequirements(rule: RevalidationRule, flights: Flight[]): Requirement[] {
  const circuits = requireCircuits(CIRCUIT_COUNT, flights);
  if (rule === 'national') {
    return [
      circuits,
      requireHours('instruction', TRAINING_HOURS, flights.filter(isWithInstructor)),
    ];
  }
  const longestRefreshers = flights
    .filter(isRefresher)
    .sort((first, second) => second.blockMinutes - first.blockMinutes)
    .slice(0, MAX_REFRESHER_FLIGHT_COUNT);
  return [circuits, requireHours('refresher', TRAINING_HOURS, longestRefreshers)];
}

function requireCommandTime(rule: RevalidationRule, flights: Flight[]): Requirement {
  return requireHours('commandTime', COMMAND_HOURS[rule], flights.filter(isPilotInCommand));
}

function findStartNote(
  period: DateRange,
  finalYear: DateRange,
  today: string,
): ExperienceNote | null {
  if (today < period.startDate) return { name: 'periodNotStarted', date: period.startDate };
  return today < finalYear.startDate
    ? { name: 'finalYearNotStarted', date: finalYear.startDate }
    : null;
}

function findCommandTimeNote(rule: RevalidationRule, flights: Flight[]): ExperienceNote | null {
  if (!isMet(requireCommandTime(rule, flights))) {
    return isMet(requireCommandTime('partFcl', flights))
      ? { name: 'commandTimeUnconfirmed' }
      : null;
  }
  const unsupervisedFlights = flights.filter((flight) => flight.capacity !== 'p1s');
  return isMet(requireCommandTime(rule, unsupervisedFlights)) ? null : { name: 'dependsOnP1s' };
}

function findTrainingNote(
  rule: RevalidationRule,
  counted: Requirement[],
  periodFlights: Flight[],
): ExperienceNote | null {
  const metCountOverPeriod = listTrainingRequirements(rule, periodFlights).filter(isMet).length;
  return metCountOverPeriod > counted.filter(isMet).length ? { name: 'firstYearMayCount' } : null;
}

function findUnmarkedLessonNote(training: Requirement[], flights: Flight[]): ExperienceNote | null {
  const needsRefresher = training.some(
    (requirement) => requirement.name === 'refresher' && !isMet(requirement),
  );
  const lesson = flights.find(
    (flight) => flight.capacity === 'put' && flight.trainingMark === null,
  );
  return needsRefresher && lesson ? { name: 'refresherNotMarked', date: lesson.date } : null;
}

function findCheckNote(flights: Flight[]): ExperienceNote | null {
  const check = flights.find(isPassedTest);
  return check ? { name: 'checkMayCount', date: check.date } : null;
}

/** `flights` are those of the rating's class. The windows end on `expiryDate`, not on `today`. */
export function computeRevalidation(
  rule: RevalidationRule,
  flights: Flight[],
  expiryDate: string,
  today: string,
): Experience {
  const period = getCountingWindow(expiryDate, VALIDITY_MONTHS);
  const finalYear = getCountingWindow(expiryDate, FINAL_YEAR_MONTHS);
  const periodFlights = filterByRange(flights, period);
  const finalYearFlights = filterByRange(periodFlights, finalYear);

  // It is unconfirmed that FCL.740.A counts first-year circuits and training, so they are excluded.
  const training = listTrainingRequirements(
    rule,
    rule === 'partFcl' ? finalYearFlights : periodFlights,
  );
  const requirements = [
    requireHours('flightTime', FLIGHT_HOURS, periodFlights),
    requireHours('finalYearTime', FINAL_YEAR_HOURS, finalYearFlights),
    requireCommandTime(rule, periodFlights),
    ...training,
  ];
  const isComplete = requirements.every(isMet);
  const notes = [
    findStartNote(period, finalYear, today),
    findCommandTimeNote(rule, periodFlights),
    findTrainingNote(rule, training, periodFlights),
    findUnmarkedLessonNote(training, finalYearFlights),
    isComplete ? null : findCheckNote(finalYearFlights),
  ].filter((note) => note !== null);
  return { requirements, notes, metUntilDate: isComplete ? expiryDate : null };
}
