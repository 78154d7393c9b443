import { listUnlinkedCharges } from './charges';
import type { Charge, Syndicate } from './types';
import type { Aircraft, Flight } from '../logbook/records';

export const NEW_CHARGE = 'new';
export const NO_CHARGE = 'none';

/** What an entry is linked to when it is saved: NEW_CHARGE, NO_CHARGE or a charge's ID. */
export type LinkTarget = string;

export function createSyndicateAircraft(id: string, syndicate: Syndicate): Aircraft {
  const { registration, aircraftType, aircraftClass, hourlyRateGbp, meterKind } = syndicate;
  return { id, registration, aircraftType, aircraftClass, hourlyRateGbp, rateBasis: meterKind };
}

export function listDayCharges(charges: Charge[], syndicate: Syndicate, date: string): Charge[] {
  return charges.filter(
    (charge) => charge.syndicateId === syndicate.id && charge.date === date && !charge.isVoid,
  );
}

/** The pilot's entries in the syndicate's aircraft that are not logged with it. */
export function listUnloggedEntries(
  flights: Flight[],
  charges: Charge[],
  { registration }: Syndicate,
): Flight[] {
  const voidIds = new Set(charges.filter((charge) => charge.isVoid).map(({ id }) => id));
  return flights.filter(
    (flight) =>
      flight.registration === registration &&
      flight.capacity !== 'passenger' &&
      (flight.syndicateFlightId === null || voidIds.has(flight.syndicateFlightId)),
  );
}

interface LinkContext {
  isNew: boolean;
  /** The pilot's other charges on the entry's date. */
  dayCharges: Charge[];
  flights: Flight[];
}

/** Only a new entry is billed by default: an existing one may have been left out on purpose. */
export function getDefaultLinkTarget(
  entry: Flight,
  { isNew, dayCharges, flights }: LinkContext,
): LinkTarget {
  if (entry.capacity === 'passenger') return NO_CHARGE;
  const [unlinkedCharge] = listUnlinkedCharges(dayCharges, flights);
  if (unlinkedCharge) return unlinkedCharge.id;
  return isNew ? NEW_CHARGE : NO_CHARGE;
}
