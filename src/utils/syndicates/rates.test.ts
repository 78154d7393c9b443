import { getCorrectedRate, getHourlyRate } from './rates';
import { buildCharge, buildSyndicate } from '../../../test/syndicates';

const SYNDICATE = buildSyndicate({
  hourlyRateGbp: '200.00',
  formerRates: [
    { hourlyRateGbp: '150.00', lastDate: '2027-01-02' },
    { hourlyRateGbp: '160.00', lastDate: '2027-01-07' },
  ],
});

test.each([
  ['2027-01-02', '150.00'],
  ['2027-01-03', '160.00'],
  ['2027-01-08', '200.00'],
])('the rate on %s is £%s', (date, expectedRate) => {
  expect(getHourlyRate(SYNDICATE, date)).toBe(expectedRate);
});

test.each([
  ['2027-01-06', '100.00'],
  ['2027-01-08', '200.00'],
])('a £100 flight moved from 7 January to %s has the rate £%s', (date, expectedRate) => {
  const charge = buildCharge({ date: '2027-01-07', hourlyRateGbp: '100.00' });

  expect(getCorrectedRate(SYNDICATE, charge, date)).toBe(expectedRate);
});
