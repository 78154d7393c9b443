import type { FrameLocator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Phone } from './phone';
import { callApi } from './server';
import { addDays, MS_PER_DAY } from '../../src/utils/time/plainDates';
import { getUkDate } from '../../src/utils/time/ukTime';

/** Requests a PPR for this time tomorrow, unless `values` has another `eta`. */
export function createPpr(airfield, session, values = {}) {
  const body = {
    id: randomUUID(),
    airfieldId: airfield.id,
    eta: new Date(Date.now() + MS_PER_DAY),
    etd: null,
    registration: 'G-ABCD',
    aircraftType: 'PA-28',
    origin: 'Sandown',
    personsOnBoard: 2,
    pilotName: 'Amy Johnson',
    phone: '07700 900123',
    notes: '',
    ...values,
  };
  return callApi('POST', '/ppr', { body, session });
}

export async function fillPilotDetails(pilot: Phone) {
  await pilot.fillField('Registration', 'gabcd');
  await pilot.fillField('Pilot’s name', 'Amy Johnson');
  await pilot.fillField('Mobile number', '07700 900123');
}

/** Starts on the Account tab. */
export async function openConsolePage(phone: Phone, airfieldName: string, pageTitle: string) {
  await phone.pressButton(new RegExp(airfieldName));
  await phone.pressButton(new RegExp(`^${pageTitle}`));
}

export async function fillEmbeddedPprForm(form: Page | FrameLocator, email: string) {
  const values = {
    'Arriving on': addDays(getUkDate(Date.now()), 2),
    'Arrival time': '10:35',
    'Flying from': 'Sandown',
    Registration: 'gwebb',
    Name: 'Amy Johnson',
    'Mobile number': '07700 900123',
    'Email address': email,
  };
  for (const [label, value] of Object.entries(values)) await form.getByLabel(label).fill(value);
  await form.getByLabel('People on board').selectOption('2');
}
