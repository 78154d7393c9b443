import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAirfields } from '../../state/airfields/guide';
import type { Recording } from '../../state/flightLogger/recordingTables';
import { useAircraftByRecentUse } from '../../state/logbook/aircraft';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useRecords } from '../../state/logbook/records';
import { applyLeg, applyStampedTimes } from '../../utils/flightDetection/legFlight';
import type { Leg } from '../../utils/flightDetection/legs';
import { estimateNight } from '../../utils/flightForm/formValues';
import { createNextFlight } from '../../utils/logbook/flightDrafts';
import type { Flight } from '../../utils/logbook/records';
import { getUtcDate } from '../../utils/time/plainDates';

/** The entry that the review opens with: from `leg`, or else from the recording's start and end. */
export function useRecordedFlight(
  { registration, startedAtMs, endedAtMs }: Recording,
  leg: Leg | null,
): Flight {
  const airfields = useAirfields();
  const findAirfield = useAirfieldFinder();
  const flights = useRecords('flight');
  const fleet = useAircraftByRecentUse().filter(
    (aircraft) => registration === '' || aircraft.registration === registration,
  );
  const [flight] = useState(() => {
    const draft = createNextFlight(
      { id: randomUUID(), date: getUtcDate(startedAtMs) },
      { flights, fleet },
    );
    if (leg) return applyLeg(draft, leg, airfields);
    const stamped = applyStampedTimes(draft, startedAtMs, endedAtMs ?? startedAtMs);
    return { ...stamped, ...estimateNight(stamped, findAirfield) };
  });
  return flight;
}
