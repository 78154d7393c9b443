import type { Routes } from '../navigation/types';

export type SyndicatesParamList = Record<never, never>;

export const syndicatesRoutes: Routes<SyndicatesParamList> = {};
