import { broughtForwardFormSchema, getBroughtForwardFormValues } from './broughtForwardForm';
import { buildBroughtForward } from '../../../test/pilotRecords';

function parseForm(values) {
  return broughtForwardFormSchema.safeParse({
    ...getBroughtForwardFormValues({ asAtDate: '2025-12-31', p1Minutes: 600 }),
    ...values,
  });
}

test('an unedited form gives back its record', () => {
  const record = buildBroughtForward({ nightMinutes: 431, dayLandingCount: 1204 });

  expect({
    id: record.id,
    ...broughtForwardFormSchema.parse(getBroughtForwardFormValues(record)),
  }).toEqual(record);
});

test('a landing count may have a thousands separator', () => {
  expect(parseForm({ dayLandingCount: '1,204' }).data.dayLandingCount).toBe(1204);
});

test.each([
  ['p1Minutes', '', 'Enter your hours'],
  ['p1Minutes', '10:75', 'Enter a time, like 1:05 or 1.1'],
  ['nightMinutes', '10:01', 'More than your total time'],
  ['instructorMinutes', '11', 'More than your P1 time'],
  ['dayLandingCount', '1.5', 'Enter a whole number'],
])('%s of "%s" is refused', (name, text, message) => {
  expect(parseForm({ [name]: text }).error.issues).toMatchObject([{ path: [name], message }]);
});
