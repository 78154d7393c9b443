import { getDemoEmail } from '../../dev/demoAccounts';
import { DAY_OUT, FARM_STRIP, planLocalFlight, planTouchAndGo } from '../../test/tracks';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { addAircraft } from '../support/flights';
import { test } from '../support/phone';
import { replayUntil, selectTrack, setLocationStatus } from '../support/replay';

test('location states and manual timing', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Fly' });
  await captureScreen(phone, 'fly/undetermined');
  await addAircraft(phone);
  for (const status of ['foregroundOnly', 'approximate', 'switchedOff', 'denied']) {
    await setLocationStatus(phone, status);
    await captureScreen(phone, `fly/${status}`);
  }
  await phone.pressButton('Off blocks now');
  await captureScreen(phone, 'fly/manual');
});

test('recorded flight', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Fly' });
  await phone.pressButton('Set up location');
  await phone.getControl('checkbox', /^G-TEST/).click();
  await captureScreen(phone, 'fly/ready');
  await replayUntil(phone, 19);
  await phone.pressButton('Start flight');
  await phone.getText('3,300 ft').waitFor();
  await captureScreen(phone, 'fly/running');
  await phone.getText('No GPS signal').waitFor();
  await captureScreen(phone, 'fly/gps-lost');
  await phone.pressButton('End flight');
  await captureScreen(phone, 'fly/end-airborne');
  await phone.pressSheetButton('Keep recording');
  await phone.restartApp();
  await phone.getText('Your flight was interrupted').waitFor();
  await captureScreen(phone, 'fly/interrupted');
  await phone.pressSheetButton('Resume recording');
  await replayUntil(phone);
  await phone.getText('Landed').waitFor();
  await phone.pressButton('Flight options');
  await captureScreen(phone, 'fly/options');
  await phone.pressSheetButton('Close');
  await phone.selectTab('Logbook');
  await captureScreen(phone, 'fly/bar');
  await phone.selectTab('Fly');
  await phone.pressButton('End flight');
  await phone.getText('Save to logbook').waitFor();
  await captureScreen(phone, 'fly/review');
  await scrollScreen(phone);
  await captureScreen(phone, 'fly/review-end');
  await phone.pressButton('Close');
  await captureScreen(phone, 'fly/ended');
});

test('reviews that need the pilot', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Fly' });
  await addAircraft(phone);

  async function recordUntil(phase, limitMinutes) {
    await replayUntil(phone, limitMinutes);
    await phone.pressButton('Start flight');
    await phone.getText(phase).waitFor();
  }

  async function discardRecording() {
    await phone.pressButton('Discard recording');
    await phone.pressSheetButton('Discard');
  }

  await recordUntil('Taxiing', 1);
  await captureScreen(phone, 'fly/taxiing');
  await phone.pressButton('End flight');
  await captureScreen(phone, 'fly/review-no-takeoff');
  await phone.pressButton('Log it anyway');
  await captureScreen(phone, 'fly/review-undetected');
  await discardRecording();

  await recordUntil('3,300 ft', 19);
  await phone.restartApp();
  await phone.pressSheetButton('Finish flight');
  await captureScreen(phone, 'fly/review-no-landing');
  await phone.pressButton('Save to logbook');
  await captureScreen(phone, 'fly/review-invalid');
  await discardRecording();

  await selectTrack(phone, [
    ...planLocalFlight(planTouchAndGo(FARM_STRIP)),
    { durationS: 400 },
    ...DAY_OUT,
  ]);
  await recordUntil(/^Landed 11:[3-5]/);
  await phone.pressButton('End flight');
  await phone.getText('Leg 1 of 3').waitFor();
  await captureScreen(phone, 'fly/review-legs');
});
