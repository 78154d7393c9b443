import { EmbedCodeScreen } from './EmbedCodeScreen';
import { OperatorPprScreen } from './OperatorPprScreen';
import { PhonedArrivalScreen, PhonedDepartureScreen } from './phonedEntryScreens';
import { PprDecisionScreen } from './PprDecisionScreen';
import { PprInboxScreen } from './PprInboxScreen';
import { TrafficScreen } from './TrafficScreen';
import type { Ppr } from '../../utils/ppr/types';
import type { Routes } from '../navigation/types';

export type TrafficParamList = {
  Traffic: { airfieldId: string };
  PhonedArrival: { airfieldId: string };
  PhonedDeparture: { airfieldId: string };
  PprInbox: { airfieldId: string };
  OperatorPpr: { pprId: string };
  PprDecision: { ppr: Ppr; action: 'accept' | 'decline' | 'withdraw' };
  EmbedCode: { airfieldId: string };
};

export const trafficRoutes: Routes<TrafficParamList> = {
  Traffic: { component: TrafficScreen, presentation: 'page' },
  PhonedArrival: { component: PhonedArrivalScreen, presentation: 'modal' },
  PhonedDeparture: { component: PhonedDepartureScreen, presentation: 'modal' },
  PprInbox: { component: PprInboxScreen, presentation: 'page' },
  OperatorPpr: { component: OperatorPprScreen, presentation: 'page' },
  PprDecision: { component: PprDecisionScreen, presentation: 'modal' },
  EmbedCode: { component: EmbedCodeScreen, presentation: 'page' },
};
