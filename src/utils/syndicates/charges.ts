/** Combines the syndicates' read-only charges with the logbook entries that refer to them. */

import Decimal from 'decimal.js';

import { computeMeterHours } from './meter';
import { getHourlyRate } from './rates';
import type { Charge, Readings, Syndicate } from './types';
import { groupBy, sumBy } from '../collections';
import { convertToGbp, convertToPence } from '../costs/pence';
import type { Flight } from '../logbook/records';

/** Predicts the server's figures, for the form and for a flight that has not been sent. */
export function estimateCharge(
  syndicate: Syndicate,
  flight: Readings & Pick<Charge, 'id' | 'date'>,
  hourlyRateGbp = getHourlyRate(syndicate, flight.date),
): Charge {
  const chargeGbp = computeMeterHours(flight).times(hourlyRateGbp).toFixed(2);
  return {
    ...flight,
    syndicateId: syndicate.id,
    syndicateName: syndicate.name,
    registration: syndicate.registration,
    meterKind: syndicate.meterKind,
    hourlyRateGbp,
    chargeGbp,
    costGbp: new Decimal(chargeGbp).minus(flight.fuelPaidGbp).toFixed(2),
    isVoid: false,
  };
}

/** Rounds running totals, so that the shares of all `legs` add up to `amountGbp` exactly. */
function computeSharePence(amountGbp: string, flight: Flight, legs: Flight[]): number {
  const getWeight = (leg: Flight): number => Math.max(leg.blockMinutes, 1);
  const pencePerMinute = convertToPence(amountGbp) / sumBy(legs, getWeight);
  const minutesBefore = sumBy(legs, (leg) => (leg.id < flight.id ? getWeight(leg) : 0));
  return (
    Math.round((minutesBefore + getWeight(flight)) * pencePerMinute) -
    Math.round(minutesBefore * pencePerMinute)
  );
}

/**
 * Replaces the aircraft and fuel lines of `flight` with its share of `charge`, by block time.
 * `legs` are all the entries that refer to `charge`, including `flight`.
 */
export function applyCharge(flight: Flight, legs: Flight[], charge: Charge): Flight {
  if (charge.isVoid) return { ...flight, aircraftCostGbp: '0.00' };
  const fuelPence = computeSharePence(charge.fuelPaidGbp, flight, legs);
  return {
    ...flight,
    ...(legs.length === 1 && { meterStart: charge.meterStart, meterEnd: charge.meterEnd }),
    syndicateFlightId: charge.id,
    rateBasis: charge.meterKind,
    hourlyRateGbp: charge.hourlyRateGbp,
    aircraftCostGbp: convertToGbp(computeSharePence(charge.chargeGbp, flight, legs) - fuelPence),
    fuelCostGbp: fuelPence === 0 ? null : convertToGbp(fuelPence),
  };
}

export function applyCharges(flights: Flight[], charges: Charge[]): Flight[] {
  if (charges.length === 0) return flights;
  const chargesById = new Map(charges.map((charge) => [charge.id, charge]));
  const legsByChargeId = groupBy(flights, (flight) => flight.syndicateFlightId);
  return flights.map((flight) => {
    const charge = chargesById.get(flight.syndicateFlightId ?? '');
    return charge ? applyCharge(flight, legsByChargeId.get(charge.id) ?? [], charge) : flight;
  });
}

/** A stored or exported entry has no negative line, so a credit is deducted from its fuel. */
export function deductCreditFromFuel(flight: Flight): Flight {
  const aircraftPence = convertToPence(flight.aircraftCostGbp ?? '0');
  if (aircraftPence >= 0) return flight;
  const fuelPence = convertToPence(flight.fuelCostGbp ?? '0') + aircraftPence;
  return { ...flight, aircraftCostGbp: '0.00', fuelCostGbp: convertToGbp(fuelPence) };
}

export function collectLinkedChargeIds(flights: Flight[]): Set<string | null> {
  return new Set(flights.map((flight) => flight.syndicateFlightId));
}

/** The charges that are still due although no logbook entry refers to them. */
export function listUnlinkedCharges(charges: Charge[], flights: Flight[]): Charge[] {
  const linkedIds = collectLinkedChargeIds(flights);
  return charges.filter((charge) => !charge.isVoid && !linkedIds.has(charge.id));
}
