import { randomUUID } from 'node:crypto';

import { estimateCharge } from '../src/utils/syndicates/charges';
import type { Booking, Charge, Syndicate } from '../src/utils/syndicates/types';

/** G-TEST at £150 a tacho hour, with the tacho at 100.0. */
export function buildSyndicate(values: Partial<Syndicate> = {}): Syndicate {
  return {
    id: 'syndicate',
    name: 'Test Group',
    registration: 'G-TEST',
    aircraftType: 'C152',
    aircraftClass: 'sep',
    meterKind: 'tacho',
    hourlyRateGbp: '150.00',
    formerRates: [],
    fuelPricePerLitreGbp: '2.00',
    openingMeterReading: '100.00',
    openingEngineHours: null,
    openingAirframeHours: null,
    checkDueAirframeHours: null,
    checkDueDate: null,
    role: 'member',
    joinedAt: '2026-12-01T12:00:00Z',
    inviteCode: null,
    members: [],
    meterReading: '100.00',
    engineHours: null,
    airframeHours: null,
    hoursToCheck: null,
    month: '2027-01',
    monthDueGbp: '0.00',
    ...values,
  };
}

/** Tacho 100.0 to 101.2 with £40 of fuel paid by the pilot, which costs £140. */
export function buildCharge({ isVoid = false, ...values }: Partial<Charge> = {}): Charge {
  const flight = {
    id: 'charge',
    date: '2027-01-08',
    meterStart: '100.00',
    meterEnd: '101.20',
    airframeHours: null,
    fuelLitres: null,
    fuelPaidGbp: '40.00',
    ...values,
  };
  return { ...estimateCharge(buildSyndicate(), flight, values.hourlyRateGbp), isVoid };
}

export function buildBooking(values: Partial<Booking> = {}): Booking {
  return {
    id: randomUUID(),
    syndicateId: 'syndicate',
    registration: 'G-TEST',
    kind: 'flight',
    member: { id: 'ben', name: 'Ben' },
    startsAt: '2027-01-09T10:00:00Z',
    endsAt: '2027-01-09T12:00:00Z',
    note: '',
    ...values,
  };
}
