import { completeLeg, endRecording, startRecording } from './recordingActions';
import { buildFlight } from '../../../test/builders';
import { createGuestPhone, restartPhone, signInPhone } from '../../../test/phones';
import { startServer } from '../../../test/server/startServer';
import { buildTrack, planDeparture } from '../../../test/tracks';
import { deleteAccount } from '../account/accountActions';
import { selectTrackPoints } from '../logbook/trackTable';

const FIXES = buildTrack(planDeparture());
const TRACK = [{ timestampMs: 1, latitude: 51, longitude: -1, altitudeFt: 550, speedKt: 0 }];
const ONLY_LEG = { legIndex: 0, legCount: 1 };
const OPTIONS = { mode: 'gps', registration: 'G-TEST' };

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});

async function recordFixes(fixes = FIXES) {
  await startRecording(phone, OPTIONS);
  await phone.locationSubscription.deliverFixes(fixes);
}

async function readAfterRestart() {
  const { flightRecorder, logbook } = await restartPhone(phone);
  return {
    ...flightRecorder.store.getState(),
    fixes: await flightRecorder.listFixes(),
    flights: logbook.getRecords('flight'),
  };
}

test('a restart loses no fix', async () => {
  await recordFixes();

  expect(await readAfterRestart()).toMatchObject({ isInterrupted: true, fixes: FIXES });
});

test('a fix that is delivered twice is stored once', async () => {
  await recordFixes([FIXES[0], FIXES[0]]);

  expect((await readAfterRestart()).fixes).toHaveLength(1);
});

test('the fixes of a failed write are stored by the next one', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await startRecording(phone, OPTIONS);
  jest
    .spyOn(await phone.services.openConnection(), 'runAsync')
    .mockRejectedValueOnce(new Error('Disk full'));

  await phone.locationSubscription.deliverFixes(FIXES.slice(0, 10));
  await phone.locationSubscription.deliverFixes(FIXES.slice(10));

  expect((await readAfterRestart()).fixes).toEqual(FIXES);
});

test('a failed start leaves no recording', async () => {
  phone.services.location.startUpdates.mockRejectedValue(new Error('Not authorised'));

  await expect(startRecording(phone, OPTIONS)).rejects.toThrow('Not authorised');

  expect((await readAfterRestart()).recording).toBeNull();
});

test('ending stops the location updates', async () => {
  await recordFixes();

  await endRecording(phone);

  expect(phone.services.location.stopUpdates).toHaveBeenCalledTimes(1);
});

test('an entry is saved with its track', async () => {
  await recordFixes();

  await completeLeg(phone, ONLY_LEG, { flight: buildFlight(), track: TRACK });

  const [{ trackId }] = phone.logbook.getRecords('flight');
  expect(await selectTrackPoints(phone.database, trackId)).toEqual(TRACK);
});

test('saving the last leg removes the recording', async () => {
  await recordFixes();

  await completeLeg(phone, ONLY_LEG, { flight: buildFlight() });

  expect(await readAfterRestart()).toMatchObject({ recording: null, fixes: [] });
});

test('saving an earlier leg keeps the recording for the next', async () => {
  await recordFixes();

  await completeLeg(phone, { legIndex: 0, legCount: 2 }, { flight: buildFlight() });

  expect(await readAfterRestart()).toMatchObject({
    recording: { reviewedLegCount: 1 },
    fixes: FIXES,
  });
});

test('a save that fails at its last step changes nothing', async () => {
  await recordFixes();
  await (
    await phone.services.openConnection()
  ).execAsync(
    `CREATE TRIGGER fail BEFORE DELETE ON recording_fixes BEGIN SELECT RAISE(ABORT, 'Disk full'); END`,
  );

  await expect(completeLeg(phone, ONLY_LEG, { flight: buildFlight() })).rejects.toThrow(
    'Disk full',
  );

  expect(await readAfterRestart()).toMatchObject({ recording: OPTIONS, fixes: FIXES, flights: [] });
});

test('deleting the account removes the recording', async () => {
  startServer();
  phone = await createGuestPhone();
  await signInPhone(phone);
  await recordFixes();

  await deleteAccount(phone);

  expect(await readAfterRestart()).toMatchObject({ recording: null, fixes: [] });
});
