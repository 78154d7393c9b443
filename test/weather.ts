import type {
  Conditions,
  ForecastHour,
  Metar,
  Taf,
  WeatherSnapshot,
  Wind,
} from '../src/utils/weather/types';

export const WEATHER_NOW_MS = Date.parse('2027-01-08T12:00:00Z');

const ODIHAM = { icao: 'EGVO', stationName: 'Odiham', latitude: 51.234, longitude: -0.943 };

export function buildWind(
  directionDeg: number | null,
  speedKt: number,
  gustKt: number | null = null,
): Wind {
  return { directionDeg, speedKt, gustKt };
}

export function buildConditions(values: Partial<Conditions> = {}): Conditions {
  return {
    wind: buildWind(270, 15, 22),
    qnhHpa: 1020,
    visibilityM: 9999,
    cloudBaseFt: 2800,
    isClearOfLowCloud: false,
    temperatureC: 7,
    dewPointC: 0,
    ...values,
  };
}

export function buildElements(values = {}) {
  return { wind: null, windRangeDeg: [], visibilityM: null, codes: [], clouds: [], ...values };
}

export function buildMetar(values: Partial<Metar> = {}): Metar {
  const wind = buildWind(280, 14);
  const clouds = [{ cover: 'SCT', baseFt: 2800, convectiveType: null }];
  return {
    ...ODIHAM,
    rawText: 'METAR EGVO 081150Z 28014KT 9999 SCT028 07/00 Q1020',
    issuedAt: '2027-01-08T11:50:00Z',
    decoded: {
      conditions: buildConditions({ wind }),
      elements: buildElements({ wind, visibilityM: 9999, clouds }),
      trends: [],
    },
    ...values,
  };
}

export function buildTaf(period = {}): Taf {
  const times = { startsAt: '2027-01-08T12:00:00Z', endsAt: '2027-01-08T21:00:00Z' };
  const elements = buildElements({ codes: ['CAVOK'] });
  return {
    ...ODIHAM,
    rawText: 'TAF EGVO 081100Z 0812/0821 CAVOK',
    issuedAt: '2027-01-08T11:00:00Z',
    expiresAt: times.endsAt,
    decoded: {
      periods: [{ change: null, probabilityPercent: null, ...times, elements, ...period }],
    },
  };
}

export function buildHour(startsAt: string, values: Partial<ForecastHour> = {}): ForecastHour {
  return {
    startsAt,
    weatherCode: null,
    temperatureC: null,
    wind: null,
    cloudLevels: [],
    thermal: null,
    ...values,
  };
}

export function buildForecast(values = {}): WeatherSnapshot['forecast'] {
  return {
    fetchedAt: '2027-01-08T11:48:00Z',
    conditions: buildConditions(),
    hours: [],
    days: [],
    ...values,
  };
}

export function buildObservation(observedAt: string): WeatherSnapshot['station'] {
  return {
    observedAt,
    reading: { wind: buildWind(250, 9), temperatureC: 6, dewPointC: null, pressureHpa: 1003 },
  };
}

export function buildSnapshot(values: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  return {
    isSample: false,
    forecast: buildForecast(),
    metar: buildMetar(),
    taf: buildTaf(),
    station: null,
    ...values,
  };
}
