import { assignField, matchColumns } from './columnMatching';

function matchHeadings(...columns) {
  return matchColumns(
    columns.map(([heading, ...sampleValues]) => ({ groupHeading: '', heading, sampleValues })),
  );
}

test('a running total is not taken for the flight time', () => {
  expect(
    matchHeadings(['Hours', '1.2'], ['Total time', '1.2', '2.1', '3.4', '4.4', '5.3']),
  ).toEqual(['total', null]);
});

test('a time after each place is a clock time', () => {
  const fields = matchHeadings(
    ['From', 'EGHP'],
    ['Time', '09:05'],
    ['To', 'EGHN'],
    ['Time', '10:17'],
  );

  expect(fields).toEqual(['departure', 'offBlocks', 'arrival', 'onBlocks']);
});

test('assigning a field clears the column that had it', () => {
  expect(assignField(['date', 'total', null], 2, 'total')).toEqual(['date', null, 'total']);
});
