import { usePprsQuery, useUpcomingPprs } from './pprs';
import { getShortName } from '../../utils/airfields/names';
import { t } from '../../utils/i18n';
import type { Aircraft } from '../../utils/logbook/records';
import type { MovementFormValues } from '../../utils/ppr/formSchemas';
import { suggestDepartureTime } from '../../utils/ppr/formTimes';
import {
  findBookingTo,
  suggestBookOutValues,
  suggestRepeatValues,
} from '../../utils/ppr/knownDetails';
import type { MovementKind, Ppr } from '../../utils/ppr/types';
import { getUkDate } from '../../utils/time/ukTime';
import { useProfile, useUpdateProfileMutation } from '../account/profile';
import { useAirfield } from '../airfields/guide';
import { useHomeAirfield } from '../airfields/myAirfields';
import { useNowMs } from '../clock';
import { useAircraftByRecentUse } from '../logbook/aircraft';
import { useUpcomingBookingsQuery } from '../syndicates/bookings';
import { useSyndicate } from '../syndicates/syndicates';

const DEFAULT_DEPARTURE_DELAY_MINUTES = 15;

/** The route parameters of a pilot's form. The optional ones set its initial values. */
export type MovementFormParams = {
  airfieldId: string;
  /** A plain date. */
  date?: string;
  aircraftId?: string;
  previousPpr?: Ppr;
};

/** The pilot's aircraft other than simulators, the most recently flown first. */
export function useFlyableAircraft(): Aircraft[] {
  return useAircraftByRecentUse().filter(({ aircraftClass }) => aircraftClass !== 'simulator');
}

/** A `date` that has passed, such as the first day of a running fly-in, becomes today. */
export function useBlankFormValues(kind: MovementKind, date = ''): MovementFormValues {
  const nowMs = useNowMs();
  const today = getUkDate(nowMs);
  return {
    date: date > today ? date : today,
    arrivalTime: '',
    departureTime:
      kind === 'bookOut' ? suggestDepartureTime(nowMs, DEFAULT_DEPARTURE_DELAY_MINUTES) : '',
    nightCount: 0,
    origin: '',
    destination: t('ppr.fields.local'),
    endurance: '',
    registration: '',
    aircraftType: '',
    personsOnBoard: 1,
    pilotName: '',
    phone: '',
    notes: '',
  };
}

/** The day and aircraft of the pilot's syndicate booking to `airfieldId`, if they have one. */
function useBookedValues(airfieldId: string): Partial<MovementFormValues> {
  const airfield = useAirfield(airfieldId);
  const nowMs = useNowMs();
  const { data: bookings = [] } = useUpcomingBookingsQuery();
  const booking = airfield && findBookingTo(bookings, airfield);
  const syndicate = useSyndicate(booking?.syndicateId ?? '');
  if (!booking || !syndicate) return {};
  const { registration, aircraftType } = syndicate;
  return {
    registration,
    aircraftType,
    date: getUkDate(Math.max(Date.parse(booking.startsAt), nowMs)),
  };
}

/** Filled from the profile, the last aircraft, the home airfield and the pilot's plans. */
export function usePilotFormValues(
  kind: MovementKind,
  { airfieldId, date, aircraftId, previousPpr }: MovementFormParams,
): MovementFormValues {
  const nowMs = useNowMs();
  const profile = useProfile();
  const home = useHomeAirfield();
  const lastPpr = usePprsQuery().data?.[0];
  const fleet = useFlyableAircraft();
  const aircraft = fleet[0] ?? lastPpr;
  const selectedAircraft = fleet.find(({ id }) => id === aircraftId);
  const bookedValues = useBookedValues(airfieldId);
  const bookOutValues = suggestBookOutValues(useUpcomingPprs(), airfieldId, nowMs);
  return {
    ...useBlankFormValues(kind, date),
    origin: home && home.id !== airfieldId ? getShortName(home) : '',
    registration: aircraft?.registration ?? '',
    aircraftType: aircraft?.aircraftType ?? '',
    pilotName: profile?.name ?? '',
    phone: profile?.phone ?? '',
    ...(kind === 'ppr' && !date && bookedValues),
    ...(kind === 'bookOut' && bookOutValues),
    ...(previousPpr && suggestRepeatValues(previousPpr, nowMs)),
    ...(selectedAircraft && {
      registration: selectedAircraft.registration,
      aircraftType: selectedAircraft.aircraftType,
    }),
  };
}

/** Returns a function that fills the gaps in the profile, so that the next form has them. */
export function useProfileCompletion(): (contact: { pilotName: string; phone: string }) => void {
  const profile = useProfile();
  const { mutate: updateProfile } = useUpdateProfileMutation();
  return ({ pilotName, phone }) => {
    if (!profile || (profile.name && profile.phone)) return;
    updateProfile({ name: profile.name || pilotName, phone: profile.phone || phone });
  };
}
