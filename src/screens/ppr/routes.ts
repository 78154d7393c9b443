import { BookOutScreen } from './BookOutScreen';
import { MyPprsScreen } from './MyPprsScreen';
import { PprScreen } from './PprScreen';
import { RequestPprScreen } from './RequestPprScreen';
import type { Routes } from '../navigation/types';

export type PprParamList = {
  /** `date` is the plain date that the form starts with. */
  RequestPpr: { airfieldId: string; date?: string };
  BookOut: { airfieldId: string };
  MyPprs: undefined;
  Ppr: { pprId: string };
};

export const pprRoutes: Routes<PprParamList> = {
  RequestPpr: { component: RequestPprScreen, presentation: 'modal' },
  BookOut: { component: BookOutScreen, presentation: 'modal' },
  MyPprs: { component: MyPprsScreen, presentation: 'page' },
  Ppr: { component: PprScreen, presentation: 'page' },
};
