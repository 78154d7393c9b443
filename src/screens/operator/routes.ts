import type { Routes } from '../navigation/types';

export type OperatorParamList = Record<never, never>;

export const operatorRoutes: Routes<OperatorParamList> = {};
