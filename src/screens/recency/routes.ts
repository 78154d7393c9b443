import { QualificationFormScreen } from './QualificationFormScreen';
import type { Qualification } from '../../utils/logbook/records';
import type { Routes } from '../navigation/types';

export type RecencyParamList = {
  /** Edits `qualificationId`, or adds a qualification that starts with the values of `draft`. */
  QualificationForm: { qualificationId?: string; draft?: Partial<Qualification> } | undefined;
};

export const recencyRoutes: Routes<RecencyParamList> = {
  QualificationForm: { component: QualificationFormScreen, presentation: 'modal' },
};
