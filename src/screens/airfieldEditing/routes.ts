import { AirfieldEditorScreen } from './AirfieldEditorScreen';
import { AirfieldSectionFormScreen } from './AirfieldSectionFormScreen';
import { NoticeFormScreen } from './NoticeFormScreen';
import { NoticesScreen } from './NoticesScreen';
import type { SectionName } from '../../utils/airfieldEditing/airfieldForm';
import type { Notice } from '../../utils/airfields/types';
import type { Routes } from '../navigation/types';

export type AirfieldEditingParamList = {
  AirfieldEditor: { airfieldId: string };
  AirfieldSectionForm: { airfieldId: string; section: SectionName };
  Notices: { airfieldId: string };
  NoticeForm: { airfieldId: string; notice?: Notice };
};

export const airfieldEditingRoutes: Routes<AirfieldEditingParamList> = {
  AirfieldEditor: { component: AirfieldEditorScreen, presentation: 'page' },
  AirfieldSectionForm: { component: AirfieldSectionFormScreen, presentation: 'modal' },
  Notices: { component: NoticesScreen, presentation: 'page' },
  NoticeForm: { component: NoticeFormScreen, presentation: 'modal' },
};
