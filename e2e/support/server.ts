import { randomUUID } from 'node:crypto';

import { SERVER_URL } from './addresses';
import { DEMO_DOMAIN } from '../../dev/demoAccounts';

export function createUniqueEmail() {
  return `pilot-${randomUUID().slice(0, 8)}@example.com`;
}

/** The messages sent to `email`, newest first. */
export async function fetchMessages(email: string) {
  const response = await fetch(`${SERVER_URL}/dev/mailbox?to=${encodeURIComponent(email)}`);
  return (await response.json()).messages;
}

export async function readEmailedCode(email: string) {
  const [message] = await fetchMessages(email);
  return /\d{6}/.exec(message.text)[0];
}

/** Calls the API directly, for test set-up. Throws unless the request succeeds. */
export async function callApi(method: string, path: string, { body, session } = {}) {
  const response = await fetch(`${SERVER_URL}/api/v1${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

export async function createSession(email = createUniqueEmail()) {
  const [role, domain] = email.split('@');
  if (domain === DEMO_DOMAIN) {
    return (await fetch(`${SERVER_URL}/dev/sessions/${role}`, { method: 'POST' })).json();
  }
  await callApi('POST', '/auth/request-code', { body: { email } });
  return callApi('POST', '/auth/verify', { body: { email, code: await readEmailedCode(email) } });
}
