import type { Routes } from '../navigation/types';

export type AirfieldEditingParamList = Record<never, never>;

export const airfieldEditingRoutes: Routes<AirfieldEditingParamList> = {};
