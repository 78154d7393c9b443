import { parseTrackCsv } from './trackCsv';

const HEADER = 'time_utc,latitude,longitude,altitude_m,speed_mps';

test('an empty cell is unknown, not zero', () => {
  expect(parseTrackCsv(`${HEADER}\n2026-08-10T10:00:00Z,51,-1,168,`)).toMatchObject([
    { altitudeM: 168, speedMps: null },
  ]);
});

test('a file saved by a spreadsheet gives the same fixes', () => {
  expect(parseTrackCsv(`\uFEFF${HEADER}\r\n2026-08-10 10:00:00,51,-1,168,0\r\n,,,,\r\n`)).toEqual(
    parseTrackCsv(`${HEADER}\n2026-08-10T10:00:00Z,51,-1,168,0`),
  );
});

test('missing columns are named', () => {
  expect(() => parseTrackCsv('latitude,longitude\n51,-1')).toThrow('time_utc, altitude_m');
});
