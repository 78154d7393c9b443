import { computeBearingDeg, computeDestination, computeDistanceNm } from './coordinates';

const ORIGIN = { latitude: 51, longitude: -1 };

test('a degree of latitude is 60 nm', () => {
  expect(computeDistanceNm(ORIGIN, { latitude: 52, longitude: -1 })).toBeCloseTo(60.04, 2);
});

test('a destination lies at its bearing and distance', () => {
  const destination = computeDestination(ORIGIN, 250, 80);

  expect([computeBearingDeg(ORIGIN, destination), computeDistanceNm(ORIGIN, destination)]).toEqual([
    expect.closeTo(250),
    expect.closeTo(80),
  ]);
});
