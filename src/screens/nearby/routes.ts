import { FoodScreen } from './food/FoodScreen';
import { FuelScreen } from './fuel/FuelScreen';
import type { Routes } from '../navigation/types';

export type NearbyParamList = {
  Food: { airfieldId: string };
  Fuel: { airfieldId: string };
};

export const nearbyRoutes: Routes<NearbyParamList> = {
  Food: { component: FoodScreen, presentation: 'page' },
  Fuel: { component: FuelScreen, presentation: 'page' },
};
