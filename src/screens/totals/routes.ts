import { BroughtForwardScreen } from './BroughtForwardScreen';
import type { Routes } from '../navigation/types';

export type TotalsParamList = { BroughtForward: undefined };

export const totalsRoutes: Routes<TotalsParamList> = {
  BroughtForward: { component: BroughtForwardScreen, presentation: 'page' },
};
