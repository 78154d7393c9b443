import { sumBroughtForwardMinutes } from './totals';
import { compareStrings, removeDuplicates, sumBy } from '../collections';
import type { BroughtForward } from '../logbook/records';

/** The ID breaks a tie in the same way on every phone. */
function compareLatestFirst(first: BroughtForward, second: BroughtForward): number {
  return (
    compareStrings(second.asAtDate, first.asAtDate) ||
    sumBroughtForwardMinutes(second) - sumBroughtForwardMinutes(first) ||
    compareStrings(first.id, second.id)
  );
}

/**
 * The `records` that add to the totals. Two phones, or a guest and an account, can each enter the
 * same hours, so only the latest record of a class counts, and a whole-logbook record and the
 * per-class records exclude each other: the side with more hours counts.
 */
export function listCountedBroughtForward(records: BroughtForward[]): BroughtForward[] {
  const latestRecords = removeDuplicates(
    [...records].sort(compareLatestFirst),
    (record) => record.aircraftClass,
  );
  const wholeLogbook = latestRecords.filter((record) => record.aircraftClass === null);
  const perClass = latestRecords.filter((record) => record.aircraftClass !== null);
  return sumBy(perClass, sumBroughtForwardMinutes) > sumBy(wholeLogbook, sumBroughtForwardMinutes)
    ? perClass
    : wholeLogbook;
}
