import { describeWind, formatTemperature, formatVisibility } from './labels';
import type { Conditions, Metar, Taf } from './types';
import { describeReportCode } from './weatherCodes';
import type { Schemas } from '../api/types';
import { formatBearing } from '../format/numbers';
import { formatAltitude, formatPressure, joinMeasurement, type Units } from '../format/units';
import { t } from '../i18n';
import { formatClockTime } from '../time/clockTimes';
import { formatDate, getUtcDate } from '../time/plainDates';

type Period = Schemas['ReportPeriod'];

export interface ReportParagraph {
  heading: string;
  sentences: string[];
}

function describeCloud({ cover, baseFt, convectiveType }: Schemas['CloudLayer']): string {
  const type = convectiveType ? ` (${describeReportCode(convectiveType).toLowerCase()})` : '';
  const cloud = t(`weather.reports.covers.${cover}`) + type;
  if (baseFt === null) return t('weather.reports.cloudAtUnknownHeight', { cloud });
  return t('weather.reports.cloudAt', { cloud, height: joinMeasurement(formatAltitude(baseFt)) });
}

function describeElements(elements: Period['elements'], units: Units): string[] {
  const { wind, windRangeDeg, visibilityM, codes, clouds } = elements;
  const [from, to] = windRangeDeg.map(formatBearing);
  const sentences = [];
  if (wind) {
    sentences.push(t('weather.reports.wind', { wind: describeWind(wind, units).toLowerCase() }));
  }
  if (to) sentences.push(t('weather.reports.windRange', { from, to }));
  if (visibilityM !== null) {
    const distance = joinMeasurement(formatVisibility(visibilityM));
    sentences.push(t('weather.reports.visibility', { distance }));
  }
  return [...sentences, ...codes.map(describeReportCode), ...clouds.map(describeCloud)];
}

function describeReadings({ temperatureC, dewPointC, qnhHpa }: Conditions, units: Units): string[] {
  const readings = [
    ['temperature', temperatureC !== null && formatTemperature(temperatureC)],
    ['dewPoint', dewPointC !== null && formatTemperature(dewPointC)],
    ['qnh', qnhHpa !== null && formatPressure(qnhHpa, units)],
  ] as const;
  return readings.flatMap(([name, measurement]) =>
    measurement ? t(`weather.reports.${name}`, { value: joinMeasurement(measurement) }) : [],
  );
}

/** Null for a period that replaces the prevailing conditions outright. */
function describeChange({ change, probabilityPercent: percent }: Period): string | null {
  if (percent === null) return change && t(`weather.reports.changes.${change}`);
  return t(`weather.reports.${change === 'TEMPO' ? 'chanceAtTimes' : 'chance'}`, { percent });
}

/** UTC, with the weekday unless `instant` is on the UTC date of `nowMs`. */
function formatReportTime(instant: string | null, nowMs: number): string {
  if (instant === null) return t('common.unknown').toLowerCase();
  const date = getUtcDate(instant);
  const time = formatClockTime(instant, 'utc');
  return date === getUtcDate(nowMs) ? time : `${formatDate(date, 'weekday')} ${time}`;
}

/** Empty if the server could not decode the report. */
export function describeMetar(
  { decoded, issuedAt }: Metar,
  units: Units,
  nowMs: number,
): ReportParagraph[] {
  if (!decoded) return [];
  const observation = {
    heading: t('weather.reports.observedAt', { time: formatReportTime(issuedAt, nowMs) }),
    sentences: [
      ...describeElements(decoded.elements, units),
      ...describeReadings(decoded.conditions, units),
    ],
  };
  const trends = decoded.trends.map((trend) => ({
    heading: t('weather.reports.trend', { change: describeChange(trend) }),
    sentences: describeElements(trend.elements, units),
  }));
  return [observation, ...trends];
}

/** Empty if the server could not decode the report. */
export function describeTaf(
  { decoded, expiresAt }: Taf,
  units: Units,
  nowMs: number,
): ReportParagraph[] {
  if (!decoded) return [];
  const paragraphs = decoded.periods.map((period) => {
    const change = describeChange(period);
    const start = formatReportTime(period.startsAt, nowMs);
    const end = formatReportTime(period.endsAt, nowMs);
    return {
      heading: change
        ? t('weather.reports.between', { change, start, end })
        : t('weather.reports.from', { start }),
      sentences: describeElements(period.elements, units),
    };
  });
  const validity = t('weather.reports.validUntil', { time: formatReportTime(expiresAt, nowMs) });
  return [...paragraphs, { heading: validity, sentences: [] }];
}
