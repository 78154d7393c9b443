import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { RecordByKind, RecordKind } from '../../utils/logbook/records';
import { useRuntime } from '../runtimeContext';
import type { Logbook } from './logbook';
import type { StoredRecord, SyncState } from './storedRecords';

/** For writing: `saveRecord`, `deleteRecord` and `saveChanges`. */
export function useLogbook(): Logbook {
  return useRuntime().logbook;
}

/** The list keeps its identity until a record of `kind` changes. Flights are newest first. */
export function useRecords<Kind extends RecordKind>(kind: Kind): RecordByKind[Kind][] {
  return useStore(useLogbook().store, (state) => state.records[kind]);
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordByKind[Kind] | undefined {
  const records = useRecords(kind);
  return useMemo(() => records.find((record) => record.id === id), [records, id]);
}

export function useRecordSyncStatus(id: string): SyncState['status'] {
  return useStore(
    useLogbook().store,
    (state) => state.unsyncedRecords.get(id)?.sync.status ?? 'synced',
  );
}

export function useUnsyncedRecordCount(): number {
  return useStore(useLogbook().store, (state) => state.unsyncedRecords.size);
}

/** The conflicting and rejected records, which sync only after the pilot acts. */
export function useSyncProblems(): StoredRecord[] {
  const unsyncedRecords = useStore(useLogbook().store, (state) => state.unsyncedRecords);
  return useMemo(
    () => [...unsyncedRecords.values()].filter(({ sync }) => sync.status !== 'pending'),
    [unsyncedRecords],
  );
}

/** The address of the account whose logbook the phone holds. It outlasts an expired sign-in. */
export function useLogbookOwnerEmail(): string | null {
  return useStore(useLogbook().store, (state) => state.cursor.ownerEmail);
}
