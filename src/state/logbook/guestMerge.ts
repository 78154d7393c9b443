/** Finds what a guest entered that the account already has, so that nothing counts twice. */

import { markConcurrentEdit, type StoredRecord } from './storedRecords';
import { findDuplicates } from '../../utils/logbook/duplicateFlights';
import type { LogbookRecord, RecordByKind, RecordKind } from '../../utils/logbook/records';

type RecordPair = [guestRecord: LogbookRecord, accountRecord: LogbookRecord];

function hasSameContent(first: LogbookRecord, second: LogbookRecord): boolean {
  const secondValues: Record<string, unknown> = second;
  return Object.entries(first).every(
    ([name, value]) =>
      name === 'id' || JSON.stringify(value) === JSON.stringify(secondValues[name]),
  );
}

function splitByOrigin<Kind extends RecordKind>(
  storedRecords: StoredRecord[],
  kind: Kind,
): [guestRecords: RecordByKind[Kind][], accountRecords: RecordByKind[Kind][]] {
  const listRecords = (isIncluded: (stored: StoredRecord) => boolean): RecordByKind[Kind][] =>
    storedRecords
      .filter((stored) => stored.kind === kind && stored.record !== null && isIncluded(stored))
      .map(({ record }) => record as RecordByKind[Kind]);
  return [
    listRecords(({ revision }) => revision === 0),
    listRecords(({ sync }) => sync.status === 'synced'),
  ];
}

/** Each account record is in at most one pair. */
function pairRecords<Kind extends RecordKind>(
  storedRecords: StoredRecord[],
  kind: Kind,
  isMatch: (first: RecordByKind[Kind], second: RecordByKind[Kind]) => boolean,
): RecordPair[] {
  const [guestRecords, unpairedRecords] = splitByOrigin(storedRecords, kind);
  return guestRecords.flatMap((guestRecord): RecordPair[] => {
    const accountRecord = unpairedRecords.find((record) => isMatch(guestRecord, record));
    if (!accountRecord) return [];
    unpairedRecords.splice(unpairedRecords.indexOf(accountRecord), 1);
    return [[guestRecord, accountRecord]];
  });
}

function listDuplicatePairs(storedRecords: StoredRecord[]): RecordPair[] {
  return [
    ...findDuplicates(...splitByOrigin(storedRecords, 'flight')),
    ...pairRecords(storedRecords, 'expense', hasSameContent),
    ...pairRecords(
      storedRecords,
      'aircraft',
      (first, second) => first.registration === second.registration,
    ),
    ...pairRecords(
      storedRecords,
      'broughtForward',
      (first, second) => first.aircraftClass === second.aircraftClass,
    ),
    ...pairRecords(storedRecords, 'qualification', (first, second) =>
      first.kind === 'licence' ? second.kind === 'licence' : hasSameContent(first, second),
    ),
  ];
}

/**
 * Returns the writes that remove each of the guest's duplicates. One that differs from the account's
 * record becomes a conflict on that record. Call it after a complete pull and before the first push.
 */
export function mergeGuestRecords(storedRecords: StoredRecord[]): StoredRecord[] {
  const pairs = listDuplicatePairs(storedRecords);
  const duplicateIds = new Set(pairs.map(([guestRecord]) => guestRecord.id));
  const guestVersionsById = new Map(
    pairs
      .filter((pair) => !hasSameContent(...pair))
      .map(([guestRecord, { id }]) => [id, { ...guestRecord, id }]),
  );
  return storedRecords.flatMap((stored): StoredRecord[] => {
    // The server has never had the duplicate, so its deletion needs no push.
    if (duplicateIds.has(stored.id))
      return [{ ...stored, record: null, sync: { status: 'synced' } }];
    const guestVersion = guestVersionsById.get(stored.id);
    return guestVersion ? [markConcurrentEdit(stored, guestVersion)] : [];
  });
}
