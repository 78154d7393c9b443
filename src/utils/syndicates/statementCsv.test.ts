import { formatStatementCsv } from './statementCsv';
import { buildCharge } from '../../../test/syndicates';

function formatRow(name, charge) {
  return formatStatementCsv([{ pilot: { id: 'pilot', name }, charges: [charge] }]).split('\r\n')[1];
}

test('a credit is a negative number', () => {
  expect(formatRow('Ben', buildCharge({ fuelLitres: '100.00', fuelPaidGbp: '200.50' }))).toBe(
    'Ben,2027-01-08,G-TEST,100,101.2,1.2,150,180,100,200.5,-20.5',
  );
});

test('a name that looks like a formula stays text', () => {
  expect(formatRow('=1+1', buildCharge())).toMatch(/^"'=1\+1",/);
});
