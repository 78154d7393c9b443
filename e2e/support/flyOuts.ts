import { randomUUID } from 'node:crypto';

import type { Phone } from './phone';
import { callApi } from './server';
import { addDays } from '../../src/utils/time/plainDates';
import { getUkDate } from '../../src/utils/time/ukTime';

export function createFlyOut(
  session,
  destination,
  { daysAhead = 0, registration = 'G-LEAD' } = {},
) {
  const date = addDays(getUkDate(Date.now()), daysAhead);
  const body = { id: randomUUID(), destinationId: destination.id, date, note: '', registration };
  return callApi('POST', '/fly-outs', { session, body });
}

export function joinFlyOut(session, { inviteCode }, registration = 'G-WING') {
  return callApi('POST', '/fly-outs/join', { session, body: { inviteCode, registration } });
}

/** Starts the replayed flight in the cruise, `elapsedMinutes` after its first fix. */
export async function startSharing(phone: Phone, elapsedMinutes = 8) {
  await phone.page.evaluate(
    (elapsedMs) => window.replay.store.setState({ elapsedMs }),
    elapsedMinutes * 60_000,
  );
  await phone.getControl('switch', 'Share my position').click();
  await phone.getControl('button', 'Sharing your position').waitFor();
}
