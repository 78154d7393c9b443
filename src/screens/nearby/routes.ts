import type { Routes } from '../navigation/types';

export type NearbyParamList = Record<never, never>;

export const nearbyRoutes: Routes<NearbyParamList> = {};
