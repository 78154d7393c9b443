/** Summaries add whole pence, which is exact and far quicker than decimal arithmetic. */

import { formatGbp, formatWholeGbp } from '../format/money';

export const PENCE_PER_POUND = 100;

/** Exact for every amount that the API accepts: two decimal places, below ten million. */
export function convertToPence(amountGbp: string): number {
  return Math.round(Number(amountGbp) * PENCE_PER_POUND);
}

/** The API's form of an amount: `1234.50`. */
export function convertToGbp(amountPence: number): string {
  return (amountPence / PENCE_PER_POUND).toFixed(2);
}

/** `£1,234.50` */
export function formatPence(amountPence: number): string {
  return formatGbp(amountPence / PENCE_PER_POUND);
}

/** `£1,235` */
export function formatPenceAsWholeGbp(amountPence: number): string {
  return formatWholeGbp(amountPence / PENCE_PER_POUND);
}

/** Null if `minutes` is zero. */
export function computeHourlyPence(amountPence: number, minutes: number): number | null {
  return minutes > 0 ? Math.round((amountPence * 60) / minutes) : null;
}
