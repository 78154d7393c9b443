import { reduceFixes } from './detector';
import { applyLeg } from './legFlight';
import { listLegs } from './legs';
import { planTaxi, POPHAM_STRIP } from '../../../dev/services/replay/sampleFlight';
import { POPHAM, SANDOWN } from '../../../test/airfields';
import { buildFlight } from '../../../test/builders';
import {
  buildTrack,
  OUTBOUND_FLIGHT,
  planDeparture,
  planLocalFlight,
  planTouchAndGo,
} from '../../../test/tracks';

function createEntry(fixes, airfields = [POPHAM, SANDOWN]) {
  return applyLeg(buildFlight(), listLegs(reduceFixes(fixes), airfields)[0], airfields);
}

test('the airfields come from the guide', () => {
  expect(createEntry(buildTrack(OUTBOUND_FLIGHT))).toMatchObject({
    departureAirfieldId: POPHAM.id,
    arrivalAirfieldId: SANDOWN.id,
  });
});

test('a strip that is not in the guide is named by its position', () => {
  expect(createEntry(buildTrack(planLocalFlight()), [])).toMatchObject({
    departure: '5112N 00114W',
    arrival: '5112N 00114W',
  });
});

test('off at 10:00:50 and on at 10:45:10 is 45 minutes', () => {
  const track = buildTrack([
    ...planDeparture(),
    { durationS: 2180 },
    { durationS: 150, speedKt: 60, altitudeFt: 550 },
    { durationS: 20, speedKt: 8 },
    ...planTaxi(60),
    { durationS: 30 },
  ]);

  expect(createEntry(track)).toMatchObject({
    offBlocksAt: '2026-08-10T10:00:00Z',
    onBlocksAt: '2026-08-10T10:45:00Z',
    blockMinutes: 45,
  });
});

test('each landing is by day or by night at its own time', () => {
  const segments = planLocalFlight([
    ...planTouchAndGo(POPHAM_STRIP),
    { durationS: 3600, turnDeg: 720 },
  ]);

  expect(createEntry(buildTrack(segments, '2026-12-10T16:10:00Z'))).toMatchObject({
    dayLandingCount: 1,
    nightLandingCount: 1,
  });
});
