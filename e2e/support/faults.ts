import type { Route } from '@playwright/test';

import { SERVER_URL } from './addresses';
import type { Phone } from './phone';
import { callApi } from './server';

const API_URL_PATTERN = `${SERVER_URL}/api/**`;

/** Waits first, because the app does not repeat a request that is still in flight. */
async function interceptApi(phone: Phone, handleRoute: (route: Route) => unknown) {
  await phone.waitUntilRequestsEnd();
  phone.isSocketBlocked = true;
  await phone.page.route(API_URL_PATTERN, handleRoute);
}

export async function removeFaults(phone: Phone) {
  await phone.waitUntilRequestsEnd();
  phone.isSocketBlocked = false;
  await phone.page.unroute(API_URL_PATTERN);
}

export function refuseConnections(phone: Phone) {
  return interceptApi(phone, (route) => route.abort('connectionrefused'));
}

/** Leaves every request unanswered, so that the app's timeout ends it. */
export function withholdResponses(phone: Phone) {
  return interceptApi(phone, () => undefined);
}

/** Leaves the next requests unanswered while the app's clock skips its 10-second timeout. */
export async function timeOutRequests(phone: Phone) {
  const { clock } = phone.page;
  let clockAdvance: Promise<void>;
  await clock.install();
  await interceptApi(phone, async (route) => {
    clockAdvance ??= clock.runFor(10_000);
    await clockAdvance;
    await route.abort('timedout');
  });
}

export function respondWithServerError(phone: Phone) {
  const json = { code: 'server_error', message: 'Internal server error.' };
  return interceptApi(phone, (route) => route.fulfill({ status: 500, json }));
}

/** Responds as a captive portal does, with status 200. */
export function respondWithHtml(phone: Phone) {
  const body = '<h1>Clubhouse Wi-Fi</h1>';
  return interceptApi(phone, (route) => route.fulfill({ contentType: 'text/html', body }));
}

/** Makes the server refuse both of the phone's tokens. A new sign-in is unaffected. */
export async function expireSession(phone: Phone) {
  const { accessToken, refreshToken } = phone.session;
  await callApi('POST', '/auth/sign-out', { body: { refreshToken } });
  await interceptApi(phone, (route) => {
    const headers = route.request().headers();
    if (headers.authorization !== `Bearer ${accessToken}`) return route.continue();
    return route.continue({ headers: { ...headers, authorization: 'Bearer expired' } });
  });
}
