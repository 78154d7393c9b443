import { FlightSearchScreen } from './FlightSearchScreen';
import { LogbookScreen, type LogbookViewName } from './LogbookScreen';
import type { Flight } from '../../utils/logbook/records';
import { AircraftFormScreen } from '../aircraft/AircraftFormScreen';
import { AircraftListScreen } from '../aircraft/AircraftListScreen';
import { FlightDetailScreen } from '../flightDetail/FlightDetailScreen';
import { FlightFormScreen } from '../flightForm/FlightFormScreen';
import type { Routes } from '../navigation/types';
import { SyncProblemsScreen } from '../sync/SyncProblemsScreen';

export type LogbookParamList = {
  Logbook: { view: LogbookViewName } | undefined;
  /** With parameters, it lists the flights behind a figure. */
  FlightSearch: { title: string; flightIds: string[] } | undefined;
  FlightDetail: { flightId: string };
  /** Edits `flightId`, adds `draft`, or without either adds a flight that follows the last. */
  FlightForm: { flightId?: string; draft?: Flight } | undefined;
  AircraftList: undefined;
  AircraftForm: { aircraftId: string } | undefined;
  SyncProblems: undefined;
};

export const logbookRoutes: Routes<LogbookParamList> = {
  Logbook: { component: LogbookScreen, presentation: 'page' },
  FlightSearch: { component: FlightSearchScreen, presentation: 'page' },
  FlightDetail: { component: FlightDetailScreen, presentation: 'fullScreen' },
  FlightForm: { component: FlightFormScreen, presentation: 'modal' },
  AircraftList: { component: AircraftListScreen, presentation: 'page' },
  AircraftForm: { component: AircraftFormScreen, presentation: 'modal' },
  SyncProblems: { component: SyncProblemsScreen, presentation: 'page' },
};
