import { BookOutScreen } from './BookOutScreen';
import { MyPprsScreen } from './MyPprsScreen';
import { PprScreen } from './PprScreen';
import { RequestPprScreen } from './RequestPprScreen';
import { SentBookOutScreen } from './SentBookOutScreen';
import type { MovementFormParams } from '../../state/ppr/formDefaults';
import type { Routes } from '../navigation/types';

export type PprParamList = {
  RequestPpr: MovementFormParams;
  BookOut: Pick<MovementFormParams, 'airfieldId' | 'aircraftId'>;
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
