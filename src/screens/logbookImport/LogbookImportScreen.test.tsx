import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../test/renderApp';

async function chooseFile(text, overrides = {}) {
  const { services, runtime } = await renderApp({ tab: 'Logbook' });
  services.files.pickFile.mockResolvedValue({
    name: 'logbook.csv',
    sizeBytes: text.length,
    readBytes: async () => new Uint8Array(Buffer.from(text)),
    ...overrides,
  });
  await pressButton(/^Import a logbook/);
  await pressButton('Choose a file');
  return runtime;
}

async function importFlight({ logbook }) {
  await pressButton('Import 1 flight');
  await screen.findAllByText('1 flight imported');
  return logbook.getRecords('flight')[0];
}

test('the pilot can answer that the month comes first', async () => {
  const runtime = await chooseFile('Date,Total\n03/04/2026,1');

  await pressControl('tab', '4 Mar 2026');

  expect((await importFlight(runtime)).date).toBe('2026-03-04');
});

test('the pilot can match a column with an unknown heading', async () => {
  const runtime = await chooseFile('Date,Reg,Aloft\n2026-04-03,G-TEST,1:10');

  await pressButton('Match columns');
  await pressButton(/^Aloft/);
  await pressControl('checkbox', 'Total time');
  await pressButton('Done');

  expect((await importFlight(runtime)).blockMinutes).toBe(70);
});

test('the pilot can set the class of a new aircraft', async () => {
  const runtime = await chooseFile('Date,Reg,Total\n2026-04-03,G-TEST,1');

  await pressButton(/^G-TEST/);
  await pressControl('radio', 'SEP (land)');

  expect((await importFlight(runtime)).aircraftClass).toBe('sep');
});

test('a file over 20 MB is refused without being read', async () => {
  const readBytes = jest.fn();

  await chooseFile('', { sizeBytes: 21_000_000, readBytes });

  expect(await screen.findByText('That file is too big')).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file that cannot be read is reported', async () => {
  await chooseFile('', { readBytes: () => Promise.reject(new Error('not downloaded')) });

  expect(await screen.findByText('That file didn’t open')).toBeOnTheScreen();
});

test('a failed import can be tried again', async () => {
  const runtime = await chooseFile('Date,Total\n2026-04-03,1');
  jest.spyOn(runtime.logbook, 'writeChanges').mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Import 1 flight');
  await screen.findByText(/couldn’t be saved/);

  expect((await importFlight(runtime)).blockMinutes).toBe(60);
});

test('the same file is read with the earlier answers, and so adds nothing', async () => {
  const runtime = await chooseFile('Date,Hours\n03/04/2026,1');
  await pressControl('tab', '4 Mar 2026');
  await importFlight(runtime);

  await pressButton('More options');
  await pressButton(/^Import a logbook/);
  await pressButton('Choose a file');

  expect(await screen.findByText('You’re up to date')).toBeOnTheScreen();
});
