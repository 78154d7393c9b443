import { BookOutScreen } from './BookOutScreen';
import { MyPprsScreen } from './MyPprsScreen';
import { PprScreen } from './PprScreen';
import { RequestPprScreen } from './RequestPprScreen';
import { SentBookOutScreen } from './SentBookOutScreen';
import type { Ppr } from '../../utils/ppr/types';
import type { Routes } from '../navigation/types';

export type PprParamList = {
  /** The form starts with the plain date `date`, or with the details of `previousPpr`. */
  RequestPpr: { airfieldId: string; date?: string; previousPpr?: Ppr };
  BookOut: { airfieldId: string };
  SentBookOut: { bookOutId: string };
  MyPprs: undefined;
  Ppr: { pprId: string };
};

export const pprRoutes: Routes<PprParamList> = {
  RequestPpr: { component: RequestPprScreen, presentation: 'modal' },
  BookOut: { component: BookOutScreen, presentation: 'modal' },
  SentBookOut: { component: SentBookOutScreen, presentation: 'page' },
  MyPprs: { component: MyPprsScreen, presentation: 'page' },
  Ppr: { component: PprScreen, presentation: 'page' },
};
