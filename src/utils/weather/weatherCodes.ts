import { formatVisibility } from './labels';
import { joinMeasurement } from '../format/units';
import { t } from '../i18n';
import { weather } from '../i18n/en/weather';

export type Sky = keyof typeof weather.sky;
type Descriptor = keyof typeof weather.reports.descriptors;

const WMO_CODES: [Sky, number[]][] = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['overcast', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['rain', [61, 63, 65]],
  ['freezingRain', [56, 57, 66, 67]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['showers', [80, 81, 82]],
  ['thunderstorms', [95, 96, 99]],
];
const FIXED_WORDING: Partial<Record<string, string>> = weather.reports.codes;
const PHENOMENA: Partial<Record<string, string>> = weather.reports.phenomena;
const PRESENT_WEATHER_PATTERN = /^([-+])?(VC)?(MI|BC|PR|DR|BL|SH|TS|FZ)?((?:[A-Z]{2})*)$/;

export function classifySky(wmoCode: number | null): Sky {
  return WMO_CODES.find(([, codes]) => codes.some((code) => code === wmoCode))?.[0] ?? 'unknown';
}

function describePresentWeather(code: string): string | undefined {
  const match = PRESENT_WEATHER_PATTERN.exec(code);
  if (!match) return undefined;
  const [, intensity, vicinity, descriptor, phenomenonCodes] = match;
  const phenomena = phenomenonCodes?.match(/../g)?.map((pair) => PHENOMENA[pair]) ?? [];
  if (phenomena.includes(undefined)) return undefined;

  let text = phenomena.join(t('weather.reports.conjunction'));
  if (intensity) {
    text = t(`weather.reports.${intensity === '+' ? 'heavy' : 'light'}`, { weather: text });
  }
  if (descriptor === 'TS' && phenomena.length === 0) {
    text = t('weather.reports.thunderstorm');
  } else if (descriptor) {
    text = t(`weather.reports.descriptors.${descriptor as Descriptor}`, { weather: text }).trim();
  }
  if (vicinity) text = t('weather.reports.nearby', { weather: text });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Words a report's group, such as `-SHRA`. An unrecognised group is returned unchanged. */
export function describeReportCode(code: string): string {
  const [, metres, direction] = /^(\d{4})([NSEW]{1,2})$/.exec(code) ?? [];
  if (metres) {
    const distance = joinMeasurement(formatVisibility(Number(metres)));
    return t('weather.reports.directionalVisibility', { distance, direction });
  }
  return FIXED_WORDING[code] ?? describePresentWeather(code) ?? code;
}
