import { computeHourlyPence, convertToPence } from './pence';
import { sumBy } from '../collections';
import { sumFlightMinutes } from '../logbook/flights';
import type { Flight } from '../logbook/records';

const SAMPLE_FLIGHT_COUNT = 10;

function getAircraftPence({ aircraftCostGbp, fuelCostGbp }: Flight): number {
  // Without an aircraft line, one refuelling would pass for the cost of its flight.
  return aircraftCostGbp === null
    ? 0
    : convertToPence(aircraftCostGbp) + convertToPence(fuelCostGbp ?? '0');
}

function getInstructionPence({ instructionCostGbp }: Flight): number {
  return convertToPence(instructionCostGbp ?? '0');
}

function computeUsualHourlyPence(
  flights: Flight[],
  getPence: (flight: Flight) => number,
): number | null {
  const sample = flights.filter((flight) => getPence(flight) > 0).slice(0, SAMPLE_FLIGHT_COUNT);
  return computeHourlyPence(sumBy(sample, getPence), sumFlightMinutes(sample));
}

/**
 * The cost of `totalMinutes` of flying, `instructorMinutes` of them dual, at the average rates of
 * the latest of `flights`, which must be newest first. Null if none has an aircraft cost.
 */
export function estimateFlyingPence(
  flights: Flight[],
  { totalMinutes, instructorMinutes }: { totalMinutes: number; instructorMinutes: number },
): number | null {
  const aircraftHourlyPence = computeUsualHourlyPence(flights, getAircraftPence);
  if (aircraftHourlyPence === null) return null;
  const instructionHourlyPence = computeUsualHourlyPence(flights, getInstructionPence) ?? 0;
  return Math.round(
    (aircraftHourlyPence * totalMinutes + instructionHourlyPence * instructorMinutes) / 60,
  );
}
