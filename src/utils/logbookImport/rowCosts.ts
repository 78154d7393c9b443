import Decimal from 'decimal.js';

import { parseRateBasis } from './cellTerms';
import type { RowReader } from './rowReader';
import { computeFlightCost } from '../costs/flightCost';
import { parseAmount } from '../format/money';
import type { Flight } from '../logbook/records';

/** Other apps write an unused meter as zero. */
function isMeterUsed(endReading: string | null): boolean {
  return endReading !== null && endReading !== '0.00';
}

export function readMeter(
  reader: RowReader,
): Pick<Flight, 'rateBasis' | 'meterStart' | 'meterEnd'> {
  const rateBasis = reader.readValue('rateBasis', parseRateBasis);
  const meterEnd = reader.readMeterHours('meterEnd');
  if (rateBasis || isMeterUsed(meterEnd)) {
    return {
      rateBasis: rateBasis ?? 'tacho',
      meterStart: reader.readMeterHours('meterStart'),
      meterEnd,
    };
  }
  const hobbsEnd = reader.readMeterHours('hobbsEnd');
  if (isMeterUsed(hobbsEnd)) {
    return {
      rateBasis: 'hobbs',
      meterStart: reader.readMeterHours('hobbsStart'),
      meterEnd: hobbsEnd,
    };
  }
  return { rateBasis: 'block', meterStart: null, meterEnd: null };
}

/** Assigns the part of a stated total cost that the flight's cost lines do not explain. */
export function applyTotalCost(reader: RowReader, flight: Flight): Flight {
  const totalGbp = reader.readAmount('totalCost');
  const linesGbp = totalGbp && computeFlightCost(flight);
  if (totalGbp === null || totalGbp === linesGbp) return flight;

  const lineName = flight.aircraftCostGbp === null ? 'aircraftCostGbp' : 'otherCostGbp';
  const remainder = new Decimal(totalGbp).minus(linesGbp ?? 0);
  const amountGbp = parseAmount(remainder.plus(flight[lineName] ?? 0).toFixed(2));
  if (remainder.gte(0) && amountGbp !== null) return { ...flight, [lineName]: amountGbp };
  reader.flagRow('costDiffers', 'totalCost');
  return flight;
}
