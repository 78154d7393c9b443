import { createReadingsFormValues, createReadingsSchema } from './readingsForm';
import { buildCharge } from '../../../test/syndicates';

function parseReadings(values) {
  const validValues = createReadingsFormValues({ meterStart: '101.20', meterEnd: '102.00' });
  return createReadingsSchema([buildCharge()]).safeParse({ ...validValues, ...values });
}

test('readings are accepted as typed', () => {
  expect(parseReadings({ meterStart: '3,412.6', meterEnd: '3413,8' }).data).toEqual({
    meterStart: '3412.60',
    meterEnd: '3413.80',
    airframeHours: null,
    fuelLitres: null,
    fuelPaidGbp: '0.00',
  });
});

test.each([
  [{ meterEnd: '' }, 'Enter a reading, like 3412.6'],
  [{ meterEnd: 'abc' }, 'Enter a reading, like 3412.6'],
  [{ meterEnd: '101.2' }, 'Must be more than the start'],
  [{ meterEnd: '1020' }, 'Over 24 hours after the start'],
  [{ meterStart: '101' }, 'You’ve already logged 100.0 → 101.2'],
  [{ airframeHours: '5001.2' }, 'Enter this flight’s hours, not the total'],
  [{ fuelPaidGbp: '40000' }, 'That’s too large'],
])('%j is refused with "%s"', (values, message) => {
  expect(parseReadings(values).error.issues).toMatchObject([{ message }]);
});
