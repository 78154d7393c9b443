import type { Routes } from '../navigation/types';

export type ContributionsParamList = Record<never, never>;

export const contributionsRoutes: Routes<ContributionsParamList> = {};
