import { randomUUID } from 'node:crypto';

import type { Phone } from './phone';
import { openScreen, SCREENS } from './screens';
import { callApi, createSession, createUniqueEmail } from './server';

/** Creates an account whose logbook holds `records`, by kind, and returns its address. */
export async function createPilot(records) {
  const email = createUniqueEmail();
  const session = await createSession(email);
  const { syncEpoch } = await callApi('GET', '/logbook/changes?sinceRevision=0', { session });
  const changes = Object.entries(records).flatMap(([kind, list]) =>
    list.map((record) => ({ kind, id: record.id, record, baseRevision: 0, editSequence: 1 })),
  );
  await callApi('POST', '/logbook/changes', {
    session,
    body: { installationId: randomUUID(), syncEpoch, changes },
  });
  return email;
}

export async function addAircraft(
  phone: Phone,
  { registration = 'G-TEST', hourlyRate = '150' } = {},
) {
  await phone.pressButton('Add aircraft');
  await phone.fillField('Registration', registration);
  await phone.fillField('Type', 'C152');
  await phone.fillField('Hourly rate', hourlyRate);
  await phone.pressButton('Save aircraft');
}

export async function selectRouteEnd(phone: Phone, label: 'From' | 'To', airfieldName: string) {
  await phone.pressButton(new RegExp(`^${label}\\b`));
  await phone.page.getByRole('searchbox').fill(airfieldName);
  await phone
    .getControl('button', new RegExp(`^${airfieldName}`))
    .first()
    .click();
}

export async function fillBlockTimes(phone: Phone, offBlocks: string, onBlocks: string) {
  await phone.fillField('Off blocks', offBlocks);
  await phone.fillField('On blocks', onBlocks);
}

/** Edits the flight that `buildFlight` describes, and returns to the list. */
export async function editRemarks(phone: Phone, remarks: string) {
  await phone.getText('Popham → Sandown').click();
  await phone.pressButton('Edit flight');
  await phone.pressButton(/^More details/);
  await phone.fillField('Remarks', remarks);
  await phone.pressButton('Save flight');
  await phone.pressButton('Back');
}

export async function waitUntilBackedUp(phone: Phone) {
  await openScreen(phone, SCREENS.account);
  await phone.getText('Logbook backed up').waitFor();
}
