import { importBytes, importText } from '../../../test/logbookFiles';

const HEADER = 'Date,Reg,Total,Ldgs,Cost,Remarks';
const FIRST_ROW = '14/06/2026,G-TEST,1.2,1,1234.50,"Lunch, then home"';
const SECOND_ROW = '03/07/2026,G-TEST,0.8,3,120.00,Circuits';
const CLEAN_TEXT = `${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}\n`;

const EXPECTED_RESULT = {
  issues: [],
  flights: [
    {
      date: '2026-06-14',
      registration: 'G-TEST',
      blockMinutes: 72,
      aircraftCostGbp: '1234.50',
      remarks: 'Lunch, then home',
    },
    { date: '2026-07-03', blockMinutes: 48, dayLandingCount: 3 },
  ],
};

function replaceDelimiter(delimiter) {
  return CLEAN_TEXT.replace(/,(?! then)/g, delimiter);
}

test.each(
  Object.entries({
    'semicolons and decimal commas': replaceDelimiter(';').replace(/\./g, ','),
    tabs: replaceDelimiter('\t'),
    'spaces around cells': replaceDelimiter(' , '),
    'a byte order mark': `\uFEFF${CLEAN_TEXT}`,
    'mixed line ends': `${HEADER}\r\n${FIRST_ROW}\r${SECOND_ROW}`,
    'other letter case': CLEAN_TEXT.replace(HEADER, HEADER.toUpperCase()).replace(
      'G-TEST',
      'gtest',
    ),
    'title rows': `My logbook\nExported,01/08/2026\n\n${CLEAN_TEXT}`,
    'empty rows': `${HEADER}\n,,,,,\n${FIRST_ROW}\n  \n${SECOND_ROW}\n\n`,
    'a units row': `${HEADER}\n,,hours,,£,\n${FIRST_ROW}\n${SECOND_ROW}`,
    'a repeated header': `${HEADER}\n${FIRST_ROW}\n${HEADER}\n${SECOND_ROW}`,
    'a totals row': `${CLEAN_TEXT}Total,,2.0,4,1354.50,`,
    'an unlabelled totals row': `${CLEAN_TEXT},,2.0,4,£1354.50,`,
    'an unknown heading above the dates': CLEAN_TEXT.replace('Date', 'When'),
    'a ditto mark': CLEAN_TEXT.replace('G-TEST,0.8', '"""",0.8'),
    'a formatted amount': CLEAN_TEXT.replace('1234.50', '"£1,234.50"'),
  }),
)('a file with %s gives the result of the clean file', (_, text) => {
  expect(importText(text)).toMatchObject(EXPECTED_RESULT);
});

test('pounds in a Windows-1252 file are read', () => {
  const text = CLEAN_TEXT.replace('1234.50', '"£1,234.50"').replace('Cost', 'Cost (£)');

  expect(importBytes(Buffer.from(text, 'latin1'))).toMatchObject(EXPECTED_RESULT);
});

test('text in a Windows-1252 file that cannot be decoded is flagged', () => {
  const { issues } = importBytes(Buffer.from(CLEAN_TEXT.replace('Circuits', 'Café'), 'latin1'));

  expect(issues).toMatchObject([{ lineNumber: 3, reason: 'unreadableCharacters' }]);
});

test('an unmatched quote does not absorb the following rows', () => {
  const { flights, issues } = importText(
    `${HEADER}\n13/06/2026,G-TEST,1,1,0,"Gusty\n${FIRST_ROW}\n${SECOND_ROW}`,
  );

  expect(flights).toHaveLength(3);
  expect(issues).toMatchObject([{ lineNumber: 2, reason: 'strayQuote' }]);
});

test('line numbers count empty lines and line breaks in cells', () => {
  const { issues } = importText(
    `${HEADER}\n\n13/06/2026,G-TEST,1,1,0,"One\nTwo"\n31/06/2026,G-TEST,1,1,0,`,
  );

  expect(issues).toMatchObject([{ lineNumber: 5, reason: 'unreadableDate' }]);
});

test('a file without headings keeps its first row once the columns are matched', () => {
  const fields = ['date', 'registration', 'total', 'landings', 'aircraftCostGbp', 'remarks'];

  expect(importText(`${FIRST_ROW}\n${SECOND_ROW}`, { fields })).toMatchObject(EXPECTED_RESULT);
});

test.each([
  ['workbook', 'PK\x03\x04'],
  ['workbook', '\xD0\xCF\x11\xE0'],
  ['pdf', '%PDF-1.7'],
  ['utf16', '\xFF\xFED\0'],
  ['notALogbook', '<?xml version="1.0"?><gpx/>'],
  ['notALogbook', 'Name,Phone\nA Jones,07700 900123'],
  ['noFlights', HEADER],
  ['noFlights', ''],
])('the refusal %s is given for %j', (refusalReason, text) => {
  expect(importBytes(Buffer.from(text, 'latin1'))).toEqual({ refusalReason });
});

test('a file over 20 MB is refused', () => {
  expect(importBytes(new Uint8Array(20 * 1024 * 1024 + 1))).toEqual({ refusalReason: 'tooLarge' });
});

test('a file of 50,001 rows is refused', () => {
  expect(importText(`Date,Total\n${'2026-06-14,1\n'.repeat(50_001)}`)).toEqual({
    refusalReason: 'tooManyRows',
  });
});

test('a file of 50,000 rows keeps every row and its line number', () => {
  const { flights, issues } = importText(`Date,Total\n${'2026-06-14,"1"\n'.repeat(49_999)}soon,1`);

  expect(flights).toHaveLength(49_999);
  expect(issues).toMatchObject([{ lineNumber: 50_001 }]);
});

test('a subheading may start with a digit', () => {
  const { flights } = importText(
    'Date,Aircraft,,Hours,\n,Type,Registration,1st pilot,Dual\n14/06/2026,C152,G-TEST,1:05,',
  );

  expect(flights).toMatchObject([{ registration: 'G-TEST', capacity: 'p1', blockMinutes: 65 }]);
});

test('each pair of hours and minutes columns is one duration', () => {
  const { flights } = importText(
    'Date,Dual,,Solo,,Reg,Type\n,Hrs,Mins,Hrs,Mins\n14/06/2026,1,5,,\n15/06/2026,,,,45',
  );

  expect(flights).toMatchObject([
    { capacity: 'put', blockMinutes: 65 },
    { capacity: 'p1', blockMinutes: 45 },
  ]);
});
