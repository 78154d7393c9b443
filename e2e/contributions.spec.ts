import { randomUUID } from 'node:crypto';

import {
  createAirfield,
  createOperatedAirfield,
  openAirfield,
  searchForAirfield,
} from './support/airfields';
import {
  approveContribution,
  openReview,
  sendForReview,
  submitProposal,
} from './support/contributions';
import { expect, test } from './support/phone';
import { callApi, createUniqueEmail } from './support/server';

test('a correction reaches the public page only after approval', async ({ openPhone }) => {
  const airfield = await createAirfield({ landingFeeGbp: 10 });
  const pilot = await openPhone({ email: createUniqueEmail() });
  await openAirfield(pilot, airfield.name);
  await pilot.pressButton(/^Suggest a correction/);
  await pilot.pressButton(/^Fees and hours/);
  await pilot.fillField('Landing fee', '15');
  await sendForReview(pilot);
  const guest = await openPhone();
  await openAirfield(guest, airfield.name);
  await expect(guest.getText('£10')).toBeVisible();

  const moderator = await openReview(openPhone, airfield.name);
  await expect(moderator.getControl('group', 'Now')).toContainText('£10.00');
  await expect(moderator.getControl('group', 'Suggested')).toContainText('£15.00');
  await approveContribution(moderator);

  await guest.returnToForeground();
  await expect(guest.getText('£15')).toBeVisible();
});

test('an outdated correction can only be rejected, with a reason', async ({ openPhone }) => {
  const { airfield, operatorSession } = await createOperatedAirfield({ landingFeeGbp: 10 });
  const pilot = await openPhone({ email: createUniqueEmail(), tab: 'Account' });
  const changes = { landingFeeGbp: '15' };
  await submitProposal({ kind: 'correction', airfieldId: airfield.id, changes }, pilot.session);
  const edit = { session: operatorSession, body: { landingFeeGbp: '20' } };
  await callApi('PATCH', `/operator/airfields/${airfield.id}`, edit);

  const moderator = await openReview(openPhone, airfield.name);
  await expect(moderator.getControl('button', 'Approve')).toBeDisabled();
  await moderator.pressButton('Reject');
  await moderator.fillField('Reason', 'The airfield says £20');
  await moderator.pressSheetButton('Reject');
  await moderator.getText('Rejected').waitFor();

  await pilot.pressButton(/^My contributions/);
  await expect(pilot.getControl('button', /The airfield says £20 Rejected$/)).toBeVisible();
});

test('a missing airfield is found after approval', async ({ openPhone }) => {
  const name = `Farm${randomUUID().slice(0, 8)}`;
  const pilot = await openPhone({ email: createUniqueEmail() });
  await searchForAirfield(pilot, name);
  await pilot.pressButton(/^Add a missing airfield/);
  await pilot.getControl('group', 'Map for placing the airfield').click();
  await pilot.fillField('Number', '9');
  await pilot.fillField('Length (m)', '520');
  await sendForReview(pilot);
  await expect(pilot.getText('No airfield found')).toBeVisible();

  await approveContribution(await openReview(openPhone, name));

  await pilot.returnToForeground();
  await pilot.pressButton(new RegExp(`^${name}`));
  await expect(pilot.getControl('button', /^09\/27 520 m/)).toBeVisible();
});

test('an approved claim lets the pilot edit the page', async ({ openPhone }) => {
  const airfield = await createAirfield();
  const pilot = await openPhone({ email: createUniqueEmail() });
  await openAirfield(pilot, airfield.name);
  await pilot.pressButton(/^I run this airfield/);
  await pilot.fillField('Your role', 'Owner');
  await pilot.fillField('How can we check?', 'Ring the clubhouse');
  await sendForReview(pilot);

  await approveContribution(await openReview(openPhone, airfield.name));

  await pilot.returnToForeground();
  await expect(pilot.getControl('button', /^Edit the page/)).toBeVisible();
});
