import type { Schemas } from '../api/types';

export type Syndicate = Schemas['Syndicate'];
export type SyndicateMember = Schemas['SyndicateMember'];
export type Person = Schemas['SyndicatePerson'];
export type Booking = Schemas['Booking'];
export type SyndicateFlight = Schemas['SyndicateFlight'];
export type Statement = Schemas['Statement'];
export type StatementAccount = Schemas['StatementAccount'];

/** A syndicate flight with its money. Its `id` is the `syndicateFlightId` of logbook entries. */
export type Charge = Schemas['SyndicateCharge'];

export type BookingPeriod = Pick<Booking, 'startsAt' | 'endsAt'>;
export type MeterRange = Pick<Charge, 'meterStart' | 'meterEnd'>;
export type Readings = MeterRange & Pick<Charge, 'airframeHours' | 'fuelLitres' | 'fuelPaidGbp'>;
