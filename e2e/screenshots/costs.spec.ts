import { getDemoEmail } from '../../dev/demoAccounts';
import { buildAircraft, buildFlight } from '../../test/builders';
import { captureScreen, scrollScreen } from '../support/captureScreen';
import { getRelativeDate, openLogbookView } from '../support/logbookViews';
import { test } from '../support/phone';

test('no costs', async ({ openPhone }) => {
  const phone = await openPhone({ tab: 'Logbook' });
  await phone.selectTab('Costs');
  await captureScreen(phone, 'costs/empty');
  await phone.pressButton('Add an expense');
  await phone.pressButton('Save expense');
  await captureScreen(phone, 'costs/form-invalid');
});

test('cost summary', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.selectTab('Costs');
  await phone.getText('Where it went').waitFor();
  await captureScreen(phone, 'costs/summary');
  await phone.pressButton('12 months');
  await phone.getControl('radio', 'Month').click();
  await phone.pressButton('Earlier');
  await captureScreen(phone, 'costs/month');
  await phone.pressButton(/^Spent on flying/);
  await captureScreen(phone, 'costs/items');
  await phone.pressButton('Back');
  await phone.pressButton('Month');
  await phone.getControl('radio', 'All time').click();
  await captureScreen(phone, 'costs/all-time');
  await scrollScreen(phone);
  await captureScreen(phone, 'costs/summary-end');
});

test('expenses', async ({ openPhone }) => {
  const phone = await openPhone({ email: getDemoEmail('pilot'), tab: 'Logbook' });
  await phone.selectTab('Costs');
  await phone.pressButton(/^Show all/);
  await captureScreen(phone, 'costs/expenses');
  await phone.pressButton(/^Syndicate dues/);
  await phone.fillField('Amount', '105');
  await captureScreen(phone, 'costs/form');
  await scrollScreen(phone);
  await captureScreen(phone, 'costs/form-end');
});

test('flights without a cost', async ({ openPhone }) => {
  const date = getRelativeDate(-3);
  const phone = await openLogbookView(openPhone, 'Costs', {
    aircraft: [buildAircraft()],
    flight: [
      buildFlight({ date }),
      buildFlight({ date, aircraftCostGbp: '180.00', passengerContributionGbp: '60.00' }),
    ],
  });
  await phone.pressButton(/^1 flight has no cost/);
  await captureScreen(phone, 'costs/without-cost');
});
