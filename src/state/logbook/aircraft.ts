import { useMemo } from 'react';

import type { Logbook } from './logbook';
import { useRecords } from './records';
import type { RecordChange } from './storedRecords';
import { groupBy } from '../../utils/collections';
import type { Aircraft, Flight } from '../../utils/logbook/records';

/** The pilot's aircraft, the most recently flown first. */
export function useAircraftByRecentUse(): Aircraft[] {
  const fleet = useRecords('aircraft');
  const flights = useRecords('flight');
  return useMemo(() => {
    const registrations = [...new Set([...flights, ...fleet].map((record) => record.registration))];
    const fleetByRegistration = groupBy(fleet, (aircraft) => aircraft.registration);
    return registrations.flatMap((registration) => fleetByRegistration.get(registration) ?? []);
  }, [fleet, flights]);
}

/**
 * The changes that give the flights of `aircraft` its edited type and class. A flight that was
 * logged with values of its own, such as a simulator session, keeps them. Costs never change.
 */
export function listFlightCorrections(logbook: Logbook, aircraft: Aircraft): RecordChange[] {
  const previous = logbook.getRecords('aircraft').find(({ id }) => id === aircraft.id);

  function correctField<Name extends 'aircraftType' | 'aircraftClass'>(
    flight: Flight,
    name: Name,
  ): Aircraft[Name] | Flight[Name] {
    const followsAircraft = !flight[name] || flight[name] === previous?.[name];
    return followsAircraft ? aircraft[name] : flight[name];
  }

  return logbook
    .getRecords('flight')
    .filter((flight) => flight.registration === aircraft.registration)
    .flatMap((flight): RecordChange[] => {
      const aircraftType = correctField(flight, 'aircraftType');
      const aircraftClass = correctField(flight, 'aircraftClass');
      if (aircraftType === flight.aircraftType && aircraftClass === flight.aircraftClass) return [];
      return [
        { kind: 'flight', id: flight.id, record: { ...flight, aircraftType, aircraftClass } },
      ];
    });
}
