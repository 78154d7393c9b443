import { AirfieldMapScreen } from './AirfieldMapScreen';
import type { Routes } from '../navigation/types';

export type AirfieldsParamList = { AirfieldMap: undefined };

export const airfieldsRoutes: Routes<AirfieldsParamList> = {
  AirfieldMap: { component: AirfieldMapScreen, presentation: 'page' },
};
