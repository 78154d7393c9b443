import { PrivateAccessScreen } from './access/PrivateAccessScreen';
import { OperatorConsoleScreen } from './OperatorConsoleScreen';
import type { Routes } from '../navigation/types';

export type OperatorParamList = {
  OperatorConsole: { airfieldId: string };
  PrivateAccess: { airfieldId: string };
};

export const operatorRoutes: Routes<OperatorParamList> = {
  OperatorConsole: { component: OperatorConsoleScreen, presentation: 'page' },
  PrivateAccess: { component: PrivateAccessScreen, presentation: 'page' },
};
