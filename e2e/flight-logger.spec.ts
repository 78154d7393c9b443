import { addAircraft, createPilot } from './support/flights';
import { expect, test } from './support/phone';
import { countRecordedFixes, replayUntil, selectTrack } from './support/replay';
import { buildAircraft } from '../test/builders';
import { OUTBOUND_FLIGHT } from '../test/tracks';

test('a recorded flight reaches a second phone with its cost and track', async ({ openPhone }) => {
  const email = await createPilot({ aircraft: [buildAircraft()] });
  const phone = await openPhone({ email, tab: 'Fly' });
  await phone.getText('G-TEST · C152').waitFor();
  await selectTrack(phone, OUTBOUND_FLIGHT);
  await replayUntil(phone);

  await phone.pressButton('Start flight');
  await phone.getText('Landed').waitFor();
  await phone.getText('EGHN').waitFor();
  await phone.pressButton('End flight');
  const trackUpload = phone.page.waitForResponse(
    (response) => response.url().includes('/logbook/tracks/') && response.ok(),
  );
  await phone.pressButton('Save to logbook');
  await trackUpload;

  const secondPhone = await openPhone({ email, tab: 'Logbook' });
  await secondPhone.getText('Popham → Sandown').click();
  await expect(secondPhone.getText('£77.50')).toBeVisible();
  await expect(secondPhone.getText(/^\d+ nm flown$/)).toBeVisible();
});

test('a restart in mid-flight loses no fix', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Fly' });
  await addAircraft(phone);
  await replayUntil(phone, 10);
  await phone.pressButton('Start flight');
  await phone.getText('Airborne').waitFor();

  await phone.restartApp();
  await phone.pressSheetButton('Resume recording');
  await replayUntil(phone, 20);
  await expect.poll(() => countRecordedFixes(phone)).toBe(1200);

  await replayUntil(phone);
  await phone.getText('Landed').waitFor();
  await phone.pressButton('End flight');
  await phone.pressButton('Save to logbook');
  await expect(phone.getText('Popham → Sandown')).toBeVisible();
});

test('the bar above the tabs leads back to the running flight', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Fly' });
  await phone.pressButton('Start flight');
  await phone.selectTab('Logbook');

  await phone.pressButton('Recording');

  await expect(phone.getControl('button', 'End flight')).toBeVisible();
  await expect(phone.getControl('button', 'Recording')).toBeHidden();
});
