import type { Routes } from '../navigation/types';

export type FlyOutsParamList = Record<never, never>;

export const flyOutsRoutes: Routes<FlyOutsParamList> = {};
