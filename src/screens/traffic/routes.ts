import type { Routes } from '../navigation/types';

export type TrafficParamList = Record<never, never>;

export const trafficRoutes: Routes<TrafficParamList> = {};
