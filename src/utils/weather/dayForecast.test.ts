import { findLowestCeiling, groupRemainingDays, summariseThermals } from './dayForecast';
import { buildHour } from '../../../test/weather';

const MORNING = '2027-01-08T10:00:00Z';
const AFTERNOON = '2027-01-08T15:00:00Z';

test('after the last daylight hour only tomorrow remains', () => {
  const hours = [buildHour(AFTERNOON), buildHour('2027-01-09T09:00:00Z')];

  const days = groupRemainingDays(hours, Date.parse('2027-01-08T16:00:00Z'));

  expect(days.map(([date]) => date)).toEqual(['2027-01-09']);
});

test('scattered cloud is not a ceiling', () => {
  const hours = [
    buildHour(MORNING, { cloudLevels: [{ heightFt: 700, coverPercent: 50 }] }),
    buildHour(AFTERNOON, { cloudLevels: [{ heightFt: 2140, coverPercent: 60 }] }),
  ];

  expect(findLowestCeiling(hours)).toEqual({ startsAt: AFTERNOON, heightFt: 2200 });
});

test('the strongest and highest thermals can be at different hours', () => {
  const hours = [
    buildHour(MORNING, { thermal: { strengthKt: 3.9, heightFt: 3000 } }),
    buildHour(AFTERNOON, { thermal: { strengthKt: 2.5, heightFt: 4200 } }),
  ];

  expect(summariseThermals(hours)).toEqual({
    strongestAt: MORNING,
    strengthKt: 3.9,
    maxHeightFt: 4200,
  });
});
