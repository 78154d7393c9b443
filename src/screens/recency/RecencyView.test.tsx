import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildFlight } from '../../../test/builders';
import {
  buildBroughtForward,
  buildLicence,
  buildMedical,
  buildRating,
} from '../../../test/pilotRecords';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { createTestServices } from '../../../test/services';

const TWELVE_HOURS = [
  buildFlight({ date: '2027-01-02', blockMinutes: 660, dayTakeoffCount: 12, dayLandingCount: 12 }),
  buildFlight({ capacity: 'put', trainingMark: 'refresher' }),
];

async function openRecency(records, options = {}) {
  const app = await renderApp({ tab: 'Logbook', records, ...options });
  await pressControl('tab', 'Recency');
  await screen.findByText('Documents');
  return app;
}

test('meeting the hours reads "Ready to be signed"', async () => {
  await openRecency({ flight: TWELVE_HOURS, qualification: [buildLicence(), buildRating()] });

  expect(screen.getByText('Ready to be signed')).toBeOnTheScreen();
});

test.each([
  ['a student', [buildLicence({ licenceType: 'student' })]],
  ['an expired rating', [buildLicence(), buildRating({ expiryDate: '2027-01-07' })]],
  [
    'a LAPL with an expired medical',
    [buildLicence({ licenceType: 'lapl' }), buildMedical({ expiryDate: '2027-01-07' })],
  ],
])('nothing reads as current for %s', async (_, qualification) => {
  await openRecency({ flight: TWELVE_HOURS, qualification });

  expect(screen.queryAllByText(/^Current|^Ready/)).toEqual([]);
});

test('brought-forward totals count towards no requirement', async () => {
  await openRecency({
    broughtForward: [buildBroughtForward({ asAtDate: '2027-01-07', aircraftClass: 'sep' })],
    qualification: [buildLicence(), buildRating()],
  });

  expect(screen.getByRole('button', { name: 'Flight time 0:00 of 12:00' })).toBeOnTheScreen();
});

test('"Set class" lists the flights that have no saved aircraft', async () => {
  const flight = [buildFlight({ registration: '', aircraftClass: null })];
  await openRecency({ flight, qualification: [buildLicence()] });

  await pressButton('Set class');

  expect(await screen.findByText('Flights without a class')).toBeOnTheScreen();
});

test('saving a medical schedules its reminders', async () => {
  const { services } = await openRecency({ qualification: [buildLicence()] });

  await pressButton(/^Add your medical/);
  await pressControl('checkbox', 'LAPL medical');
  await pressButton('Expiry date, as printed');
  await fillField('Date picker', '2027-01-31');
  await pressButton('Save');

  await waitFor(() =>
    expect(services.notifications.scheduled.map(({ title }) => title)).toEqual([
      'LAPL medical expires in 7 days',
      'LAPL medical expires today',
    ]),
  );
});

test('turning a reminder off cancels it', async () => {
  const { services } = await openRecency({ qualification: [buildLicence(), buildMedical()] });
  await waitFor(() => expect(services.notifications.scheduled).toHaveLength(4));

  await pressButton(/^Class 2 medical/);
  fireEvent(await screen.findByLabelText('Remind me'), 'valueChange', false);
  await pressButton('Save');

  await waitFor(() => expect(services.notifications.scheduled).toEqual([]));
});

test('allowing notifications schedules the blocked reminders', async () => {
  const services = createTestServices();
  services.notifications.isPermitted = false;
  await openRecency({ qualification: [buildLicence(), buildMedical()] }, { services });

  services.notifications.isPermitted = true;
  await pressButton('Allow');

  await waitFor(() => expect(services.notifications.scheduled).toHaveLength(4));
});
