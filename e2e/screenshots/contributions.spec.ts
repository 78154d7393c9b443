import { getDemoEmail } from '../../dev/demoAccounts';
import { createOperatedAirfield, openAirfield } from '../support/airfields';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import {
  MODERATOR_EMAIL,
  openReview,
  sendForReview,
  submitProposal,
} from '../support/contributions';
import { test } from '../support/phone';
import { callApi, createSession, createUniqueEmail } from '../support/server';

test('contributing', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Account' });
  await phone.pressButton(/^My contributions/);
  await phone.getText('Rejected').waitFor();
  await captureScreen(phone, 'contributions/mine');
  await phone.pressButton(/^Bembridge/);
  await captureScreen(phone, 'contributions/rejected');
  await phone.pressButton('Back');
  await phone.pressButton(/^I run an airfield/);
  await captureScreen(phone, 'contributions/claim');
  await phone.pressButton('Close');
  await phone.pressButton(/^Add an aircraft type/);
  await captureScreen(phone, 'contributions/aircraft-type');
  await phone.pressButton('Close');
  await phone.pressButton(/^Add a missing airfield/);
  await captureScreen(phone, 'contributions/airfield');
  await phone.getControl('group', 'Map for placing the airfield').click();
  await captureScreen(phone, 'contributions/airfield-duplicate');
  await scrollScreen(phone);
  await captureScreen(phone, 'contributions/airfield-end');
});

test('a first correction', async ({ openPhone }) => {
  const phone = await openPhone({ email: createUniqueEmail(), tab: 'Account' });
  await phone.pressButton(/^My contributions/);
  await phone.getText('Help other pilots').waitFor();
  await captureScreen(phone, 'contributions/empty');
  await phone.selectTab('Airfields');
  await openAirfield(phone, 'Goodwood');
  await phone.pressButton(/^Suggest a correction/);
  await captureScreen(phone, 'contributions/correction');
  await phone.pressButton(/^Runways/);
  await phone.fillField('24 circuit height', '1000');
  await sendForReview(phone);
  await phone.selectTab('Account');
  await phone.pressButton(/^Goodwood/);
  await captureScreen(phone, 'contributions/pending');
});

test('a guest', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Account' });
  await phone.pressButton(/^My contributions/);
  await captureScreen(phone, 'contributions/signed-out');
  await phone.pressButton('Back');
  await phone.pressButton(/^My aircraft/);
  await phone.pressButton('Add aircraft');
  await captureScreen(phone, 'contributions/type-picker');
});

test('reviewing', async ({ openPhone }) => {
  const phone = await openPhone({ email: MODERATOR_EMAIL, tab: 'Account' });
  await phone.pressButton(/^Review Queue \d/);
  await captureScreen(phone, 'review/queue');
  for (const [name, label] of Object.entries({
    correction: /^Thruxton/,
    airfield: /^Hollow Barn/,
    claim: /^Old Sarum/,
    event: /^Cream tea/,
  })) {
    await phone.pressButton(label);
    await captureScreen(phone, `review/${name}`);
    await phone.pressButton('Back');
  }
  await phone.pressButton(/^Sonex/);
  await phone.pressButton('Reject');
  await phone.pressSheetButton('Reject');
  await captureScreen(phone, 'review/rejection');
});

test('review states', async ({ openPhone }) => {
  const { airfield, operatorSession } = await createOperatedAirfield({
    name: 'Kielder Moor',
    landingFeeGbp: 10,
  });
  const changes = { landingFeeGbp: '15' };
  await submitProposal(
    { kind: 'correction', airfieldId: airfield.id, changes },
    await createSession(getDemoEmail('member')),
  );
  const edit = { session: operatorSession, body: { landingFeeGbp: '20' } };
  await callApi('PATCH', `/operator/airfields/${airfield.id}`, edit);
  const phone = await openReview(openPhone, airfield.name);
  await captureScreen(phone, 'review/outdated');

  await phone.goOffline();
  await phone.restartApp();
  await phone.selectTab('Account');
  await phone.pressButton(/^Review Queue/);
  await phone.getText(/^Offline – last updated/).waitFor();
  await captureScreen(phone, 'review/offline');

  await phone.page.route('**/review-queue?*', (route) => route.fulfill({ json: { results: [] } }));
  await phone.pressButton('Retry');
  await phone.getText('All clear').waitFor();
  await captureScreen(phone, 'review/empty');
});
