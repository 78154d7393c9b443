import { formatDate } from '../src/utils/time/plainDates';
import { buildAircraft, buildFlight } from '../test/builders';
import { buildLicence } from '../test/pilotRecords';
import { getRelativeDate, openLogbookView } from './support/logbookViews';
import { expect, test } from './support/phone';

function buildTwoCircuits() {
  return buildFlight({
    date: getRelativeDate(-10),
    dayTakeoffCount: 2,
    dayLandingCount: 2,
    aircraftCostGbp: '150.00',
  });
}

test('a licence and an expiry date give the missing hours and their cost', async ({
  openPhone,
}) => {
  const phone = await openLogbookView(openPhone, 'Recency', { flight: [buildTwoCircuits()] });

  await phone.pressButton(/^PPL/);
  await phone.pressButton('Add expiry date');
  await phone.pressButton('Expiry date, as printed');
  await phone.getControl('radio', formatDate(getRelativeDate(0), 'full')).click();
  await phone.pressButton('Save');

  await expect(phone.getText(/^To revalidate by experience, fly 11:00 more/)).toBeVisible();
  await expect(phone.getText('About £1,650 at your usual rate.')).toBeVisible();
});

test('logging a third circuit makes the pilot current', async ({ openPhone }) => {
  const phone = await openLogbookView(openPhone, 'Recency', {
    aircraft: [buildAircraft()],
    flight: [buildTwoCircuits()],
    qualification: [buildLicence()],
  });
  await phone.getText('Needs 1 take-off and landing').waitFor();

  await phone.pressButton('Add a flight');
  await phone.pressButton('To');
  await phone.pressSheetButton(/^Popham/);
  await phone.pressButton('Just enter a duration');
  await phone.fillField('Flight time', '0:45');
  await phone.pressButton('Save flight');

  await expect(phone.getText('Current by day')).toBeVisible();
});
