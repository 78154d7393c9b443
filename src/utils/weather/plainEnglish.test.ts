import { describeMetar, describeTaf } from './plainEnglish';
import { describeReportCode } from './weatherCodes';
import { buildElements, buildMetar, buildTaf, WEATHER_NOW_MS } from '../../../test/weather';
import { DEFAULT_UNITS } from '../format/units';

function describePeriod(period) {
  return describeTaf(buildTaf(period), DEFAULT_UNITS, WEATHER_NOW_MS)[0];
}

test.each([
  ['-SHRA', 'Light rain showers'],
  ['+TSRAGR', 'Thunderstorm with heavy rain and hail'],
  ['VCSH', 'Showers nearby'],
  ['VCTS', 'Thunderstorm nearby'],
  ['FZFG', 'Freezing fog'],
  ['3000SW', 'Visibility 3,000 m to the SW'],
  ['NSW', 'No significant weather'],
  ['RAZZ', 'RAZZ'],
])('%s is worded as "%s"', (code, expected) => {
  expect(describeReportCode(code)).toBe(expected);
});

test('a METAR has a sentence for each element', () => {
  expect(describeMetar(buildMetar(), DEFAULT_UNITS, WEATHER_NOW_MS)).toEqual([
    {
      heading: 'At 11:50 UTC',
      sentences: [
        'Wind 280° 14 kt',
        'Visibility 10+ km',
        'Scattered cloud at 2,800 ft',
        'Temperature 7 °C',
        'Dew point 0 °C',
        'QNH 1020 hPa',
      ],
    },
  ]);
});

test.each([
  [{}, 'From 12:00 UTC'],
  [{ probabilityPercent: 40 }, '40% chance, 12:00 to 21:00 UTC'],
  [{ change: 'TEMPO', probabilityPercent: 30 }, '30% chance at times, 12:00 to 21:00 UTC'],
  [{ change: 'BECMG', endsAt: '2027-01-09T01:00:00Z' }, 'Becoming, 12:00 to Sat 01:00 UTC'],
])('the TAF period %j is headed "%s"', (period, expected) => {
  expect(describePeriod(period).heading).toBe(expected);
});

test('a cloud layer without a height says so', () => {
  const elements = buildElements({
    clouds: [{ cover: 'BKN', baseFt: null, convectiveType: 'CB' }],
  });

  expect(describePeriod({ elements }).sentences).toEqual([
    'Broken cloud (cumulonimbus), height unknown',
  ]);
});
