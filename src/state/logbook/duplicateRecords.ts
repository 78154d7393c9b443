/** Finds what was entered both on this phone and on another, so that nothing counts twice. */

import { isLocalOnly, markConcurrentEdit, type StoredRecord } from './storedRecords';
import { findDuplicates } from '../../utils/logbook/duplicateFlights';
import type { LogbookRecord, RecordByKind, RecordKind } from '../../utils/logbook/records';

type RecordPair = [localRecord: LogbookRecord, pulledRecord: LogbookRecord];
type Candidates<Item> = [localRecords: Item[], pulledRecords: Item[]];

function hasSameContent(first: LogbookRecord, second: LogbookRecord): boolean {
  const secondValues: Record<string, unknown> = second;
  return Object.entries(first).every(
    ([name, value]) =>
      name === 'id' || JSON.stringify(value) === JSON.stringify(secondValues[name]),
  );
}

function filterByKind<Kind extends RecordKind>(
  [localRecords, pulledRecords]: Candidates<StoredRecord>,
  kind: Kind,
): Candidates<RecordByKind[Kind]> {
  const listRecords = (storedRecords: StoredRecord[]): RecordByKind[Kind][] =>
    storedRecords
      .filter((stored) => stored.kind === kind && stored.record !== null)
      .map(({ record }) => record as RecordByKind[Kind]);
  return [listRecords(localRecords), listRecords(pulledRecords)];
}

/** Each pulled record is in at most one pair. */
function pairRecords<Item extends LogbookRecord>(
  [localRecords, unpairedRecords]: Candidates<Item>,
  isMatch: (first: Item, second: Item) => boolean,
): RecordPair[] {
  return localRecords.flatMap((localRecord): RecordPair[] => {
    const pulledRecord = unpairedRecords.find((record) => isMatch(localRecord, record));
    if (!pulledRecord) return [];
    unpairedRecords.splice(unpairedRecords.indexOf(pulledRecord), 1);
    return [[localRecord, pulledRecord]];
  });
}

function listDuplicatePairs(candidates: Candidates<StoredRecord>): RecordPair[] {
  return [
    ...findDuplicates(...filterByKind(candidates, 'flight')),
    ...pairRecords(filterByKind(candidates, 'expense'), hasSameContent),
    ...pairRecords(
      filterByKind(candidates, 'aircraft'),
      (first, second) => first.registration === second.registration,
    ),
    ...pairRecords(
      filterByKind(candidates, 'broughtForward'),
      (first, second) => first.aircraftClass === second.aircraftClass,
    ),
    ...pairRecords(filterByKind(candidates, 'qualification'), (first, second) =>
      first.kind === 'licence' ? second.kind === 'licence' : hasSameContent(first, second),
    ),
  ];
}

/**
 * Returns the writes that remove each local-only duplicate of a synced record outside `knownIds`.
 * One that differs becomes a conflict on the synced record. Call it between a pull and a push.
 */
export function mergeDuplicateRecords(
  storedRecords: StoredRecord[],
  knownIds: Set<string>,
): StoredRecord[] {
  const pairs = listDuplicatePairs([
    storedRecords.filter(isLocalOnly),
    storedRecords.filter(({ id, sync }) => sync.status === 'synced' && !knownIds.has(id)),
  ]);
  const duplicateIds = new Set(pairs.map(([localRecord]) => localRecord.id));
  const differingRecordsByPulledId = new Map(
    pairs
      .filter((pair) => !hasSameContent(...pair))
      .map(([localRecord, pulledRecord]) => [pulledRecord.id, localRecord]),
  );
  return storedRecords.flatMap((stored): StoredRecord[] => {
    // The server has never had the duplicate, so its deletion needs no push.
    if (duplicateIds.has(stored.id))
      return [{ ...stored, record: null, sync: { status: 'synced' } }];
    const localRecord = differingRecordsByPulledId.get(stored.id);
    if (!localRecord) return [];
    return [markConcurrentEdit(stored, { ...localRecord, id: stored.id }, localRecord.id)];
  });
}
