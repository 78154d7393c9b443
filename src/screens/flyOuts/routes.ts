import { FlyOutAircraftScreen } from './FlyOutAircraftScreen';
import { EditFlyOutScreen, FlyOutFormScreen } from './FlyOutFormScreen';
import { FlyOutMembersScreen } from './FlyOutMembersScreen';
import { FlyOutScreen } from './FlyOutScreen';
import { FlyOutsScreen } from './FlyOutsScreen';
import { JoinFlyOutScreen } from './JoinFlyOutScreen';
import type { Routes } from '../navigation/types';

export type FlyOutsParamList = {
  FlyOuts: undefined;
  FlyOut: { flyOutId: string };
  FlyOutMembers: { flyOutId: string };
  FlyOutForm: { airfieldId?: string; date?: string } | undefined;
  EditFlyOut: { flyOutId: string };
  FlyOutAircraft: { flyOutId: string; registration: string };
  JoinFlyOut: undefined;
};

export const flyOutsRoutes: Routes<FlyOutsParamList> = {
  FlyOuts: { component: FlyOutsScreen, presentation: 'page' },
  FlyOut: { component: FlyOutScreen, presentation: 'page' },
  FlyOutMembers: { component: FlyOutMembersScreen, presentation: 'page' },
  FlyOutForm: { component: FlyOutFormScreen, presentation: 'modal' },
  EditFlyOut: { component: EditFlyOutScreen, presentation: 'modal' },
  FlyOutAircraft: { component: FlyOutAircraftScreen, presentation: 'modal' },
  JoinFlyOut: { component: JoinFlyOutScreen, presentation: 'modal' },
};
