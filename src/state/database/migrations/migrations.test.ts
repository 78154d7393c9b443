import { LOGBOOK_MIGRATION } from './001Logbook';
import { buildFlight } from '../../../../test/builders';
import { createTestServices } from '../../../../test/services';
import { Logbook } from '../../logbook/logbook';
import { createRuntime } from '../../runtime';
import { Database } from '../database';

async function upgradeFromVersion1(flight) {
  const services = createTestServices();
  const connection = await services.openConnection();
  await connection.execAsync([...LOGBOOK_MIGRATION, 'PRAGMA user_version = 1'].join(';'));
  await new Logbook(new Database(connection)).saveRecord('flight', flight);
  return createRuntime(services);
}

test('upgrading from version 1 keeps the logbook', async () => {
  const flight = buildFlight();

  const { logbook } = await upgradeFromVersion1(flight);

  expect(logbook.getRecords('flight')).toEqual([flight]);
});

test('upgrading from version 1 adds the recording tables', async () => {
  const { flightRecorder } = await upgradeFromVersion1(buildFlight());

  await expect(flightRecorder.listFixes()).resolves.toEqual([]);
});
