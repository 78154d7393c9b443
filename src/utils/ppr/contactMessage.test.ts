import { buildEmailUrl, composeDetails, getFormUrlValues } from './contactMessage';
import { fillFormUrl } from './formUrl';
import { buildFormValues } from '../../../test/pprs';

test('the details of an overnight visit name both days', () => {
  expect(composeDetails('ppr', buildFormValues({ nightCount: 1 })).split('\n')).toEqual([
    'Arrive (UK time): Sat 9 Jan 10:35',
    'Depart (UK time): Sun 10 Jan 14:00',
    'From: Popham',
    'Aircraft: G-ABCD PA-28',
    'On board: 2',
    'Pilot: Amy Johnson',
    'Mobile: 07700 900123',
  ]);
});

test('typed text adds no field to the email', () => {
  const url = buildEmailUrl(
    'tower@example.com',
    'ppr',
    buildFormValues({ notes: '&bcc=eve@example.com' }),
  );
  expect(url.match(/[?&]\w+=/g)).toEqual(['?subject=', '&body=']);
});

test('a form URL receives percent-encoded values', () => {
  const values = buildFormValues({
    pilotName: 'Amy & Jim {pob}',
    registration: 'gabcd',
    arrivalTime: '9:05',
  });
  expect(
    fillFormUrl(
      'https://a.example/?n={name}&r={registration}&t={eta}',
      getFormUrlValues(values, ''),
    ),
  ).toBe('https://a.example/?n=Amy%20%26%20Jim%20%7Bpob%7D&r=G-ABCD&t=09%3A05');
});
