import { randomUUID } from 'node:crypto';

import { getRelativeDate } from './logbookViews';
import type { Phone } from './phone';
import { callApi, createSession } from './server';
import { convertToTimestampMs, formatIsoInstant } from '../../src/utils/time/clockTimes';
import { buildSyndicate } from '../../test/syndicates';

async function createNamedSession(name: string, email?: string) {
  const session = await createSession(email);
  await callApi('PUT', '/account', { session, body: { name, phone: '' } });
  return session;
}

/** Creates the syndicate that `buildSyndicate` describes, with Amy as its admin. */
export async function createSyndicate(values = {}) {
  const admin = await createNamedSession('Amy');
  const body = buildSyndicate({ id: randomUUID(), ...values });
  return { admin, syndicate: await callApi('POST', '/syndicates', { session: admin, body }) };
}

/** Adds Ben to `syndicate` and returns his address. */
export async function addMember({ inviteCode }, email?: string) {
  const session = await createNamedSession('Ben', email);
  await callApi('POST', '/syndicates/join', { session, body: { inviteCode } });
  return session.profile.email;
}

/** Books UK hours on the day a week from today. */
export function bookNextWeek(session, syndicate, startHour: number, endHour: number, values = {}) {
  const [startsAt, endsAt] = [startHour, endHour].map((hour) =>
    formatIsoInstant(convertToTimestampMs(getRelativeDate(7), hour * 60, 'uk')),
  );
  const identity = { id: randomUUID(), syndicateId: syndicate.id };
  const body = { ...identity, kind: 'flight', note: '', startsAt, endsAt, ...values };
  return callApi('POST', '/bookings', { session, body });
}

/** Opens the user's only syndicate. */
export async function openSyndicate(openPhone, email: string, name = 'Test Group'): Promise<Phone> {
  const phone = await openPhone({ email, tab: 'Plans' });
  await phone.pressButton('Syndicates');
  await phone.getControl('heading', name).waitFor();
  // The tile opens the list instead if the user's syndicates had not downloaded yet.
  if (await phone.getControl('button', name).isVisible()) await phone.pressButton(name);
  return phone;
}
