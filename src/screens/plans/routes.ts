import { PlansScreen } from './PlansScreen';
import type { Routes } from '../navigation/types';

export type PlansParamList = { Plans: undefined };

export const plansRoutes: Routes<PlansParamList> = {
  Plans: { component: PlansScreen, presentation: 'page' },
};
