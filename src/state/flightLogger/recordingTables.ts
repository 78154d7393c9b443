import { splitIntoChunks } from '../../utils/collections';
import type { Fix } from '../../utils/geo/fixes';
import type { Database, Transaction } from '../database/database';

const ROWS_PER_STATEMENT = 250;

/** The one flight that has been started and is not yet in the logbook. */
export interface Recording {
  /** A `manual` recording has no fixes: its start and end are the block times. */
  mode: 'gps' | 'manual';
  /** Empty if no aircraft was chosen. */
  registration: string;
  startedAtMs: number;
  endedAtMs: number | null;
  /** How many of its legs the pilot has already saved or left out. */
  reviewedLegCount: number;
}

export async function selectRecording(database: Database): Promise<Recording | null> {
  const [recording] = await database.selectRows<Recording>(
    `SELECT mode, registration, started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs,
       reviewed_leg_count AS reviewedLegCount
     FROM recording`,
  );
  return recording ?? null;
}

export async function upsertRecording(
  transaction: Transaction,
  recording: Recording,
): Promise<void> {
  const { mode, registration, startedAtMs, endedAtMs, reviewedLegCount } = recording;
  await transaction.runStatement(
    `REPLACE INTO recording (id, mode, registration, started_at_ms, ended_at_ms, reviewed_leg_count)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [mode, registration, startedAtMs, endedAtMs, reviewedLegCount],
  );
}

export async function clearRecordingTables(transaction: Transaction): Promise<void> {
  await transaction.runStatement('DELETE FROM recording');
  await transaction.runStatement('DELETE FROM recording_fixes');
}

/** In order of arrival. */
export function selectFixes(database: Database): Promise<Fix[]> {
  return database.selectRows<Fix>(
    `SELECT timestamp_ms AS timestampMs, latitude, longitude, altitude_m AS altitudeM,
       speed_mps AS speedMps, track_deg AS trackDeg, accuracy_m AS accuracyM
     FROM recording_fixes ORDER BY id`,
  );
}

/** Ignores a fix whose timestamp is already stored. */
export async function insertFixes(transaction: Transaction, fixes: Fix[]): Promise<void> {
  for (const chunk of splitIntoChunks(fixes, ROWS_PER_STATEMENT)) {
    await transaction.runStatement(
      `INSERT OR IGNORE INTO recording_fixes
         (timestamp_ms, latitude, longitude, altitude_m, speed_mps, track_deg, accuracy_m)
       VALUES ${chunk.map(() => '(?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
      chunk.flatMap((fix) => [
        fix.timestampMs,
        fix.latitude,
        fix.longitude,
        fix.altitudeM,
        fix.speedMps,
        fix.trackDeg,
        fix.accuracyM,
      ]),
    );
  }
}
