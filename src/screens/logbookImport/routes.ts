import { LogbookImportScreen } from './LogbookImportScreen';
import type { Routes } from '../navigation/types';

export type LogbookImportParamList = { LogbookImport: undefined };

export const logbookImportRoutes: Routes<LogbookImportParamList> = {
  LogbookImport: { component: LogbookImportScreen, presentation: 'page' },
};
