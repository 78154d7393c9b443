import type { Routes } from '../navigation/types';

export type WeatherParamList = Record<never, never>;

export const weatherRoutes: Routes<WeatherParamList> = {};
