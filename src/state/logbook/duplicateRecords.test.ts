import { buildAircraft, buildFlight } from '../../../test/builders';
import {
  createGuestPhone,
  createSignedInPhone,
  listRemarks,
  restartPhone,
  signInPhone,
} from '../../../test/phones';
import { buildBroughtForward, buildExpense, buildLicence } from '../../../test/pilotRecords';
import { startServer } from '../../../test/server/startServer';

const BUILDERS = [
  ['aircraft', buildAircraft],
  ['flight', buildFlight],
  ['expense', buildExpense],
  ['qualification', buildLicence],
  ['broughtForward', buildBroughtForward],
];

async function saveAndSync(phone, kind, record) {
  await phone.logbook.saveRecord(kind, record);
  await phone.logbookSync.syncLogbook();
}

/** Returns the guest's phone after its sign-in, a restart and a sync. */
async function joinAccount(kind, accountRecord, guestRecord) {
  startServer();
  await saveAndSync(await createSignedInPhone(), kind, accountRecord);
  const guestPhone = await createGuestPhone();
  await guestPhone.logbook.saveRecord(kind, guestRecord);
  await signInPhone(guestPhone);
  const phone = await restartPhone(guestPhone);
  await phone.logbookSync.syncLogbook();
  return phone;
}

test.each(BUILDERS)('a guest’s %s that the account has is kept once', async (kind, buildRecord) => {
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

describe('on two signed-in phones', () => {
  let server;
  let firstPhone;
  let secondPhone;

  beforeEach(async () => {
    server = startServer();
    firstPhone = await createSignedInPhone();
    secondPhone = await createSignedInPhone();
  });

  /** Returns the first phone's flight, on which the second phone then has a conflict. */
  async function enterDifferingVersions() {
    const flight = buildFlight({ remarks: 'First' });
    await saveAndSync(firstPhone, 'flight', flight);
    await saveAndSync(secondPhone, 'flight', buildFlight({ remarks: 'Second' }));
    return flight;
  }

  test.each(BUILDERS)('the same %s is kept once', async (kind, buildRecord) => {
    const record = buildRecord();
    await saveAndSync(firstPhone, kind, record);

    await saveAndSync(secondPhone, kind, buildRecord());

    expect(secondPhone.logbook.getRecords(kind)).toEqual([record]);
  });

  test('two versions of a flight count once until the pilot chooses', async () => {
    await enterDifferingVersions();

    expect(listRemarks(secondPhone)).toEqual(['Second']);
  });

  test('keeping both versions sends the second flight to the other phone', async () => {
    const flight = await enterDifferingVersions();

    await secondPhone.logbook.resolveConflict(flight.id, 'both');
    await secondPhone.logbookSync.syncLogbook();
    await firstPhone.logbookSync.syncLogbook();

    expect(listRemarks(firstPhone).sort()).toEqual(['First', 'Second']);
  });

  test('both can still be kept after a restart and an edit on the other phone', async () => {
    const flight = await enterDifferingVersions();
    await saveAndSync(firstPhone, 'flight', { ...flight, remarks: 'Edited' });
    const phone = await restartPhone(secondPhone);
    await phone.logbookSync.syncLogbook();

    await phone.logbook.resolveConflict(flight.id, 'both');

    expect(listRemarks(phone).sort()).toEqual(['Edited', 'Second']);
  });

  test('a repeat of a flight that the phone already has is a second flight', async () => {
    await saveAndSync(firstPhone, 'flight', buildFlight());
    await secondPhone.logbookSync.syncLogbook();

    await saveAndSync(secondPhone, 'flight', buildFlight());

    expect(secondPhone.logbook.getRecords('flight')).toHaveLength(2);
  });

  test('a repeat of a flight whose push response was lost is a second flight', async () => {
    server.runBeforeNextResponse('POST', () =>
      Promise.reject(new TypeError('Network request failed')),
    );
    await expect(saveAndSync(firstPhone, 'flight', buildFlight())).rejects.toThrow();
    await secondPhone.logbookSync.syncLogbook();
    await saveAndSync(secondPhone, 'flight', buildFlight());

    await firstPhone.logbookSync.syncLogbook();

    expect(firstPhone.logbook.getRecords('flight')).toHaveLength(2);
  });
});
