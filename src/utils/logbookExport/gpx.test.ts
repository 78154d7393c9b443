import { formatGpx } from './gpx';

const POINT = {
  timestampMs: Date.parse('2026-08-10T09:05:00Z'),
  latitude: 51.194,
  longitude: -1.236,
  altitudeFt: 1000,
  speedKt: 90,
};

test('a point has its elevation in metres and its UTC time', () => {
  expect(formatGpx('Flight', [POINT])).toContain(
    '<trkpt lat="51.194000" lon="-1.236000"><ele>304.8</ele><time>2026-08-10T09:05:00.000Z</time></trkpt>',
  );
});

test('a point without an altitude has no elevation', () => {
  expect(formatGpx('Flight', [{ ...POINT, altitudeFt: null }])).not.toContain('<ele>');
});

test('the name is escaped', () => {
  expect(formatGpx('Smith & <Son>', [POINT])).toContain('<name>Smith &#38; &#60;Son&#62;</name>');
});
