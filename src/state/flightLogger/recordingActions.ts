import { randomUUID } from 'expo-crypto';

import type { Recording } from './recordingTables';
import type { Flight, TrackPoint } from '../../utils/logbook/records';
import type { Transaction } from '../database/database';
import type { Logbook } from '../logbook/logbook';
import { upsertTrack } from '../logbook/trackTable';
import type { Runtime } from '../runtime';

function updateRecording(
  { database, flightRecorder }: Runtime,
  changes: Partial<Recording>,
): Promise<void> {
  return database.runTransaction((transaction) => flightRecorder.writeUpdate(transaction, changes));
}

/** Leaves no recording if the location updates cannot start. */
export async function startRecording(
  runtime: Runtime,
  options: Pick<Recording, 'mode' | 'registration'>,
): Promise<void> {
  await runtime.flightRecorder.createRecording(options);
  if (options.mode === 'manual') return;
  try {
    await runtime.locationSubscription.startUpdates();
  } catch (error) {
    await discardRecording(runtime);
    throw error;
  }
}

/** Continues an interrupted or ended recording. */
export async function resumeRecording(runtime: Runtime): Promise<void> {
  await updateRecording(runtime, { endedAtMs: null });
  if (runtime.flightRecorder.needsFixes()) await runtime.locationSubscription.startUpdates();
}

export async function endRecording(runtime: Runtime): Promise<void> {
  await updateRecording(runtime, { endedAtMs: Date.now() });
  await runtime.locationSubscription.stopUnusedUpdates();
}

export async function discardRecording({
  database,
  flightRecorder,
  locationSubscription,
}: Runtime): Promise<void> {
  await database.runTransaction((transaction) => flightRecorder.writeRemoval(transaction));
  await locationSubscription.stopUnusedUpdates();
}

interface RecordedEntry {
  flight: Flight;
  track?: TrackPoint[];
}

async function writeEntry(
  transaction: Transaction,
  logbook: Logbook,
  { flight, track }: RecordedEntry,
): Promise<void> {
  const storedTrack = track && { id: randomUUID(), points: track, isPending: true };
  if (storedTrack) await upsertTrack(transaction, storedTrack);
  const record = { ...flight, trackId: storedTrack?.id ?? null };
  await logbook.writeChanges(transaction, [{ kind: 'flight', id: flight.id, record }]);
}

interface LegPosition {
  legIndex: number;
  legCount: number;
}

/**
 * Saves `entry`, or leaves the leg out if it is null. The same transaction marks the leg as
 * reviewed, and removes the recording after its last leg.
 */
export function completeLeg(
  { database, flightRecorder, logbook }: Runtime,
  { legIndex, legCount }: LegPosition,
  entry: RecordedEntry | null,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (entry) await writeEntry(transaction, logbook, entry);
    const reviewedLegCount = legIndex + 1;
    if (reviewedLegCount >= legCount) return flightRecorder.writeRemoval(transaction);
    return flightRecorder.writeUpdate(transaction, {
      reviewedLegCount,
      ...(entry && { registration: entry.flight.registration }),
    });
  });
}
