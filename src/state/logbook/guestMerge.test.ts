import { buildAircraft, buildFlight } from '../../../test/builders';
import {
  createGuestPhone,
  createSignedInPhone,
  restartPhone,
  signInPhone,
} from '../../../test/phones';
import { buildBroughtForward, buildExpense, buildLicence } from '../../../test/pilotRecords';
import { startServer } from '../../../test/server/startServer';

/** Returns the guest's phone after its sign-in, a restart and a sync. */
async function joinAccount(kind, accountRecord, guestRecord) {
  startServer();
  const accountPhone = await createSignedInPhone();
  await accountPhone.logbook.saveRecord(kind, accountRecord);
  await accountPhone.logbookSync.syncLogbook();
  const guestPhone = await createGuestPhone();
  await guestPhone.logbook.saveRecord(kind, guestRecord);
  await signInPhone(guestPhone);
  const phone = await restartPhone(guestPhone);
  await phone.logbookSync.syncLogbook();
  return phone;
}

test.each([
  ['aircraft', buildAircraft],
  ['flight', buildFlight],
  ['expense', buildExpense],
  ['qualification', buildLicence],
  ['broughtForward', buildBroughtForward],
])('the same %s record on both sides is kept once', async (kind, buildRecord) => {
  const accountRecord = buildRecord();

  const { logbook } = await joinAccount(kind, accountRecord, buildRecord());

  expect(logbook.getRecords(kind)).toEqual([accountRecord]);
});

test('one registration with two rates is a conflict', async () => {
  const aircraft = buildAircraft({ hourlyRateGbp: '150.00' });

  const { logbook } = await joinAccount(
    'aircraft',
    aircraft,
    buildAircraft({ hourlyRateGbp: '175.00' }),
  );

  expect(logbook.getStoredRecord(aircraft.id)).toMatchObject({
    record: { id: aircraft.id, hourlyRateGbp: '175.00' },
    sync: { status: 'conflict', serverChange: { record: { hourlyRateGbp: '150.00' } } },
  });
});

test('totals for one class and for the whole logbook are both kept', async () => {
  const { logbook } = await joinAccount(
    'broughtForward',
    buildBroughtForward(),
    buildBroughtForward({ aircraftClass: 'sep' }),
  );

  expect(logbook.getRecords('broughtForward')).toHaveLength(2);
});

test('two different flights of one day are both kept', async () => {
  const { logbook } = await joinAccount('flight', buildFlight(), buildFlight({ arrival: 'EGHA' }));

  expect(logbook.getRecords('flight')).toHaveLength(2);
});
