import { WeatherStationScreen } from './station/WeatherStationScreen';
import { WeatherScreen } from './WeatherScreen';
import type { Routes } from '../navigation/types';

export type WeatherParamList = {
  Weather: { airfieldId: string };
  WeatherStation: { airfieldId: string };
};

export const weatherRoutes: Routes<WeatherParamList> = {
  Weather: { component: WeatherScreen, presentation: 'fullScreen' },
  WeatherStation: { component: WeatherStationScreen, presentation: 'page' },
};
