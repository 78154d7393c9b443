import Decimal from 'decimal.js';

import { groupThousands } from './numbers';

function formatPounds(amountGbp: Decimal.Value, decimalPlaces: number): string {
  const amount = new Decimal(amountGbp).toDecimalPlaces(decimalPlaces);
  return `${amount.lt(0) ? '−' : ''}£${groupThousands(amount.abs().toFixed(decimalPlaces))}`;
}

/** `£1,234.50` */
export function formatGbp(amountGbp: Decimal.Value): string {
  return formatPounds(amountGbp, 2);
}

/** `£1,235` */
export function formatWholeGbp(amountGbp: Decimal.Value): string {
  return formatPounds(amountGbp, 0);
}

/** `£150` or `£152.50`: pence only where there are some. */
export function formatCompactGbp(amountGbp: Decimal.Value): string {
  return formatPounds(amountGbp, new Decimal(amountGbp).isInteger() ? 0 : 2);
}

/**
 * Converts a typed amount (`150`, `£1,234.5`, `12,50`) to the API's form, with two decimal places.
 * Returns null unless `text` is a non-negative amount below ten million.
 */
export function parseAmount(text: string): string | null {
  const normalised = text
    .replace(/[£\s]/g, '')
    .replace(/,(?=\d{3}(\D|$))/g, '')
    .replace(',', '.');
  if (!/^(\d{1,7}(\.\d{0,2})?|\.\d{1,2})$/.test(normalised)) return null;
  return new Decimal(normalised).toFixed(2);
}

/** The text that an amount field starts with: `150` or `152.50`, and empty for no amount. */
export function formatAmountInput(amountGbp: string | null): string {
  return amountGbp?.replace(/\.00$/, '') ?? '';
}
