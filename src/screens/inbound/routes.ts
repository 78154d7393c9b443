import { InboundScreen } from './InboundScreen';
import type { Routes } from '../navigation/types';

export type InboundParamList = { Inbound: { airfieldId: string } };

export const inboundRoutes: Routes<InboundParamList> = {
  Inbound: { component: InboundScreen, presentation: 'page' },
};
