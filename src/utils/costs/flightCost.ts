import Decimal from 'decimal.js';

import { convertToGbp, convertToPence } from './pence';
import { sumBy } from '../collections';
import { formatDuration } from '../format/durations';
import { formatCompactGbp } from '../format/money';
import { t } from '../i18n';
import type { Flight, RateBasis } from '../logbook/records';
import { countMinutesBetween } from '../time/clockTimes';

export const COST_LINES = [
  'aircraftCostGbp',
  'instructionCostGbp',
  'landingFeesGbp',
  'fuelCostGbp',
  'otherCostGbp',
  'passengerContributionGbp',
] as const satisfies (keyof Flight)[];

export type CostLineName = (typeof COST_LINES)[number];

export function isMeterBasis(rateBasis: RateBasis): rateBasis is 'tacho' | 'hobbs' {
  return rateBasis === 'tacho' || rateBasis === 'hobbs';
}

/** The time that the aircraft's rate applies to. Null if the flight lacks the readings. */
function getChargedMinutes({
  rateBasis,
  blockMinutes,
  takeoffAt,
  landingAt,
  meterStart,
  meterEnd,
}: Flight): Decimal | null {
  if (rateBasis === 'block') return new Decimal(blockMinutes);
  if (rateBasis === 'airborne') {
    return takeoffAt && landingAt ? new Decimal(countMinutesBetween(takeoffAt, landingAt)) : null;
  }
  return meterStart && meterEnd ? new Decimal(meterEnd).minus(meterStart).times(60) : null;
}

function applyRate(hourlyRateGbp: string | null, minutes: Decimal | null): string | null {
  if (hourlyRateGbp === null || minutes === null || minutes.lte(0)) return null;
  return minutes.times(hourlyRateGbp).dividedBy(60).toFixed(2);
}

export function computeAircraftCost(flight: Flight): string | null {
  return applyRate(flight.hourlyRateGbp, getChargedMinutes(flight));
}

export function computeInstructionCost(flight: Flight): string | null {
  return applyRate(flight.instructionRateGbp, new Decimal(flight.blockMinutes));
}

/** The recorded lines. The passengers' contribution is negative. */
export function listCostLines(flight: Flight): { name: CostLineName; amountGbp: string }[] {
  const lines = [];
  for (const name of COST_LINES) {
    const amount = flight[name];
    if (amount === null) continue;
    lines.push({ name, amountGbp: name === 'passengerContributionGbp' ? `-${amount}` : amount });
  }
  return lines;
}

/** Null if no cost is recorded, which differs from flying for free. */
export function sumFlightCosts(flights: Flight[]): string | null {
  const lines = flights.flatMap(listCostLines);
  if (lines.length === 0) return null;
  return convertToGbp(sumBy(lines, (line) => convertToPence(line.amountGbp)));
}

export function computeFlightCost(flight: Flight): string | null {
  return sumFlightCosts([flight]);
}

/** The working of the aircraft line, such as `0.9 tacho × £150`. Null if it was overridden. */
export function describeAircraftCost(flight: Flight): string | null {
  const { hourlyRateGbp, rateBasis, aircraftCostGbp } = flight;
  const minutes = getChargedMinutes(flight);
  const isComputed = aircraftCostGbp !== null && aircraftCostGbp === computeAircraftCost(flight);
  if (!isComputed || minutes === null || hourlyRateGbp === null) return null;
  const time = isMeterBasis(rateBasis)
    ? minutes.dividedBy(60).toString()
    : formatDuration(minutes.toNumber());
  return t(`logbook.rateWorkings.${rateBasis}`, { time, rate: formatCompactGbp(hourlyRateGbp) });
}
