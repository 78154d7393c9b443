import type { Routes } from '../navigation/types';

export type CostsParamList = Record<never, never>;

export const costsRoutes: Routes<CostsParamList> = {};
