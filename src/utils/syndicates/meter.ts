import Decimal from 'decimal.js';

import type { MeterRange, SyndicateFlight } from './types';
import { groupThousands } from '../format/numbers';

/** `3,412.6`, with a second decimal place only where the meter has one. */
export function formatMeterHours(hours: Decimal.Value): string {
  return groupThousands(new Decimal(hours).toFixed(2).replace(/0$/, ''));
}

export function formatMeterRange({ meterStart, meterEnd }: MeterRange): string {
  return `${formatMeterHours(meterStart)} → ${formatMeterHours(meterEnd)}`;
}

export function computeMeterHours({ meterStart, meterEnd }: MeterRange): Decimal {
  return new Decimal(meterEnd).minus(meterStart);
}

export function hasMeterOverlap(first: MeterRange, second: MeterRange): boolean {
  return (
    Number(first.meterStart) < Number(second.meterEnd) &&
    Number(second.meterStart) < Number(first.meterEnd)
  );
}

/** Positive for hours that nobody has logged, negative for an overlap. */
export function computeGapHours(previousEnd: string, meterStart: string): number {
  return new Decimal(meterStart).minus(previousEnd).toNumber();
}

/** The gap before each of `flights`, which must be newest first, by flight ID. */
export function computeGapsById(flights: SyndicateFlight[]): Map<string, number> {
  const counted = flights.filter((flight) => !flight.isVoid);
  return new Map(
    counted.map(({ id, meterStart }, index) => [
      id,
      computeGapHours(counted[index + 1]?.meterEnd ?? meterStart, meterStart),
    ]),
  );
}
