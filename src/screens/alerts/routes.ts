import type { Routes } from '../navigation/types';

export type AlertsParamList = Record<never, never>;

export const alertsRoutes: Routes<AlertsParamList> = {};
