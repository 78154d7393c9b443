import type { Schemas } from '../../utils/api/types';
import type { LogbookRecord, RecordKind } from '../../utils/logbook/records';

type ServerChange = Schemas['ServerChange'];

export type SyncState =
  | { status: 'synced' }
  /** `wasShared`: the server has had the record, although its `revision` is 0. */
  | { status: 'pending'; wasShared?: true }
  /** `duplicateId`: the local version was entered as a separate record, with this ID. */
  | { status: 'conflict'; serverChange: ServerChange; duplicateId?: string }
  | { status: 'rejected'; fieldNames: string[] };

export type VersionChoice = 'local' | 'server' | 'both';

/** A write to the logbook. A null `record` is a deletion. */
export interface RecordChange {
  kind: RecordKind;
  id: string;
  record: LogbookRecord | null;
}

export interface StoredRecord extends RecordChange {
  /** The server revision that `record` is based on; 0 if the server has never accepted it. */
  revision: number;
  /** Counts this phone's edits, so that a delayed push or response is recognised as outdated. */
  editSequence: number;
  sync: SyncState;
}

export interface LocalChange extends RecordChange {
  /** The version that the pilot began editing. */
  baseVersion?: StoredRecord;
}

/** Whether no other phone can have seen the record. It is reliable only after a complete pull. */
export function isLocalOnly({ revision, sync }: StoredRecord): boolean {
  return revision === 0 && sync.status === 'pending' && !sync.wasShared;
}

/** Keeps `record` beside the server's version in `synced`, until the pilot picks one. */
export function markConcurrentEdit(
  synced: StoredRecord,
  record: LogbookRecord | null,
  duplicateId?: string,
): StoredRecord {
  const { kind, id, revision, editSequence } = synced;
  const serverChange = { kind, id, revision, record: synced.record };
  const sync: SyncState = { status: 'conflict', serverChange, duplicateId };
  return { ...synced, record, editSequence: editSequence + 1, sync };
}

/** Only a server's version replaces `record` without increasing `editSequence`. */
function wasPulledSince(stored: StoredRecord, baseVersion: StoredRecord): boolean {
  return stored.editSequence === baseVersion.editSequence && stored.record !== baseVersion.record;
}

export function applyLocalChange(
  stored: StoredRecord | undefined,
  { baseVersion, ...change }: LocalChange,
): StoredRecord {
  if (stored && baseVersion && wasPulledSince(stored, baseVersion)) {
    return markConcurrentEdit(stored, change.record);
  }
  const keepsSyncState = stored?.sync.status === 'conflict' || stored?.sync.status === 'pending';
  return {
    ...change,
    revision: stored?.revision ?? 0,
    editSequence: (stored?.editSequence ?? 0) + 1,
    sync: keepsSyncState ? stored.sync : { status: 'pending' },
  };
}

export function applyPulledChange(
  stored: StoredRecord | undefined,
  change: ServerChange,
): StoredRecord {
  if (!stored) return { ...change, editSequence: 0, sync: { status: 'synced' } };
  if (stored.revision === change.revision) return stored;
  if (stored.sync.status === 'synced') return { ...stored, ...change };
  if (stored.sync.status === 'conflict') return markConflict(stored, change);
  // The response to this record's first push was lost.
  if (isLocalOnly(stored)) return { ...stored, sync: { status: 'pending', wasShared: true } };
  // The next push of this record carries its old revision, and the server reports the conflict.
  return stored;
}

export function markAccepted(
  stored: StoredRecord,
  pushed: StoredRecord,
  revision: number,
): StoredRecord {
  const wasEditedDuringPush = stored.editSequence !== pushed.editSequence;
  return { ...stored, revision, sync: { status: wasEditedDuringPush ? 'pending' : 'synced' } };
}

export function markRejected(
  stored: StoredRecord,
  pushed: StoredRecord,
  fieldNames: string[],
): StoredRecord {
  const wasEditedDuringPush = stored.editSequence !== pushed.editSequence;
  return wasEditedDuringPush ? stored : { ...stored, sync: { status: 'rejected', fieldNames } };
}

export function markConflict(stored: StoredRecord, serverChange: ServerChange): StoredRecord {
  const duplicateId = stored.sync.status === 'conflict' ? stored.sync.duplicateId : undefined;
  return { ...stored, sync: { status: 'conflict', serverChange, duplicateId } };
}

/** After a server restore, no revision is trustworthy and the record must be pushed again. */
export function markUnknownToServer(stored: StoredRecord): StoredRecord {
  return { ...stored, revision: 0, sync: { status: 'pending', wasShared: true } };
}

/** The write that restores a conflict's local version as a second flight, if it was entered as one. */
export function getSeparateFlight({ kind, record, sync }: StoredRecord): RecordChange | null {
  if (kind !== 'flight' || !record || sync.status !== 'conflict' || !sync.duplicateId) return null;
  return { kind, id: sync.duplicateId, record: { ...record, id: sync.duplicateId } };
}

export function applyConflictChoice(stored: StoredRecord, choice: VersionChoice): StoredRecord {
  if (stored.sync.status !== 'conflict') return stored;
  const { serverChange } = stored.sync;
  return choice === 'local'
    ? { ...stored, revision: serverChange.revision, sync: { status: 'pending' } }
    : { ...stored, ...serverChange, sync: { status: 'synced' } };
}
