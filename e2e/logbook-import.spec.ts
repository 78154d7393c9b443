import { readFileSync } from 'node:fs';

import { chooseFile, openLogbookMenuItem, readSharedFile } from './support/files';
import { createPilot } from './support/flights';
import { expect, test } from './support/phone';
import { callApi, createUniqueEmail } from './support/server';
import { getDemoEmail } from '../dev/demoAccounts';
import { buildFlight } from '../test/builders';

const SPREADSHEET = readFileSync('test/logbooks/spreadsheet.csv', 'utf8');

async function importFile(phone, content, flightCount) {
  await phone.pressButton(/^Import a logbook/);
  await chooseFile(phone, 'logbook.csv', content);
  await phone.pressButton(`Import ${flightCount} flights`);
  await phone.getControl('button', 'More options').waitFor();
}

async function listServerRecordKinds({ session }) {
  const { changes } = await callApi('GET', '/logbook/changes?sinceRevision=0', { session });
  return changes.map((change) => change.kind);
}

test('an offline import reaches the server, with its flagged flight', async ({ openPhone }) => {
  const phone = await openPhone({ email: createUniqueEmail(), tab: 'Logbook' });
  const impossibleRow = `04/11/2026,C152,G-TEST,${'x'.repeat(200)},EGHP,EGHP,25:00,,1,,3,1,99999,-5,`;
  await phone.goOffline();

  await importFile(phone, SPREADSHEET + impossibleRow, 3);
  await phone.goOnline();

  await expect
    .poll(() => listServerRecordKinds(phone))
    .toEqual(['aircraft', 'aircraft', 'flight', 'flight', 'flight']);
});

test('an import can be undone after a restart', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await importFile(phone, SPREADSHEET, 2);
  await phone.restartApp();
  await phone.selectTab('Logbook');

  await openLogbookMenuItem(phone, /^Import/);
  await phone.pressButton('Undo this import');
  await phone.pressSheetButton('Remove flights');
  await phone.pressButton('Back');

  await expect(phone.getText('Your first flight goes here')).toBeVisible();
});

test('importing the exported flights adds nothing', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await importFile(phone, SPREADSHEET, 2);
  await openLogbookMenuItem(phone, /^Export/);
  await phone.getControl('radio', /^Flights/).click();
  const exportedText = await readSharedFile(phone, 'Share flights');
  await phone.pressButton('Close');

  await openLogbookMenuItem(phone, /^Import/);
  await chooseFile(phone, 'flights.csv', exportedText);

  await expect(phone.getText('You’re up to date')).toBeVisible();
});

test('long remarks add no sheet to the printed pages', async ({ openPhone, page }) => {
  const remarks = ['W'.repeat(4000), 'LONG CROSSWIND LEG '.repeat(210), 'a\n'.repeat(2000)];
  const flight = Array.from({ length: 40 }, (_, index) =>
    buildFlight({ remarks: remarks[index % 13] ?? '', captain: 'Long name '.repeat(10) }),
  );
  const phone = await openPhone({ email: await createPilot({ flight }), tab: 'Logbook' });
  await phone.getText('Popham → Sandown').waitFor();
  await openLogbookMenuItem(phone, /^Export/);

  await page.setContent(await readSharedFile(phone, 'Share PDF'));
  const pdf = await page.pdf({ preferCSSPageSize: true });

  const sheetCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  await expect(page.getByText('Pilot’s signature')).toHaveCount(sheetCount);
});

test('a recorded flight shares its track as GPX', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.getControl('img', 'Has a GPS track').first().click();

  expect(await readSharedFile(phone, 'Share track as GPX')).toMatch(
    /<trkpt lat="5\d\.\d+" lon="-\d\.\d+">/,
  );
});
