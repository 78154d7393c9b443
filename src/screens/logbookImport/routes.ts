import { ImportColumnsScreen } from './ImportColumnsScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { LogbookImportScreen } from './LogbookImportScreen';
import type { Routes } from '../navigation/types';

export type LogbookImportParamList = {
  LogbookImport: undefined;
  ImportPreview: undefined;
  ImportColumns: undefined;
};

export const logbookImportRoutes: Routes<LogbookImportParamList> = {
  LogbookImport: { component: LogbookImportScreen, presentation: 'fullScreen' },
  ImportPreview: { component: ImportPreviewScreen, presentation: 'fullScreen' },
  ImportColumns: { component: ImportColumnsScreen, presentation: 'fullScreen' },
};
