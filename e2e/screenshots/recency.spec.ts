import { getDemoEmail } from '../../dev/demoAccounts';
import { buildFlight } from '../../test/builders';
import { buildLicence, buildMedical, buildRating } from '../../test/pilotRecords';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { getRelativeDate, openLogbookView } from '../support/logbookViews';
import { test } from '../support/phone';

function buildRecentFlights(values = {}) {
  const date = getRelativeDate(-20);
  return [
    buildFlight({ date, blockMinutes: 660, dayTakeoffCount: 12, dayLandingCount: 12, ...values }),
    buildFlight({ date, capacity: 'put', trainingMark: 'refresher', ...values }),
  ];
}

test('first use', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await phone.selectTab('Recency');
  await captureScreen(phone, 'recency/licence');
  await phone.pressButton(/^PPL/);
  await captureScreen(phone, 'recency/empty');
  await phone.pressButton(/^Add your medical/);
  await phone.pressButton('Save');
  await captureScreen(phone, 'recency/form-invalid');
});

test('PPL', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.pressButton(/^Current for passengers/);
  await captureScreen(phone, 'recency/ppl');
  await scrollScreen(phone);
  await captureScreen(phone, 'recency/ppl-end');
  await phone.page.evaluate('previewServices.notifications.isPermitted = false');
  await phone.returnToForeground();
  await captureScreen(phone, 'recency/reminders-blocked');
  await phone.pressButton(/^The rules behind this/);
  await captureScreen(phone, 'recency/rules');
  await phone.pressSheetButton('Close');
  await phone.pressButton(/^Class 2 medical/);
  await captureScreen(phone, 'recency/form');
});

test('NPPL', async ({ openPhone }) => {
  const phone = await openLogbookView(openPhone, 'Recency', {
    flight: [
      ...buildRecentFlights({ aircraftClass: 'microlightThreeAxis' }),
      buildFlight({ date: getRelativeDate(-30) }),
    ],
    qualification: [
      buildLicence({ licenceType: 'nppl' }),
      buildRating({ aircraftClass: 'microlightThreeAxis', expiryDate: getRelativeDate(45) }),
      buildRating({ aircraftClass: 'microlightFlexwing', expiryDate: getRelativeDate(-45) }),
    ],
  });
  await phone.getText('Ready to be signed').waitFor();
  await captureScreen(phone, 'recency/ready');
  await phone.getControl('checkbox', 'SEP (land)').click();
  await captureScreen(phone, 'recency/no-expiry');
  await phone.getControl('checkbox', 'Flexwing microlight').click();
  await captureScreen(phone, 'recency/expired');
});

test('LAPL and student', async ({ openPhone }) => {
  const phone = await openLogbookView(openPhone, 'Recency', {
    flight: [
      ...buildRecentFlights({ blockMinutes: 45, aircraftCostGbp: '120.00' }),
      buildFlight({ date: getRelativeDate(-9), aircraftClass: null }),
    ],
    qualification: [
      buildLicence({ licenceType: 'lapl' }),
      buildMedical({ expiryDate: getRelativeDate(-1) }),
    ],
  });
  await phone.getText('SEP (land) recency').waitFor();
  await captureScreen(phone, 'recency/lapl');
  await phone.pressButton(/^LAPL/);
  await captureScreen(phone, 'recency/form-licence');
  await phone.selectTab('Student');
  await phone.pressButton('Save');
  await captureScreen(phone, 'recency/student');
});
