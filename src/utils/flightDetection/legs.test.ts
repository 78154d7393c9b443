import { reduceFixes } from './detector';
import { formatLegTimes, listLandings, listLegs } from './legs';
import {
  planLanding,
  planTakeoff,
  planTaxi,
  POPHAM_STRIP,
  SANDOWN_STRIP,
} from '../../../dev/services/replay/sampleFlight';
import { POPHAM, SANDOWN } from '../../../test/airfields';
import {
  buildTrack,
  DAY_OUT,
  FARM_STRIP,
  OUTBOUND_FLIGHT,
  planArrival,
  planDeparture,
  planGoAround,
  planLocalFlight,
  planTouchAndGo,
  WALK,
} from '../../../test/tracks';

const CIRCUITS = planLocalFlight([
  ...planTouchAndGo(POPHAM_STRIP),
  ...planTouchAndGo(POPHAM_STRIP),
]);

function detectLegs(fixes, airfields = [POPHAM, SANDOWN]) {
  return listLegs(reduceFixes(fixes), airfields);
}

function countLandingsByLeg(fixes, airfields) {
  return detectLegs(fixes, airfields).map((leg) => listLandings(leg).length);
}

function detectTimes(fixes) {
  return detectLegs(fixes).map((leg) =>
    formatLegTimes(leg, (timestampMs) => new Date(timestampMs).toISOString().slice(11, 19)),
  );
}

function planHillyDrive(baseFt, hillHeightFt) {
  const hill = [
    { durationS: 80, altitudeFt: baseFt + hillHeightFt },
    { durationS: 80, altitudeFt: baseFt },
  ];
  return [
    { durationS: 15, speedKt: 61 },
    ...hill,
    ...hill,
    ...hill,
    { durationS: 15, speedKt: 0 },
    { durationS: 300 },
  ];
}

/** Never faster than a car. */
function planSlowDeparture(heightFt) {
  return [
    ...planTaxi(60),
    { durationS: 12, speedKt: 50 },
    { durationS: heightFt / 10, speedKt: 55, altitudeFt: POPHAM_STRIP.altitudeFt + heightFt },
  ];
}

describe('times', () => {
  test('a flight has its four times', () => {
    expect(detectTimes(buildTrack(OUTBOUND_FLIGHT))).toEqual([
      {
        offBlocksAt: '10:00:52',
        takeoffAt: '10:03:10',
        landingAt: '10:30:12',
        onBlocksAt: '10:31:32',
      },
    ]);
  });

  test('an eight-minute hold is inside the block time', () => {
    const track = buildTrack([...planTaxi(60), { durationS: 480 }, ...OUTBOUND_FLIGHT]);
    expect(detectTimes(track)[0].offBlocksAt).toBe('10:00:02');
  });

  test('the walk to the aircraft is outside the block time', () => {
    expect(detectTimes(buildTrack([...WALK, ...OUTBOUND_FLIGHT]))[0].offBlocksAt).toBe('10:03:26');
  });

  test('the drive home changes nothing', () => {
    const track = buildTrack([...OUTBOUND_FLIGHT, ...planHillyDrive(55, 450)]);
    expect(detectTimes(track)).toEqual(detectTimes(buildTrack(OUTBOUND_FLIGHT)));
  });

  test('a recording that starts in the air has no departure times', () => {
    expect(detectTimes(buildTrack(OUTBOUND_FLIGHT).slice(400))).toMatchObject([
      { offBlocksAt: null, takeoffAt: null },
    ]);
  });

  test('a landing while the phone was off has no arrival times', () => {
    const track = buildTrack([...OUTBOUND_FLIGHT, { durationS: 3600 }]);
    expect(detectTimes([...track.slice(0, 600), ...track.slice(-120)])).toMatchObject([
      { landingAt: null, onBlocksAt: null },
    ]);
  });
});

describe('legs', () => {
  test('a day out with a stop is two legs', () => {
    expect(countLandingsByLeg(buildTrack(DAY_OUT))).toEqual([1, 1]);
  });

  test('a full stop and a taxi back stay in one leg', () => {
    const taxiBack = [
      ...planLanding(POPHAM_STRIP),
      ...planTaxi(150),
      { durationS: 60 },
      ...planTakeoff(POPHAM_STRIP),
    ];
    expect(countLandingsByLeg(buildTrack(planLocalFlight(taxiBack)))).toEqual([2]);
  });

  test('32 kt for 25 s on the ground is no take-off', () => {
    const fastTaxi = [
      { durationS: 10, speedKt: 32 },
      { durationS: 25 },
      { durationS: 10, speedKt: 0 },
      { durationS: 60 },
    ];
    expect(detectLegs(buildTrack(fastTaxi))).toEqual([]);
  });

  test.each([150, 300, 450, 800])('70 mph over %d ft hills is no flight', (hillHeightFt) => {
    expect(
      detectLegs(buildTrack([{ durationS: 30 }, ...planHillyDrive(550, hillHeightFt)])),
    ).toEqual([]);
  });

  test('70 mph over one hill between level roads is no flight', () => {
    const track = buildTrack([
      { durationS: 30 },
      { durationS: 15, speedKt: 61 },
      { durationS: 30 },
      { durationS: 80, altitudeFt: 1150 },
      { durationS: 80, altitudeFt: 550 },
      { durationS: 30 },
      { durationS: 15, speedKt: 0 },
      { durationS: 300 },
    ]);
    expect(detectLegs(track)).toEqual([]);
  });

  test('a slow flight between two strips that are not in the guide is a leg', () => {
    const track = buildTrack([...planSlowDeparture(800), ...planArrival(FARM_STRIP)]);
    expect(countLandingsByLeg(track, [])).toEqual([1]);
  });

  test('a slow flight with a touch-and-go at its destination is a leg', () => {
    const track = buildTrack([
      ...planSlowDeparture(800),
      ...planTouchAndGo(SANDOWN_STRIP),
      ...planArrival(SANDOWN_STRIP),
    ]);
    expect(countLandingsByLeg(track)).toEqual([2]);
  });

  test('a slow circuit at 250 ft is a leg', () => {
    const track = buildTrack([
      ...planSlowDeparture(250),
      { durationS: 40, turnDeg: -180 },
      { destination: POPHAM_STRIP, altitudeFt: POPHAM_STRIP.altitudeFt },
      { durationS: 15, speedKt: 8 },
      ...planTaxi(60),
    ]);
    expect(countLandingsByLeg(track, [])).toEqual([1]);
  });

  test('a microlight at 55 kt into a 30 kt wind stays airborne', () => {
    const track = buildTrack([
      ...planTaxi(60),
      { durationS: 6, speedKt: 15 },
      { durationS: 10, speedKt: 25, altitudeFt: 620 },
      { durationS: 100, altitudeFt: 1400 },
      { durationS: 600 },
      { durationS: 110, speedKt: 18, altitudeFt: 550 },
      ...planTaxi(60),
    ]);
    expect(countLandingsByLeg(track)).toEqual([1]);
  });
});

describe('landings', () => {
  test('circuits at a strip that is not in the guide are counted', () => {
    expect(countLandingsByLeg(buildTrack(CIRCUITS), [])).toEqual([3]);
  });

  test('a go-around from 200 ft is no landing', () => {
    expect(detectLegs(buildTrack(planLocalFlight(planGoAround(POPHAM_STRIP, 200))))).toMatchObject([
      { contacts: [] },
    ]);
  });

  test('an altitude of 0 among sparse fixes is no contact', () => {
    const sparseTrack = buildTrack(OUTBOUND_FLIGHT).filter((_, index) => index % 25 === 0);
    sparseTrack[20].altitudeM = 0;
    expect(detectLegs(sparseTrack)).toMatchObject([{ contacts: [] }]);
  });

  test('a go-around from 70 ft is put to the pilot', () => {
    const [leg] = detectLegs(buildTrack(planLocalFlight(planGoAround(POPHAM_STRIP, 70))));
    expect(leg.contacts).toMatchObject([{ isCertain: false, isLanding: false }]);
  });

  test('a touch-and-go on ground of unknown height is put to the pilot', () => {
    const [leg] = detectLegs(buildTrack(planLocalFlight(planTouchAndGo(FARM_STRIP))));
    expect(leg.contacts).toMatchObject([{ isCertain: false, isLanding: true }]);
  });

  test('a later full stop supplies the height of unknown ground', () => {
    const [leg] = detectLegs(
      buildTrack([...planDeparture(), ...planTouchAndGo(FARM_STRIP), ...planArrival(FARM_STRIP)]),
    );
    expect(leg.contacts).toMatchObject([{ isCertain: true, isLanding: true }]);
  });

  test('heights above the ellipsoid are calibrated at the departure', () => {
    const track = buildTrack(planLocalFlight(planTouchAndGo(SANDOWN_STRIP)));
    const [leg] = detectLegs(track.map((fix) => ({ ...fix, altitudeM: fix.altitudeM + 50 })));
    expect(leg.contacts).toMatchObject([{ isCertain: true, isLanding: true }]);
  });

  test.each([
    ['zero speed', (fix) => ({ ...fix, speedMps: 0 })],
    ['zero speed at ground level', (fix) => ({ ...fix, speedMps: 0, altitudeM: 168 })],
    [
      'a frozen position',
      (fix, first) => ({ ...first, timestampMs: fix.timestampMs, speedMps: 0 }),
    ],
    [
      'a position of 0, 0',
      (fix) => ({ ...fix, latitude: 0, longitude: 0, altitudeM: 0, speedMps: 0 }),
    ],
    ['walking speed', (fix) => ({ ...fix, speedMps: 1 })],
  ])('a 20 s GPS fault at 2,500 ft with %s is no landing', (_, corruptFix) => {
    const track = buildTrack(
      planLocalFlight([{ durationS: 90, altitudeFt: 2500 }, { durationS: 300 }]),
    );
    const faultyTrack = track.map((fix, index) =>
      index >= 500 && index < 520 ? corruptFix(fix, track[499]) : fix,
    );
    expect(countLandingsByLeg(faultyTrack)).toEqual([1]);
  });

  test.each([
    ['one fix in 5 s', (fixes) => fixes.filter((_, index) => index % 5 === 0)],
    ['uneven intervals', (fixes) => fixes.filter((_, index) => index % 7 === 0 || index % 11 < 2)],
    ['repeated timestamps', (fixes) => fixes.flatMap((fix) => [fix, fix])],
    ['a 90 s gap', (fixes) => fixes.filter((_, index) => index < 300 || index > 390)],
    ['no speed', (fixes) => fixes.map((fix) => ({ ...fix, speedMps: null }))],
    ['negative speed', (fixes) => fixes.map((fix) => ({ ...fix, speedMps: -1 }))],
    [
      'altitude outliers',
      (fixes) => fixes.map((fix, index) => (index % 37 === 36 ? { ...fix, altitudeM: 0 } : fix)),
    ],
    [
      'altitude noise',
      (fixes) =>
        fixes.map((fix, index) => ({
          ...fix,
          altitudeM: fix.altitudeM + 7 * Math.sin(index ** 2),
        })),
    ],
  ])('three circuits with %s are three landings', (_, degradeTrack) => {
    expect(countLandingsByLeg(degradeTrack(buildTrack(CIRCUITS)))).toEqual([3]);
  });
});
