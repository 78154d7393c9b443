/** Inserts thousands separators into plain decimal text. */
export function groupThousands(decimalText: string): string {
  return decimalText.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatNumber(value: number, decimalPlaces = 0): string {
  // Rounding twice turns a result of "-0" into "0".
  return groupThousands(Number(value.toFixed(decimalPlaces)).toFixed(decimalPlaces));
}

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Three digits, with north as `360`. */
export function formatBearing(bearingDeg: number): string {
  return padNumber(Math.round(bearingDeg) % 360 || 360, 3);
}
