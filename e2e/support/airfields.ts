import { randomUUID } from 'node:crypto';

import { SERVER_URL } from './addresses';
import type { Phone } from './phone';
import { createSession, createUniqueEmail } from './server';

const RUNWAY = {
  lengthM: 800,
  widthM: 25,
  surface: 'grass',
  circuitDirection: 'left',
  circuitHeightFt: 1000,
};

/**
 * Creates an airfield with a unique name. `values` are fields of the server's model in camelCase.
 * A phone that is already open receives it after `returnToForeground`.
 */
export async function createAirfield(values = {}, operatorSession = undefined) {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (operatorSession) headers.set('Authorization', `Bearer ${operatorSession.accessToken}`);
  const body = JSON.stringify({
    name: `Test ${randomUUID().slice(0, 8)}`,
    latitude: 55.2,
    longitude: -2.5,
    elevationFt: 300,
    isPprRequired: true,
    phone: '01632 960000',
    runways: [
      { ...RUNWAY, designator: '06', trueHeadingDeg: 60 },
      { ...RUNWAY, designator: '24', trueHeadingDeg: 240 },
    ],
    ...values,
  });
  const response = await fetch(`${SERVER_URL}/dev/airfields`, { method: 'POST', headers, body });
  if (!response.ok) throw new Error(`POST /dev/airfields returned ${response.status}.`);
  return response.json();
}

/** Creates an airfield and a new account that operates it. */
export async function createOperatedAirfield(values = {}) {
  const operatorEmail = createUniqueEmail();
  const operatorSession = await createSession(operatorEmail);
  return {
    airfield: await createAirfield(values, operatorSession),
    operatorEmail,
    operatorSession,
  };
}

/** Starts on the map. */
export async function searchForAirfield(phone: Phone, query: string) {
  await phone.pressButton('Airfield name or ICAO code');
  await phone.fillField('Airfield name or ICAO code', query);
}

/** Opens the page of the airfield whose short name is `name`. Starts on the map. */
export async function openAirfield(phone: Phone, name: string) {
  await searchForAirfield(phone, name);
  await phone.getText(name).click();
  await phone.getControl('heading', name).waitFor();
}
