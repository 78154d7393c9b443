import { formatDate } from '../src/utils/time/plainDates';
import { buildFlight } from '../test/builders';
import { buildExpense } from '../test/pilotRecords';
import { getRelativeDate, openLogbookView } from './support/logbookViews';
import { expect, test } from './support/phone';

const FLIGHT_DATE = getRelativeDate(-40);

function buildPaidFlight() {
  return buildFlight({ date: FLIGHT_DATE, aircraftCostGbp: '150.00', landingFeesGbp: '10.00' });
}

test('a new expense raises the all-in cost per hour', async ({ openPhone }) => {
  const phone = await openLogbookView(openPhone, 'Costs', { flight: [buildPaidFlight()] });

  await phone.pressButton('Add expense');
  await phone.fillField('Amount', '£1,200');
  await phone.getControl('checkbox', 'Insurance').click();
  await phone.selectTab('Yearly');
  await phone.pressButton('Save expense');

  await expect(phone.getControl('button', 'Insurance £1,200')).toBeVisible();
  await expect(phone.getControl('group', 'All in £1,360 /h')).toBeVisible();
});

test('a changed amount leaves past payments alone', async ({ openPhone }) => {
  const expense = buildExpense({
    description: 'Group dues',
    date: getRelativeDate(-45),
    recurrence: 'monthly',
  });
  const phone = await openLogbookView(openPhone, 'Costs', { expense: [expense] });

  await phone.pressButton(/^Group dues/);
  await phone.fillField('Amount', '120');
  await phone.pressButton('Save expense');

  await expect(phone.getControl('button', /^Group dues.*£120$/)).toBeVisible();
  await expect(phone.getControl('button', 'Spent on flying £190')).toBeVisible();
});

test('a bar opens the flights and expenses of its month', async ({ openPhone }) => {
  const phone = await openLogbookView(openPhone, 'Costs', {
    flight: [buildPaidFlight()],
    expense: [buildExpense({ date: FLIGHT_DATE }), buildExpense({ date: getRelativeDate(-1) })],
  });
  const month = formatDate(FLIGHT_DATE, 'monthYear');

  await phone.pressButton(`${month} £255`);

  await expect(phone.getControl('button', /£\d+\.00$/)).toHaveText([
    /Popham → Sandown.*£160\.00/,
    /Dues.*£95\.00/,
  ]);
});

test('a flight with no cost lowers the cost per hour only once it is marked as free', async ({
  openPhone,
}) => {
  const phone = await openLogbookView(openPhone, 'Costs', {
    flight: [buildPaidFlight(), buildFlight({ date: FLIGHT_DATE })],
  });
  await expect(phone.getControl('group', 'Direct £160 /h')).toBeVisible();

  await phone.pressButton(/^1 flight has no cost/);
  await phone.pressSheetButton(/^There was nothing to pay/);

  await expect(phone.getControl('group', 'Direct £80 /h')).toBeVisible();
});

test('Undo restores a deleted expense', async ({ openPhone }) => {
  const phone = await openLogbookView(openPhone, 'Costs', {
    expense: [buildExpense({ description: 'Headset', date: FLIGHT_DATE })],
  });
  await phone.pressButton(/^Headset/);
  await phone.pressButton('Delete expense');
  await phone.getText('See what flying really costs').waitFor();

  await phone.pressButton('Undo');

  await expect(phone.getControl('button', 'Spent on flying £95')).toBeVisible();
});
