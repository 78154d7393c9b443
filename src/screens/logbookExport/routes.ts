import { LogbookExportScreen } from './LogbookExportScreen';
import type { Routes } from '../navigation/types';

export type LogbookExportParamList = { LogbookExport: undefined };

export const logbookExportRoutes: Routes<LogbookExportParamList> = {
  LogbookExport: { component: LogbookExportScreen, presentation: 'modal' },
};
