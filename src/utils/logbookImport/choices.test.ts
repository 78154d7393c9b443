import { importText } from '../../../test/logbookFiles';

function importTotals(...totals) {
  return importText(`Date,Total\n${totals.map((total) => `2026-06-14,${total}`).join('\n')}`);
}

test('one month-first date decides the order of the whole file', () => {
  const { flights, openQuestions } = importText('Date,Total\n03/04/2026,1\n04/13/2026,1');

  expect(flights[0].date).toBe('2026-03-04');
  expect(openQuestions.dateOrder).toBeUndefined();
});

test('the date order is asked, with day first offered, if no date decides it', () => {
  const { flights, openQuestions } = importText('Date,Total\n03/04/2026,1');

  expect(flights[0].date).toBe('2026-04-03');
  expect(openQuestions.dateOrder).toBe('03/04/2026');
});

test.each([
  ['hours', ['1.75', '1']],
  ['minutes', ['105', '60']],
  ['fractions of a day', ['0.072916667', '0.041666667']],
])('totals in %s are recognised', (_, totals) => {
  expect(importTotals(...totals).flights).toMatchObject([
    { blockMinutes: 105 },
    { blockMinutes: 60 },
  ]);
});

test.each([
  [['1.30', '0.45'], '1.30'],
  [['1.0', '1.3', '0.4'], '1.3'],
  [['1.3', '0.8'], undefined],
])('the unit of the totals %j is asked with the example %s', (totals, expected) => {
  expect(importTotals(...totals).openQuestions.durationUnit).toBe(expected);
});

test('times headed as local are converted from UK time', () => {
  const { flights } = importText(
    'Date,Off blocks (local),On blocks (local)\n2026-07-02,00:30,01:30',
  );

  expect(flights).toMatchObject([{ date: '2026-07-01', offBlocksAt: '2026-07-01T23:30:00Z' }]);
});

test('rows without a stated duration have no say in its unit', () => {
  const { flights } = importText(
    'Date,Off blocks,On blocks,Total\n14/06/2026,0905,1017,\n15/06/2026,0900,0948,0.48',
  );

  expect(flights.map(({ blockMinutes }) => blockMinutes)).toEqual([72, 48]);
});
