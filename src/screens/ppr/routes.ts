import type { Routes } from '../navigation/types';

export type PprParamList = Record<never, never>;

export const pprRoutes: Routes<PprParamList> = {};
