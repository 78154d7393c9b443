import { getDemoEmail } from '../../dev/demoAccounts';
import { buildFlight } from '../../test/builders';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { chooseFile, openLogbookMenuItem } from '../support/files';
import { createPilot, waitUntilBackedUp } from '../support/flights';
import { test } from '../support/phone';

const SPREADSHEET = `Date,A/C Type,Reg,Captain,From,To,P1,P/UT,Night,Ldgs,Cost,Weather
03/04/2026,C152,G-TEST,A Jones,EGHP,EGHP,,1:05,,6,£214.50,Hazy
11/04/2026,C152,G-TEST,Self,EGHP,EGHN,0:50,,,1,£125.00,CAVOK
11/04/2026,C152,G-TEST,Self,EGHN,EGHP,0:45,,1:45,one,£112.50,CAVOK
June,PA-28,G-DEMO,Self,EGHP,EGBP,0:55,,,1,£165.00,Showers
05/07/2026,PA-28,G-DEMO,Self,EGBP,EGHP,1:00,,,1,£180.00,
Total,,,,,,3:30,1:05,,10,£797.00,`;

test('import', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await phone.pressButton(/^Import a logbook/);
  await captureScreen(phone, 'import/start');
  await chooseFile(phone, 'My flying.csv', SPREADSHEET);
  await captureScreen(phone, 'import/preview');
  await scrollScreen(phone);
  await captureScreen(phone, 'import/preview-end');
  await phone.pressButton(/^Columns/);
  await captureScreen(phone, 'import/columns');
  await phone.pressButton('Done');
  await phone.pressButton('Import 4 flights');
  await captureScreen(phone, 'import/done');
  await openLogbookMenuItem(phone, /^Import/);
  await captureScreen(phone, 'import/last-import');
  await chooseFile(phone, 'My flying.csv', SPREADSHEET);
  await captureScreen(phone, 'import/up-to-date');
});

test('import in progress', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await phone.pressButton(/^Import a logbook/);
  const rows = '\n14/06/2026,G-TEST,SEP,EGHP,EGHN,0:50,1'.repeat(2000);
  await chooseFile(phone, 'My flying.csv', `Date,Reg,Class,From,To,P1,Ldgs${rows}`);
  // The save stalls when the preview's SQLite worker stops receiving messages.
  await phone.page.evaluate((maxMessageCount) => {
    const { postMessage } = Worker.prototype;
    let messageCount = 0;
    Worker.prototype.postMessage = function (...parameters) {
      if (messageCount++ < maxMessageCount) postMessage.apply(this, parameters);
    };
  }, 10);
  await phone.pressButton(/^Import 2,?000 flights/);
  await captureScreen(phone, 'import/progress');
});

test('import of an unusable file', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await phone.pressButton(/^Import a logbook/);
  await chooseFile(phone, 'My flying.xlsx', 'PK\x03\x04');
  await captureScreen(phone, 'import/refused');
  await chooseFile(phone, 'My flying.csv', 'When,Kite,Aloft\n14/06/2026,G-TEST,1:10');
  await captureScreen(phone, 'import/unmatched');
  await phone.pressButton('Match columns');
  await phone.pressButton(/^Aloft/);
  await captureScreen(phone, 'import/column-choice');
});

test('import of a file that leaves questions open', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await phone.pressButton(/^Import a logbook/);
  const rows = [...'ABCD'].map((letter) => `14/06/2026,G-TES${letter},EGHP local,0905,,1.30`);
  await chooseFile(
    phone,
    'Microlight training record, first year.csv',
    ['Date,Reg,Route,Off blocks (local),P1,P2', ...rows].join('\n'),
  );
  await captureScreen(phone, 'import/questions');
  await scrollScreen(phone, 480);
  await captureScreen(phone, 'import/questions-end');
});

test('export', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.getText('Popham → Sandown').waitFor();
  await openLogbookMenuItem(phone, /^Export/);
  await captureScreen(phone, 'export/pdf');
  await phone.getControl('checkbox', 'Pick dates').click();
  await phone.getControl('radio', /^Costs/).click();
  await captureScreen(phone, 'export/dates');
});

test('export after another phone deleted the only flight', async ({ openPhone }) => {
  const email = await createPilot({ flight: [buildFlight()] });
  const phone = await openPhone({ email, tab: 'Logbook' });
  await openLogbookMenuItem(phone, /^Export/);
  const otherPhone = await openPhone({ email, tab: 'Logbook' });
  await otherPhone.getText('Popham → Sandown').click();
  await otherPhone.pressButton('Delete flight');
  await otherPhone.getText('Your first flight goes here').waitFor();
  await waitUntilBackedUp(otherPhone);
  await phone.returnToForeground();
  await phone.getText('Nothing to export yet').waitFor();
  await captureScreen(phone, 'export/empty');
});
