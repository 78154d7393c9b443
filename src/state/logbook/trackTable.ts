import type { TrackPoint } from '../../utils/logbook/records';
import type { Database, Transaction } from '../database/database';

interface StoredTrack {
  id: string;
  points: TrackPoint[];
  /** True until the track has been uploaded. */
  isPending: boolean;
}

export async function upsertTrack(transaction: Transaction, track: StoredTrack): Promise<void> {
  await transaction.runStatement(
    'REPLACE INTO tracks (id, is_pending, points_json) VALUES (?, ?, ?)',
    [track.id, Number(track.isPending), JSON.stringify(track.points)],
  );
}

export async function selectTrackPoints(
  database: Database,
  trackId: string,
): Promise<TrackPoint[] | null> {
  const [row] = await database.selectRows<{ points_json: string }>(
    'SELECT points_json FROM tracks WHERE id = ?',
    [trackId],
  );
  return row ? JSON.parse(row.points_json) : null;
}

export async function selectPendingTrackIds(database: Database): Promise<string[]> {
  const rows = await database.selectRows<{ id: string }>('SELECT id FROM tracks WHERE is_pending');
  return rows.map((row) => row.id);
}

export async function deleteTracksExcept(
  transaction: Transaction,
  trackIds: string[],
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM tracks WHERE id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(trackIds)],
  );
}

export async function markTrackUploaded(transaction: Transaction, trackId: string): Promise<void> {
  await transaction.runStatement('UPDATE tracks SET is_pending = 0 WHERE id = ?', [trackId]);
}

export async function markAllTracksPending(transaction: Transaction): Promise<void> {
  await transaction.runStatement('UPDATE tracks SET is_pending = 1');
}
