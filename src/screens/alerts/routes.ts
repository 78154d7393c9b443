import { AlertSettingsScreen } from './AlertSettingsScreen';
import { AlertsScreen } from './AlertsScreen';
import type { Routes } from '../navigation/types';

export type AlertsParamList = { Alerts: undefined; AlertSettings: undefined };

export const alertsRoutes: Routes<AlertsParamList> = {
  Alerts: { component: AlertsScreen, presentation: 'page' },
  AlertSettings: { component: AlertSettingsScreen, presentation: 'page' },
};
