import type { Schemas } from '../api/types';

export type WeatherSnapshot = Schemas['WeatherSnapshot'];
export type Wind = Schemas['Wind'];
export type Conditions = Schemas['Conditions'];
export type ForecastHour = Schemas['ForecastHour'];
export type Metar = Schemas['Metar'];
export type Taf = Schemas['Taf'];
export type StationObservation = Schemas['StationObservation'];
