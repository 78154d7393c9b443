import { buildFlight } from '../../../test/builders';
import { createGuestPhone, restartPhone } from '../../../test/phones';

let phone;

beforeEach(async () => {
  phone = await createGuestPhone();
});

async function countWrittenRows() {
  const [{ rowCount }] = await phone.database.selectRows('SELECT total_changes() AS rowCount');
  return rowCount;
}

test('flights are listed newest first', async () => {
  for (const date of ['2026-02-01', '2026-03-01', '2026-01-01'])
    await phone.logbook.saveRecord('flight', buildFlight({ date }));

  expect(phone.logbook.getRecords('flight').map(({ date }) => date)).toEqual([
    '2026-03-01',
    '2026-02-01',
    '2026-01-01',
  ]);
});

test('saving one flight writes one row', async () => {
  await phone.logbook.saveRecord('flight', buildFlight());
  const previousRowCount = await countWrittenRows();

  await phone.logbook.saveRecord('flight', buildFlight());

  expect((await countWrittenRows()) - previousRowCount).toBe(1);
});

test('a failed transaction leaves no flight in memory or on disk', async () => {
  const flight = buildFlight();

  await phone.database
    .runTransaction(async (transaction) => {
      await phone.logbook.writeChanges(transaction, [
        { kind: 'flight', id: flight.id, record: flight },
      ]);
      throw new Error('Disk full');
    })
    .catch(() => undefined);

  expect(
    [phone, await restartPhone(phone)].map(({ logbook }) => logbook.getRecords('flight')),
  ).toEqual([[], []]);
});
