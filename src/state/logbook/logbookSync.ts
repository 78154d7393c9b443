import { mergeDuplicateRecords } from './duplicateRecords';
import type { Logbook } from './logbook';
import {
  applyPulledChange,
  markAccepted,
  markConflict,
  markRejected,
  markUnknownToServer,
  type StoredRecord,
} from './storedRecords';
import { markAllTracksPending, markTrackUploaded, selectTrackPoints } from './trackTable';
import { ApiError } from '../../utils/api/errors';
import type { Schemas } from '../../utils/api/types';
import { splitIntoChunks } from '../../utils/collections';
import { createTaskQueue } from '../../utils/taskQueue';
import type { Credentials, Session } from '../account/session';
import { type ApiClient, readData } from '../api/client';
import type { Database, Transaction } from '../database/database';

// Half of the server's limit, so that a batch uploads within the timeout on a weak connection.
const PUSH_BATCH_SIZE = 250;

/** Pushing in this order gets deletions and edits through when the account's quota is full. */
function getRecordCountChange({ record, revision }: StoredRecord): number {
  if (record === null) return -1;
  return revision === 0 ? 1 : 0;
}

/** Exchanges logbook changes with the server. docs/logbook-sync.md describes the protocol. */
export class LogbookSync {
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly database: Database,
    private readonly logbook: Logbook,
    private readonly session: Session,
  ) {}

  /** Does nothing for a guest. A failure, or a full quota, leaves every unsent change pending. */
  syncLogbook(): Promise<void> {
    return this.enqueueTask(async () => {
      const credentials = this.session.getCredentials();
      if (!credentials) return;
      const knownRecords = this.logbook.getStoredRecords();
      const syncEpoch = await this.pullChanges(credentials);
      await this.mergeDuplicates(credentials, knownRecords);
      const { isOverQuota } = await this.pushPendingRecords(credentials, syncEpoch);
      if (isOverQuota) {
        throw new ApiError('record_quota_exceeded', 'The push result lists overQuotaIds.');
      }
      await this.uploadTracks(credentials);
    });
  }

  /** Pulls until no page is left and returns the server's sync epoch. */
  private async pullChanges(credentials: Credentials): Promise<string> {
    const cursor = this.logbook.getCursor();
    const { syncEpoch, revision, changes, hasMore } = await readData(
      this.api.GET('/logbook/changes', { params: { query: { sinceRevision: cursor.revision } } }),
    );
    const wasRestored = cursor.syncEpoch !== null && cursor.syncEpoch !== syncEpoch;

    await this.runTransaction(credentials, async (transaction) => {
      if (wasRestored) await this.markEverythingPending(transaction);
      else await this.storePulledChanges(transaction, changes);
      const nextCursor = { ...cursor, syncEpoch, revision: wasRestored ? 0 : revision };
      await this.logbook.writeCursor(transaction, nextCursor);
    });
    return wasRestored || hasMore ? this.pullChanges(credentials) : syncEpoch;
  }

  private storePulledChanges(
    transaction: Transaction,
    changes: Schemas['ServerChange'][],
  ): Promise<void> {
    return this.logbook.writeStoredRecords(
      transaction,
      changes.map((change) => applyPulledChange(this.logbook.getStoredRecord(change.id), change)),
    );
  }

  private async markEverythingPending(transaction: Transaction): Promise<void> {
    const records = this.logbook.getStoredRecords().map(markUnknownToServer);
    await this.logbook.writeStoredRecords(transaction, records);
    await markAllTracksPending(transaction);
  }

  /** The pilot could see `knownRecords`, so a new entry that resembles one of them is deliberate. */
  private async mergeDuplicates(
    credentials: Credentials,
    knownRecords: StoredRecord[],
  ): Promise<void> {
    const { logbook } = this;
    const { hasGuestRecords } = logbook.getCursor();
    if (!hasGuestRecords && logbook.getStoredRecords().length === knownRecords.length) return;
    // A guest saw none of the account's records, even if an interrupted pull has stored some.
    const knownIds = new Set(hasGuestRecords ? [] : knownRecords.map(({ id }) => id));
    await this.runTransaction(credentials, async (transaction) => {
      const writes = mergeDuplicateRecords(logbook.getStoredRecords(), knownIds);
      await logbook.writeStoredRecords(transaction, writes);
      await logbook.writeCursor(transaction, { ...logbook.getCursor(), hasGuestRecords: false });
    });
  }

  private async pushPendingRecords(
    credentials: Credentials,
    syncEpoch: string,
  ): Promise<{ isOverQuota: boolean }> {
    const pending = this.logbook
      .getStoredRecords()
      .filter(({ sync }) => sync.status === 'pending')
      .sort((first, second) => getRecordCountChange(first) - getRecordCountChange(second));
    let isOverQuota = false;
    for (const batch of splitIntoChunks(pending, PUSH_BATCH_SIZE)) {
      const changes = batch.map(({ kind, id, record, revision, editSequence }) => ({
        kind,
        id,
        record,
        editSequence,
        baseRevision: revision,
      }));
      const body = { installationId: credentials.installationId, syncEpoch, changes };
      const result = await readData(this.api.POST('/logbook/changes', { body }));
      await this.runTransaction(credentials, (transaction) =>
        this.logbook.writeStoredRecords(
          transaction,
          batch.map((pushed) => this.applyPushResult(pushed, result)),
        ),
      );
      isOverQuota ||= result.overQuotaIds.length > 0;
      if (result.overQuotaIds.length === batch.length) break;
    }
    return { isOverQuota };
  }

  private applyPushResult(pushed: StoredRecord, result: Schemas['PushResult']): StoredRecord {
    const stored = this.logbook.getStoredRecord(pushed.id) ?? pushed;
    const accepted = result.accepted.find(({ id }) => id === pushed.id);
    if (accepted) return markAccepted(stored, pushed, accepted.revision);
    const rejected = result.rejected.find(({ id }) => id === pushed.id);
    if (rejected) return markRejected(stored, pushed, Object.keys(rejected.fieldErrors));
    const conflict = result.conflicts.find(({ id }) => id === pushed.id);
    return conflict ? markConflict(stored, conflict) : stored;
  }

  private async uploadTracks(credentials: Credentials): Promise<void> {
    for (const trackId of await this.logbook.listUnsentTrackIds()) {
      const points = await selectTrackPoints(this.database, trackId);
      if (!points) continue;
      const params = { path: { trackId } };
      await this.api.PUT('/logbook/tracks/{trackId}', { params, body: { points } });
      await this.runTransaction(credentials, (transaction) =>
        markTrackUploaded(transaction, trackId),
      );
    }
  }

  /** Refuses to store a response that arrives after its account has signed out. */
  private runTransaction(
    credentials: Credentials,
    task: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      if (this.session.getCredentials()?.installationId !== credentials.installationId) {
        throw new ApiError('session_expired', 'The session ended during the sync.');
      }
      await task(transaction);
    });
  }
}
