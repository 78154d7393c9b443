import { createStore } from 'zustand';

import {
  clearLogbookTables,
  GUEST_CURSOR,
  selectCursor,
  selectRecords,
  type SyncCursor,
  upsertCursor,
  upsertRecords,
} from './logbookTables';
import {
  applyConflictChoice,
  applyLocalChange,
  getSeparateFlight,
  type LocalChange,
  type StoredRecord,
  type VersionChoice,
} from './storedRecords';
import { deleteTracksExcept, selectPendingTrackIds } from './trackTable';
import { compareNewestFirst } from '../../utils/logbook/flights';
import type { RecordByKind, RecordKind } from '../../utils/logbook/records';
import type { Database, Transaction } from '../database/database';

type RecordLists = { [Kind in RecordKind]: RecordByKind[Kind][] };

interface LogbookState {
  /** The records that are not deleted. Flights are ordered newest first. */
  records: RecordLists;
  /** Pending, conflicting and rejected records by ID, deletions included. */
  unsyncedRecords: Map<string, StoredRecord>;
  cursor: SyncCursor;
  /** Increases with each write that the user makes. */
  localWriteCount: number;
}

const EMPTY_STATE: LogbookState = {
  records: { flight: [], aircraft: [], expense: [], qualification: [], broughtForward: [] },
  unsyncedRecords: new Map(),
  cursor: GUEST_CURSOR,
  localWriteCount: 0,
};

/** The logbook in SQLite, mirrored in memory. The mirror changes only after a commit. */
export class Logbook {
  readonly store = createStore<LogbookState>(() => EMPTY_STATE);
  private readonly recordsById = new Map<string, StoredRecord>();

  constructor(private readonly database: Database) {}

  async loadLogbook(): Promise<void> {
    this.publishRecords(await selectRecords(this.database));
    this.store.setState({ cursor: await selectCursor(this.database) });
    // The launch neither waits for this nor fails with it. The next launch tries again.
    this.deleteOrphanedTracks().catch(() => undefined);
  }

  getRecords<Kind extends RecordKind>(kind: Kind): RecordLists[Kind] {
    return this.store.getState().records[kind];
  }

  getStoredRecord(id: string): StoredRecord | undefined {
    return this.recordsById.get(id);
  }

  getStoredRecords(): StoredRecord[] {
    return [...this.recordsById.values()];
  }

  getCursor(): SyncCursor {
    return this.store.getState().cursor;
  }

  /** The tracks that still need uploading. A deleted flight's track is not sent. */
  async listUnsentTrackIds(): Promise<string[]> {
    const trackIds = new Set(this.listTrackIds());
    return (await selectPendingTrackIds(this.database)).filter((id) => trackIds.has(id));
  }

  async countUnsentChanges(): Promise<number> {
    return (await this.listUnsentTrackIds()).length + this.store.getState().unsyncedRecords.size;
  }

  saveRecord<Kind extends RecordKind>(kind: Kind, record: RecordByKind[Kind]): Promise<void> {
    return this.saveChanges([{ kind, id: record.id, record }]);
  }

  deleteRecord(kind: RecordKind, id: string): Promise<void> {
    return this.saveChanges([{ kind, id, record: null }]);
  }

  /** Commits `changes` and their pending marks in one transaction. */
  saveChanges(changes: LocalChange[]): Promise<void> {
    return this.database.runTransaction((transaction) => this.writeChanges(transaction, changes));
  }

  /** Like `saveChanges`, inside the caller's transaction. */
  async writeChanges(transaction: Transaction, changes: LocalChange[]): Promise<void> {
    await this.writeStoredRecords(
      transaction,
      changes.map((change) => applyLocalChange(this.getStoredRecord(change.id), change)),
    );
    transaction.onCommit(() => this.countLocalWrite());
  }

  resolveConflict(id: string, choice: VersionChoice): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const stored = this.getStoredRecord(id);
      if (!stored) return;
      await this.writeStoredRecords(transaction, [applyConflictChoice(stored, choice)]);
      const separateFlight = choice === 'both' && getSeparateFlight(stored);
      if (separateFlight) await this.writeChanges(transaction, [separateFlight]);
      transaction.onCommit(() => this.countLocalWrite());
    });
  }

  /** Assigns a guest's logbook to an account. Does nothing if the logbook has an owner. */
  setOwner(ownerEmail: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      if (this.getCursor().ownerEmail !== null) return;
      const hasGuestRecords = this.recordsById.size > 0;
      await this.writeCursor(transaction, { ...GUEST_CURSOR, ownerEmail, hasGuestRecords });
    });
  }

  clearLogbook(): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await clearLogbookTables(transaction);
      transaction.onCommit(() => {
        this.recordsById.clear();
        this.store.setState(EMPTY_STATE);
      });
    });
  }

  async writeStoredRecords(transaction: Transaction, records: StoredRecord[]): Promise<void> {
    const changedRecords = records.filter((record) => record !== this.getStoredRecord(record.id));
    if (changedRecords.length === 0) return;
    await upsertRecords(transaction, changedRecords);
    transaction.onCommit(() => this.publishRecords(changedRecords));
  }

  async writeCursor(transaction: Transaction, cursor: SyncCursor): Promise<void> {
    await upsertCursor(transaction, cursor);
    transaction.onCommit(() => this.store.setState({ cursor }));
  }

  private listTrackIds(): string[] {
    return this.getRecords('flight').flatMap((flight) => flight.trackId ?? []);
  }

  /** Runs at launch, when Undo can no longer restore a deleted flight. */
  private deleteOrphanedTracks(): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      // The server's version of an unsynced record can still win a conflict and need its track.
      const unsyncedRecords = [...this.store.getState().unsyncedRecords.values()];
      if (unsyncedRecords.some(({ revision, sync }) => revision > 0 || sync.status === 'conflict'))
        return;
      await deleteTracksExcept(transaction, this.listTrackIds());
    });
  }

  private countLocalWrite(): void {
    this.store.setState((state) => ({ localWriteCount: state.localWriteCount + 1 }));
  }

  /** Rebuilds only the lists whose content changed, so that memoised totals stay valid. */
  private publishRecords(changedRecords: StoredRecord[]): void {
    const state = this.store.getState();
    const unsyncedRecords = new Map(state.unsyncedRecords);
    const changedKinds = new Set<RecordKind>();
    for (const stored of changedRecords) {
      if (stored.record !== this.getStoredRecord(stored.id)?.record) changedKinds.add(stored.kind);
      this.recordsById.set(stored.id, stored);
      if (stored.sync.status === 'synced') unsyncedRecords.delete(stored.id);
      else unsyncedRecords.set(stored.id, stored);
    }

    let { records } = state;
    for (const kind of changedKinds) records = { ...records, [kind]: this.collectRecords(kind) };
    // Reversing first puts the later entry on top when two flights of a day have no times.
    if (changedKinds.has('flight')) records.flight.reverse().sort(compareNewestFirst);
    this.store.setState({ records, unsyncedRecords });
  }

  private collectRecords(kind: RecordKind): StoredRecord['record'][] {
    return this.getStoredRecords()
      .filter((stored) => stored.kind === kind && stored.record !== null)
      .map((stored) => stored.record);
  }
}
