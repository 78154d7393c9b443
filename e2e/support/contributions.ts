import { randomUUID } from 'node:crypto';

import type { Phone } from './phone';
import { callApi, createSession } from './server';
import { getDemoEmail } from '../../dev/demoAccounts';

export const MODERATOR_EMAIL = getDemoEmail('moderator');

export async function submitProposal(proposal, session, note = '') {
  const body = { id: randomUUID(), note, proposal };
  return callApi('POST', '/contributions', { session, body });
}

export async function publishProposal(proposal) {
  const { id } = await submitProposal(proposal, await createSession());
  const session = await createSession(MODERATOR_EMAIL);
  await callApi('POST', `/review-queue/${id}/approve`, { session });
}

export async function sendForReview(phone: Phone) {
  await phone.pressButton('Send for review');
  await phone.getText('Thank you. Sent for review.').waitFor();
}

/** Returns a moderator's phone that shows the contribution named `title`. */
export async function openReview(openPhone, title: string): Promise<Phone> {
  const moderator = await openPhone({ email: MODERATOR_EMAIL, tab: 'Account' });
  await moderator.pressButton(/^Review Queue/);
  await moderator.pressButton(new RegExp(`^${title}`));
  return moderator;
}

export async function approveContribution(moderator: Phone) {
  await moderator.pressButton('Approve');
  await moderator.getText('Approved').waitFor();
}

export async function openAirfieldEditor(operator: Phone, airfieldName: string) {
  await operator.selectTab('Account');
  await operator.pressButton(new RegExp(`^${airfieldName}`));
  await operator.pressButton(/^Edit the page/);
}

/** Uploads a drawing of a grass strip. Starts on "Edit the page". */
export async function uploadPhoto(phone: Phone) {
  const canvas = await phone.page.context().newPage();
  await canvas.setContent(`<svg width="640" height="360" style="background:#6f9a54">
    <path d="M0 0h250l-60 150L0 190zM420 230l220-50v180H380z" fill="#b9b56a"/>
    <path d="M70 280L570 90" stroke="#93c173" stroke-width="38"/></svg>`);
  const buffer = await canvas.locator('svg').screenshot({ type: 'jpeg' });
  await canvas.close();

  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Add a photo');
  await (await fileChooser).setFiles({ name: 'strip.jpg', mimeType: 'image/jpeg', buffer });
  await phone.getText('Photo published').waitFor();
}
