import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { splitIntoChunks } from '../../utils/collections';
import type { ImportPlan } from '../../utils/logbookImport/importPlan';
import type { Logbook } from '../logbook/logbook';
import { useRecords } from '../logbook/records';
import type { RecordChange } from '../logbook/storedRecords';
import { createPersistedStore } from '../persistedStore';
import type { Runtime } from '../runtime';

const RECORDS_PER_PROGRESS_STEP = 250;
const SEQUENCE_DIGIT_COUNT = 6;

const savedImportSchema = z.object({
  /** The start of the UUID of each record that the import created. */
  idPrefix: z.string().length(36 - SEQUENCE_DIGIT_COUNT),
  fileName: z.string(),
  importedAtMs: z.number(),
});

export type SavedImport = z.infer<typeof savedImportSchema>;

const useImportHistory = createPersistedStore({
  key: 'importHistory',
  scope: 'account',
  schema: z.object({ lastImport: savedImportSchema.nullable() }),
  initialState: { lastImport: null },
});

function buildChanges({ newAircraft, newFlights }: ImportPlan, idPrefix: string): RecordChange[] {
  return [...newAircraft, ...newFlights].map((record, index) => {
    const id = idPrefix + index.toString(16).padStart(SEQUENCE_DIGIT_COUNT, '0');
    return {
      kind: index < newAircraft.length ? 'aircraft' : 'flight',
      id,
      record: { ...record, id },
    };
  });
}

/** Saves all of `plan` or none of it. `onProgress` receives a fraction from 0 to 1. */
export async function saveImport(
  { database, logbook }: Pick<Runtime, 'database' | 'logbook'>,
  { plan, fileName }: { plan: ImportPlan; fileName: string },
  onProgress: (fraction: number) => void,
): Promise<SavedImport> {
  const idPrefix = randomUUID().slice(0, -SEQUENCE_DIGIT_COUNT);
  const chunks = splitIntoChunks(buildChanges(plan, idPrefix), RECORDS_PER_PROGRESS_STEP);
  await database.runTransaction(async (transaction) => {
    for (const [index, changes] of chunks.entries()) {
      await logbook.writeChanges(transaction, changes);
      onProgress((index + 1) / chunks.length);
    }
  });
  const lastImport = { idPrefix, fileName, importedAtMs: Date.now() };
  useImportHistory.setState({ lastImport });
  return lastImport;
}

/** Deletes the import's flights, and those of its aircraft that no other flight uses. */
export function undoImport(logbook: Logbook, { idPrefix }: SavedImport): Promise<void> {
  const isImported = ({ id }: { id: string }): boolean => id.startsWith(idPrefix);
  const flights = logbook.getRecords('flight');
  const usedRegistrations = new Set(
    flights.filter((flight) => !isImported(flight)).map((flight) => flight.registration),
  );
  const unusedAircraft = logbook
    .getRecords('aircraft')
    .filter((aircraft) => isImported(aircraft) && !usedRegistrations.has(aircraft.registration));
  return logbook.saveChanges([
    ...flights
      .filter(isImported)
      .map(({ id }): RecordChange => ({ kind: 'flight', id, record: null })),
    ...unusedAircraft.map(({ id }): RecordChange => ({ kind: 'aircraft', id, record: null })),
  ]);
}

/** This phone's latest import, while any of its flights is in the logbook. */
export function useLastImport(): (SavedImport & { flightCount: number }) | null {
  const lastImport = useImportHistory((history) => history.lastImport);
  const flights = useRecords('flight');
  if (!lastImport) return null;
  const flightCount = flights.filter(({ id }) => id.startsWith(lastImport.idPrefix)).length;
  return flightCount > 0 ? { ...lastImport, flightCount } : null;
}
