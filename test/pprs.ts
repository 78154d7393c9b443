import { randomUUID } from 'node:crypto';

import { SANDOWN } from './airfields';
import type { Alert } from '../src/state/alerts/alerts';
import type { MovementFormValues } from '../src/utils/ppr/formSchemas';
import type { BookOut, Ppr } from '../src/utils/ppr/types';

const FLIGHT = {
  pilotName: 'Amy Johnson',
  phone: '07700 900123',
  registration: 'G-ABCD',
  aircraftType: 'PA-28',
  personsOnBoard: 2,
  origin: 'Popham',
  notes: '',
};

export function buildPpr(values: Partial<Ppr> = {}): Ppr {
  return {
    ...FLIGHT,
    id: randomUUID(),
    airfield: SANDOWN,
    source: 'app',
    email: 'pilot@example.com',
    eta: '2027-01-09T10:35:00Z',
    etd: null,
    status: 'pending',
    isWithdrawn: false,
    operatorMessage: '',
    landedAt: null,
    departedAt: null,
    createdAt: '2027-01-08T11:00:00Z',
    ...values,
  };
}

export function buildBookOut(values: Partial<BookOut> = {}): BookOut {
  const flight = { etd: '2027-01-08T12:20:00Z', destination: 'Local', enduranceMinutes: 210 };
  return { ...buildPpr(), ...flight, isCancelled: false, ...values };
}

export function buildFormValues(values: Partial<MovementFormValues> = {}): MovementFormValues {
  const times = { date: '2027-01-09', arrivalTime: '10:35', departureTime: '14:00', nightCount: 0 };
  return { ...FLIGHT, ...times, destination: 'Local', endurance: '3:30', ...values };
}

export function buildAlert(values: Partial<Alert> = {}): Alert {
  return {
    id: randomUUID(),
    type: 'ppr',
    title: 'PPR confirmed: Sandown',
    body: 'Sat 9 Jan, 10:35 UK time',
    targetKind: 'ppr',
    targetId: randomUUID(),
    targetDate: null,
    isRead: false,
    createdAt: '2027-01-08T11:30:00Z',
    ...values,
  };
}
