import { formatNumber, padNumber } from './numbers';

export const DURATION_FORMATS = ['hoursMinutes', 'decimal'] as const;
type DurationFormat = (typeof DURATION_FORMATS)[number];

export function formatDuration(minutes: number, format: DurationFormat = 'hoursMinutes'): string {
  if (format === 'decimal') return formatNumber(Math.round(minutes / 6) / 10, 1);
  return `${Math.floor(minutes / 60)}:${padNumber(minutes % 60, 2)}`;
}

/** Converts `1:05`, or decimal hours such as `1.1` and `1,1`, to minutes. Null if invalid. */
export function parseDuration(text: string): number | null {
  const trimmed = text.trim();
  const hoursAndMinutes = /^(\d{0,5}):([0-5]\d)$/.exec(trimmed);
  if (hoursAndMinutes) return Number(hoursAndMinutes[1]) * 60 + Number(hoursAndMinutes[2]);
  if (!/^(\d{1,5}|\d{0,5}[.,]\d{1,2})$/.test(trimmed)) return null;
  return Math.round(Number(trimmed.replace(',', '.')) * 60);
}
