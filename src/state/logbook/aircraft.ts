import { useMemo } from 'react';

import type { Logbook } from './logbook';
import { useRecords } from './records';
import type { RecordChange } from './storedRecords';
import type { Aircraft } from '../../utils/logbook/records';

/** The pilot's aircraft, the most recently flown first. */
export function useAircraftByRecentUse(): Aircraft[] {
  const fleet = useRecords('aircraft');
  const flights = useRecords('flight');
  return useMemo(() => {
    const registrations = [...new Set([...flights, ...fleet].map((record) => record.registration))];
    return [...fleet].sort(
      (first, second) =>
        registrations.indexOf(first.registration) - registrations.indexOf(second.registration),
    );
  }, [fleet, flights]);
}

/** Saves `aircraft` and corrects the type and class of its flights. Their costs never change. */
export function saveAircraft(logbook: Logbook, aircraft: Aircraft): Promise<void> {
  const { registration, aircraftType, aircraftClass } = aircraft;
  const flightChanges = logbook
    .getRecords('flight')
    .filter((flight) => flight.registration === registration)
    .filter(
      (flight) => flight.aircraftType !== aircraftType || flight.aircraftClass !== aircraftClass,
    )
    .map((flight): RecordChange => ({
      kind: 'flight',
      id: flight.id,
      record: { ...flight, aircraftType, aircraftClass: aircraftClass ?? flight.aircraftClass },
    }));
  return logbook.saveChanges([
    { kind: 'aircraft', id: aircraft.id, record: aircraft },
    ...flightChanges,
  ]);
}
