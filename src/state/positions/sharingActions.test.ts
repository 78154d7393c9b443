import { startSharing, stopSharing } from './sharingActions';
import { SANDOWN } from '../../../test/airfields';
import { addFlyOutRoutes, buildFix } from '../../../test/flyOuts';
import { createSignedInPhone, restartPhone } from '../../../test/phones';
import { HttpError } from '../../../test/server/inMemoryServer';
import { startServer } from '../../../test/server/startServer';
import { signOut } from '../account/accountActions';
import { endRecording, startRecording } from '../flightLogger/recordingActions';

const FLY_OUT = { kind: 'flyOut', contextId: 'flyOut', date: '2027-07-10', destination: SANDOWN };
const PPR = { ...FLY_OUT, kind: 'ppr', contextId: 'ppr' };
const TAXIING_AT_SANDOWN = {
  latitude: SANDOWN.latitude,
  longitude: SANDOWN.longitude,
  speedMps: 3,
};
const RECORDING = { mode: 'gps', registration: 'G-TEST' };

let server;
let reports;
let phone;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date('2027-07-10T12:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  server = startServer();
  reports = addFlyOutRoutes(server);
  phone = await createSignedInPhone();
});

function deliverFix(time, values = {}) {
  jest.setSystemTime(new Date(`2027-07-10T${time}Z`));
  return phone.locationSubscription.deliverFixes([buildFix(values)]);
}

function listReportTimes() {
  return reports.map(({ recordedAt }) => recordedAt.slice(11, 19));
}

test('recording a flight shares nothing', async () => {
  await startRecording(phone, RECORDING);
  await deliverFix('12:00:00');

  expect(reports).toEqual([]);
});

test('a position is reported every 15 seconds', async () => {
  await startSharing(phone, FLY_OUT);
  for (const time of ['12:00:00', '12:00:14', '12:00:15', '12:00:16']) await deliverFix(time);

  expect(listReportTimes()).toEqual(['12:00:00', '12:00:15']);
});

test('a cached fix is not reported', async () => {
  await startSharing(phone, FLY_OUT);
  await deliverFix('12:00:00', { timestampMs: Date.parse('2027-07-10T11:30:00Z') });

  expect(reports).toEqual([]);
});

test('reports continue in a new runtime with no React tree', async () => {
  await startSharing(phone, FLY_OUT);
  phone = await restartPhone(phone);
  await deliverFix('12:00:00');

  expect(reports).toMatchObject([{ kind: 'flyOut', contextId: 'flyOut' }]);
});

test('reports resume after a loss of signal, without a backlog', async () => {
  await startSharing(phone, FLY_OUT);
  server.setOffline(true);
  await deliverFix('12:00:00');
  server.setOffline(false);
  await deliverFix('12:00:15');

  expect(listReportTimes()).toEqual(['12:00:15']);
});

test('sharing ends at UK midnight', async () => {
  await startSharing(phone, FLY_OUT);
  await deliverFix('22:59:00');
  await deliverFix('23:00:00');

  expect(listReportTimes()).toEqual(['22:59:00']);
});

test('the updates stop when the server ends the sharing', async () => {
  server.addRoute('post', '/positions', () => Promise.reject(new HttpError(409, 'sharing_ended')));
  await startSharing(phone, FLY_OUT);
  await deliverFix('12:00:00');

  expect(phone.services.location.stopUpdates).toHaveBeenCalled();
});

test.each([
  ['ends sharing for a PPR', PPR, false],
  ['leaves sharing on for a Fly-Out', FLY_OUT, true],
])('arriving without signal %s', async (_title, target, expected) => {
  await startSharing(phone, target);
  server.setOffline(true);
  await deliverFix('12:00:00');
  await deliverFix('12:20:00', TAXIING_AT_SANDOWN);

  expect(phone.positionSharer.needsFixes()).toBe(expected);
});

test('taxiing out from the destination is not an arrival', async () => {
  await startSharing(phone, PPR);
  await deliverFix('12:00:00', TAXIING_AT_SANDOWN);

  expect(phone.positionSharer.needsFixes()).toBe(true);
});

test('a removal that fails without signal is sent later', async () => {
  await startSharing(phone, FLY_OUT);
  server.setOffline(true);
  await stopSharing(phone);
  server.setOffline(false);
  await phone.positionSharer.sendPendingRemoval();

  expect(server.requestLog.at(-1)).toBe('DELETE /positions');
});

test('stopping sharing leaves a recording its updates', async () => {
  await startRecording(phone, RECORDING);
  await startSharing(phone, FLY_OUT);
  await stopSharing(phone);

  expect(phone.services.location.stopUpdates).not.toHaveBeenCalled();
});

test('ending a recording leaves sharing its updates', async () => {
  await startRecording(phone, RECORDING);
  await startSharing(phone, FLY_OUT);
  await endRecording(phone);

  expect(phone.services.location.stopUpdates).not.toHaveBeenCalled();
});

test('a failed start leaves sharing off', async () => {
  phone.services.location.startUpdates.mockRejectedValue(new Error('Not authorised'));
  await expect(startSharing(phone, FLY_OUT)).rejects.toThrow('Not authorised');

  expect(phone.positionSharer.needsFixes()).toBe(false);
});

test('signing out removes the position first', async () => {
  await startSharing(phone, FLY_OUT);
  server.requestLog.length = 0;
  await signOut(phone);

  expect(server.requestLog[0]).toBe('DELETE /positions');
});
