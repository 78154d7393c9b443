import type { StoredRecord } from './storedRecords';
import { splitIntoChunks } from '../../utils/collections';
import type { RecordKind } from '../../utils/logbook/records';
import type { Database, Transaction } from '../database/database';

const ROWS_PER_STATEMENT = 250;

/** Whose logbook the phone holds, and how far it has pulled. */
export interface SyncCursor {
  ownerEmail: string | null;
  syncEpoch: string | null;
  revision: number;
  /** True from a sign-in until the guest's records have been merged with the account's. */
  hasGuestRecords: boolean;
}

export const GUEST_CURSOR: SyncCursor = {
  ownerEmail: null,
  syncEpoch: null,
  revision: 0,
  hasGuestRecords: false,
};

interface RecordRow {
  id: string;
  kind: RecordKind;
  record_json: string | null;
  revision: number;
  edit_sequence: number;
  sync_json: string;
}

export async function selectRecords(database: Database): Promise<StoredRecord[]> {
  const rows = await database.selectRows<RecordRow>('SELECT * FROM logbook_records ORDER BY rowid');
  return rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    record: row.record_json === null ? null : JSON.parse(row.record_json),
    revision: row.revision,
    editSequence: row.edit_sequence,
    sync: JSON.parse(row.sync_json),
  }));
}

export async function upsertRecords(
  transaction: Transaction,
  records: StoredRecord[],
): Promise<void> {
  for (const chunk of splitIntoChunks(records, ROWS_PER_STATEMENT)) {
    await transaction.runStatement(
      `INSERT INTO logbook_records (id, kind, record_json, revision, edit_sequence, sync_json)
       VALUES ${chunk.map(() => '(?, ?, ?, ?, ?, ?)').join(', ')}
       ON CONFLICT (id) DO UPDATE SET
         record_json = excluded.record_json, revision = excluded.revision,
         edit_sequence = excluded.edit_sequence, sync_json = excluded.sync_json`,
      chunk.flatMap(({ id, kind, record, revision, editSequence, sync }) => [
        id,
        kind,
        record && JSON.stringify(record),
        revision,
        editSequence,
        JSON.stringify(sync),
      ]),
    );
  }
}

export async function selectCursor(database: Database): Promise<SyncCursor> {
  const [cursor] = await database.selectRows<SyncCursor>(
    `SELECT owner_email AS ownerEmail, sync_epoch AS syncEpoch, revision,
       has_guest_records AS hasGuestRecords
     FROM logbook_cursor`,
  );
  return cursor ? { ...cursor, hasGuestRecords: Boolean(cursor.hasGuestRecords) } : GUEST_CURSOR;
}

export async function upsertCursor(transaction: Transaction, cursor: SyncCursor): Promise<void> {
  await transaction.runStatement(
    `REPLACE INTO logbook_cursor (id, owner_email, sync_epoch, revision, has_guest_records)
     VALUES (1, ?, ?, ?, ?)`,
    [cursor.ownerEmail, cursor.syncEpoch, cursor.revision, Number(cursor.hasGuestRecords)],
  );
}

export async function clearLogbookTables(transaction: Transaction): Promise<void> {
  await transaction.runStatement('DELETE FROM logbook_records');
  await transaction.runStatement('DELETE FROM logbook_cursor');
  await transaction.runStatement('DELETE FROM tracks');
}
