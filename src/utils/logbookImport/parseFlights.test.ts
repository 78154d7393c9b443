import Papa from 'papaparse';

import { importText } from '../../../test/logbookFiles';

function importRow(values, choices) {
  return importText(Papa.unparse([{ Date: '2026-06-14', Reg: 'G-TEST', ...values }]), choices);
}

test.each([
  [
    'the stated total is preferred to the clock times',
    { Out: '0900', In: '1010', Total: '1:00' },
    { blockMinutes: 60 },
  ],
  [
    'an arrival before the departure is on the next day',
    { Out: '2330', In: '0040' },
    { blockMinutes: 70, onBlocksAt: '2026-06-15T00:40:00Z' },
  ],
  [
    'times of 00:00 beside recorded times are left out',
    { Out: '09:05', 'Take-off time': '00:00', 'Landing time': '10:10', In: '00:00' },
    { takeoffAt: null, onBlocksAt: null, blockMinutes: 65 },
  ],
  [
    'clock times saved as numbers regain their zeros',
    { Departure: '9.3', 'On blocks': '11' },
    { offBlocksAt: '2026-06-14T09:30:00Z', blockMinutes: 90 },
  ],
  [
    'the instructor is the captain of a lesson',
    { Dual: '1', 'PIC name': 'A Student', 'Instructor name': 'A Jones' },
    { captain: 'A Jones' },
  ],
  ['hours and minutes columns are added', { Hrs: '1', Mins: '25' }, { blockMinutes: 85 }],
  ['day and night time are added', { Day: '0:20', Night: '0:30' }, { blockMinutes: 50 }],
  ['a tick gives the role', { Total: '1', Dual: 'x' }, { capacity: 'put' }],
  [
    'a P1 column of names gives the captain',
    { P1: 'A Jones', Dual: '1:00' },
    { captain: 'A Jones' },
  ],
  [
    'T/O and To are told apart by their values',
    { Total: '1', 'T/O': '2', To: 'EGHN' },
    { dayTakeoffCount: 2, arrival: 'EGHN' },
  ],
  [
    'a route gives its ends',
    { Total: '1', Route: 'Old Sarum - Lee-on-Solent' },
    { departure: 'Old Sarum', arrival: 'Lee-on-Solent' },
  ],
  [
    'a route with turning points joins the remarks',
    { Total: '1', Route: 'EGHP SAM EGHN' },
    { arrival: 'EGHN', remarks: 'EGHP SAM EGHN' },
  ],
  [
    'a total cost includes the landing fee',
    { Total: '1', 'Landing fee': '15', 'Total cost': '165' },
    { aircraftCostGbp: '150.00', landingFeesGbp: '15.00' },
  ],
  ['fuel without a currency is not a cost', { Total: '1', Fuel: '40' }, { fuelCostGbp: null }],
  [
    'remarks that start with Total do not make a totals row',
    { Total: '1', Remarks: 'Total' },
    { remarks: 'Total' },
  ],
])('%s', (_, values, expected) => {
  expect(importRow(values)).toMatchObject({ flights: [expected], issues: [] });
});

test.each([
  ['unreadableValue', { Total: '1', Ldgs: 'lots' }, { dayLandingCount: 0 }],
  ['unreadableAmount', { Total: '1', Cost: '€120' }, { aircraftCostGbp: null }],
  ['aboveTotal', { Total: '1', Night: '2' }, { nightMinutes: 60 }],
  ['p1AndDual', { Total: '1', PIC: '1', Dual: '1' }, { capacity: 'put' }],
  ['roleTimeDiffers', { Total: '2', PIC: '1' }, { blockMinutes: 120 }],
  ['derivedTotal', { Total: '', Out: '0900', In: '1000' }, { blockMinutes: 60 }],
  ['doubtfulClockTimes', { Out: '11:03', In: '00:00' }, { blockMinutes: 777 }],
  ['noDuration', { Total: '', Ldgs: '1' }, { blockMinutes: 0 }],
  ['futureDate', { Date: '2062-06-14', Total: '1' }, { date: '2062-06-14' }],
  ['shortened', { Total: '1', Captain: `${'a'.repeat(99)}😀` }, { captain: 'a'.repeat(99) }],
])('a flight is kept and flagged as %s', (reason, values, expected) => {
  expect(importRow(values)).toMatchObject({
    flights: [expected],
    issues: [{ lineNumber: 2, isSkipped: false, reason }],
  });
});

test.each([
  ['noDate', { Date: '', Total: '1' }],
  ['unreadableDate', { Date: '31/02/2026', Total: '1' }],
  ['noDuration', { Total: '' }],
  ['broughtForward', { Reg: 'Brought forward', Total: '12:00' }],
])('a row is skipped and reported as %s', (reason, values) => {
  expect(importRow(values)).toMatchObject({
    flights: [],
    issues: [{ lineNumber: 2, isSkipped: true, reason }],
  });
});

test('no landing is assumed by default', () => {
  expect(importRow({ Total: '1' }).flights[0].dayLandingCount).toBe(0);
});

test('one landing is assumed if the pilot chooses it', () => {
  expect(importRow({ Total: '1' }, { assumesOneLanding: true }).flights[0].dayLandingCount).toBe(1);
});
