import { BroughtForwardFormScreen } from './BroughtForwardFormScreen';
import { BroughtForwardScreen } from './BroughtForwardScreen';
import { VisitedAirfieldsScreen } from './VisitedAirfieldsScreen';
import type { Routes } from '../navigation/types';

export type TotalsParamList = {
  BroughtForward: undefined;
  BroughtForwardForm: { broughtForwardId: string } | undefined;
  VisitedAirfields: undefined;
};

export const totalsRoutes: Routes<TotalsParamList> = {
  BroughtForward: { component: BroughtForwardScreen, presentation: 'page' },
  BroughtForwardForm: { component: BroughtForwardFormScreen, presentation: 'modal' },
  VisitedAirfields: { component: VisitedAirfieldsScreen, presentation: 'page' },
};
