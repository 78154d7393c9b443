import type { Routes } from '../navigation/types';

export type RecencyParamList = Record<never, never>;

export const recencyRoutes: Routes<RecencyParamList> = {};
