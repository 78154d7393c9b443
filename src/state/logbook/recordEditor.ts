import { useState } from 'react';

import { listFlightCorrections } from './aircraft';
import { useLogbook } from './records';
import type { Aircraft, RecordByKind, RecordKind } from '../../utils/logbook/records';

export interface RecordEditor<Kind extends RecordKind> {
  kind: Kind;
  /** The record as it was when the form opened. Undefined for a new one. */
  existing: RecordByKind[Kind] | undefined;
  /** If a sync has changed `existing` since the form opened, both versions are kept as a conflict. */
  saveRecord(record: RecordByKind[Kind]): Promise<void>;
}

/** For a form that edits the record `id`, or without an `id` adds one. */
export function useRecordEditor<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordEditor<Kind> {
  const logbook = useLogbook();
  const [baseVersion] = useState(id === undefined ? undefined : logbook.getStoredRecord(id));
  return {
    kind,
    existing: (baseVersion?.record ?? undefined) as RecordByKind[Kind] | undefined,
    saveRecord: (record) =>
      logbook.saveChanges([
        { kind, id: record.id, record, baseVersion },
        ...(kind === 'aircraft' ? listFlightCorrections(logbook, record as Aircraft) : []),
      ]),
  };
}
