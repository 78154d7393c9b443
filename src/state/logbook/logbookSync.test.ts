import { loadTrack } from './tracks';
import { selectTrackPoints, upsertTrack } from './trackTable';
import { buildFlight } from '../../../test/builders';
import {
  createGuestPhone,
  createSignedInPhone,
  listRemarks,
  restartPhone,
  signInPhone,
} from '../../../test/phones';
import { startServer } from '../../../test/server/startServer';
import { signOut } from '../account/accountActions';

const flight = buildFlight({ remarks: 'original' });

let server;
let phone;
let otherPhone;

beforeEach(async () => {
  server = startServer();
  phone = await createSignedInPhone();
  otherPhone = await createSignedInPhone();
});

async function syncPhones(...phones) {
  for (const { logbookSync } of phones) await logbookSync.syncLogbook();
}

function saveRemarks({ logbook }, remarks) {
  return logbook.saveRecord('flight', { ...flight, remarks });
}

test('a flight saved before a restart reaches another phone', async () => {
  await phone.logbook.saveRecord('flight', flight);

  await syncPhones(await restartPhone(phone), otherPhone);

  expect(otherPhone.logbook.getRecords('flight')).toEqual([flight]);
});

test("a guest's logbook joins the account at sign-in", async () => {
  const guestPhone = await createGuestPhone();
  await saveRemarks(guestPhone, 'as a guest');

  await signInPhone(guestPhone);
  await syncPhones(guestPhone, phone);

  expect(listRemarks(phone)).toEqual(['as a guest']);
});

test('an edit made during a push stays pending', async () => {
  await saveRemarks(phone, 'original');
  server.runBeforeNextResponse('POST', () => saveRemarks(phone, 'edited'));

  await syncPhones(phone);

  expect(phone.logbook.getStoredRecord(flight.id).sync.status).toBe('pending');
});

test('an edit after a lost response is no conflict', async () => {
  await saveRemarks(phone, 'original');
  server.runBeforeNextResponse('POST', () => Promise.reject(new TypeError('Connection reset')));
  await syncPhones(phone).catch(() => undefined);

  await saveRemarks(phone, 'edited');
  await syncPhones(phone, otherPhone);

  expect(listRemarks(otherPhone)).toEqual(['edited']);
});

test('a pull that completes after sign-out stores nothing', async () => {
  await saveRemarks(otherPhone, 'original');
  await syncPhones(otherPhone);
  server.runBeforeNextResponse('GET', () => signOut(phone));

  await syncPhones(phone).catch(() => undefined);

  expect(listRemarks(phone)).toEqual([]);
});

test('a restored server gets the whole logbook again', async () => {
  await saveRemarks(phone, 'original');
  await syncPhones(phone);

  server.logbooks.restoreEmptyBackup();
  await syncPhones(phone, otherPhone);

  expect(listRemarks(otherPhone)).toEqual(['original']);
});

describe('with a recorded track', () => {
  const points = [{ timestampMs: 1, latitude: 51, longitude: -1, altitudeFt: 550, speedKt: 0 }];

  beforeEach(async () => {
    await phone.database.runTransaction((transaction) =>
      upsertTrack(transaction, { id: 'track-1', points, isPending: true }),
    );
    await phone.logbook.saveRecord('flight', { ...flight, trackId: 'track-1' });
  });

  test('it opens on another phone', async () => {
    await syncPhones(phone);

    expect(await loadTrack(otherPhone, 'track-1')).toEqual(points);
  });

  test('it stays pending if the quota is full', async () => {
    server.logbooks.quota.maxTrackCount = 0;

    await syncPhones(phone).catch(() => undefined);

    expect(await phone.logbook.listUnsentTrackIds()).toEqual(['track-1']);
  });

  test('it survives a restart', async () => {
    const { database } = await restartPhone(phone);

    expect(await selectTrackPoints(database, 'track-1')).toEqual(points);
  });

  test('it is removed at the launch after its flight is deleted', async () => {
    await phone.logbook.deleteRecord('flight', flight.id);

    const { database } = await restartPhone(phone);

    expect(await selectTrackPoints(database, 'track-1')).toBeNull();
  });

  test('it is kept while another phone could still restore its flight', async () => {
    await syncPhones(phone);
    await phone.logbook.deleteRecord('flight', flight.id);

    const { database } = await restartPhone(phone);

    expect(await selectTrackPoints(database, 'track-1')).toEqual(points);
  });
});

describe('with a flight over the quota', () => {
  beforeEach(async () => {
    server.logbooks.quota.maxRecordCount = 1;
    await saveRemarks(otherPhone, 'original');
    await phone.logbook.saveRecord('flight', buildFlight({ arrival: 'EGHA', remarks: 'excess' }));
    await syncPhones(otherPhone, phone).catch(() => undefined);
  });

  test('each sync reports it', async () => {
    await expect(syncPhones(phone)).rejects.toMatchObject({ code: 'record_quota_exceeded' });
  });

  test('it is sent once a deletion makes room', async () => {
    await phone.logbook.deleteRecord('flight', flight.id);

    await syncPhones(phone, otherPhone);

    expect(listRemarks(otherPhone)).toEqual(['excess']);
  });
});

describe('with one invalid flight', () => {
  beforeEach(async () => {
    await phone.logbook.saveRecord('flight', { ...flight, nightMinutes: 61 });
    await phone.logbook.saveRecord('flight', buildFlight({ remarks: 'valid' }));
    await syncPhones(phone, otherPhone);
  });

  test('the other flights sync', () => {
    expect(listRemarks(otherPhone)).toEqual(['valid']);
  });

  test('it stays on the phone, marked', () => {
    expect(phone.logbook.getStoredRecord(flight.id).sync).toEqual({
      status: 'rejected',
      fieldNames: ['nightMinutes'],
    });
  });
});

describe('after both phones edit one flight', () => {
  beforeEach(async () => {
    await saveRemarks(phone, 'original');
    await syncPhones(phone, otherPhone);
    await saveRemarks(phone, 'local');
    await saveRemarks(otherPhone, 'server');
    await syncPhones(otherPhone, phone);
  });

  test('both versions survive a restart', async () => {
    expect((await restartPhone(phone)).logbook.getStoredRecord(flight.id)).toMatchObject({
      record: { remarks: 'local' },
      sync: { status: 'conflict', serverChange: { record: { remarks: 'server' } } },
    });
  });

  test.each(['local', 'server'])('choosing the %s version puts it on both', async (choice) => {
    await phone.logbook.resolveConflict(flight.id, choice);
    await syncPhones(phone, otherPhone);

    expect([phone, otherPhone].map(listRemarks)).toEqual([[choice], [choice]]);
  });
});
