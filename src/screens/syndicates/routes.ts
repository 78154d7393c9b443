import { BookingFormScreen } from './bookings/BookingFormScreen';
import { CorrectionFormScreen } from './flights/CorrectionFormScreen';
import { LogEntriesScreen } from './flights/LogEntriesScreen';
import { SyndicateFlightScreen } from './flights/SyndicateFlightScreen';
import { JoinSyndicateScreen } from './JoinSyndicateScreen';
import { SyndicateFormScreen } from './settings/SyndicateFormScreen';
import { SyndicateSettingsScreen } from './settings/SyndicateSettingsScreen';
import { SyndicateScreen } from './SyndicateScreen';
import { SyndicatesScreen } from './SyndicatesScreen';
import type { FlightPath } from '../../state/syndicates/flights';
import type { Booking, BookingPeriod, Charge, Syndicate } from '../../utils/syndicates/types';
import type { Routes } from '../navigation/types';

export type SyndicatesParamList = {
  Syndicates: undefined;
  /** Opens the bookings of `date`, or of today. */
  Syndicate: { syndicateId: string; date?: string };
  SyndicateSettings: { syndicateId: string };
  SyndicateFlight: FlightPath;
  JoinSyndicate: undefined;
  SyndicateForm: { syndicate: Syndicate } | undefined;
  /** Changes `booking`, or makes a new one. The form starts with `period`. */
  BookingForm: { syndicate: Syndicate; period: BookingPeriod; booking?: Booking };
  /** Logs the logbook entries of `date` with the syndicate. */
  SyndicateLogEntries: { syndicate: Syndicate; date: string };
  SyndicateCorrection: { syndicate: Syndicate; charge: Charge };
};

export const syndicatesRoutes: Routes<SyndicatesParamList> = {
  Syndicates: { component: SyndicatesScreen, presentation: 'page' },
  Syndicate: { component: SyndicateScreen, presentation: 'page' },
  SyndicateSettings: { component: SyndicateSettingsScreen, presentation: 'page' },
  SyndicateFlight: { component: SyndicateFlightScreen, presentation: 'page' },
  JoinSyndicate: { component: JoinSyndicateScreen, presentation: 'modal' },
  SyndicateForm: { component: SyndicateFormScreen, presentation: 'modal' },
  BookingForm: { component: BookingFormScreen, presentation: 'modal' },
  SyndicateLogEntries: { component: LogEntriesScreen, presentation: 'modal' },
  SyndicateCorrection: { component: CorrectionFormScreen, presentation: 'modal' },
};
