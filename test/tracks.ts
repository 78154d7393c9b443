import {
  parkAtPopham,
  planApproach,
  planLanding,
  planTakeoff,
  planTaxi,
  POPHAM_STRIP,
  SANDOWN_STRIP,
  type Strip,
} from '../dev/services/replay/sampleFlight';
import { generateTrack, type Segment } from '../dev/services/replay/trackGenerator';

const TRACK_START = '2026-08-10T10:00:00Z';

/** One fix a second, from a standstill at Popham. */
export function buildTrack(segments: Segment[], startAt = TRACK_START) {
  return generateTrack(parkAtPopham(Date.parse(startAt)), segments);
}

/** Waits 50 s, taxis for 120 s, lifts off 18 s later and climbs to 1,200 ft above the runway. */
export function planDeparture(strip = POPHAM_STRIP): Segment[] {
  return [
    { durationS: 50 },
    ...planTaxi(120),
    ...planTakeoff(strip),
    { durationS: 62, speedKt: 90, altitudeFt: strip.altitudeFt + 1200 },
  ];
}

export function planArrival(strip: Strip): Segment[] {
  return [...planLanding(strip), ...planTaxi(60), { durationS: 60 }];
}

export function planTouchAndGo(strip: Strip): Segment[] {
  return [
    ...planApproach(strip),
    { durationS: 8, speedKt: 45 },
    { durationS: 8, speedKt: 60 },
    { durationS: 80, speedKt: 75, altitudeFt: strip.altitudeFt + 1000 },
  ];
}

export function planGoAround(strip: Strip, heightFt: number): Segment[] {
  return [
    ...planApproach(strip, heightFt),
    { durationS: 70, speedKt: 75, altitudeFt: strip.altitudeFt + 1000 },
  ];
}

export function planLocalFlight(exercises: Segment[] = []): Segment[] {
  return [...planDeparture(), ...exercises, ...planArrival(POPHAM_STRIP)];
}

export const OUTBOUND_FLIGHT = [...planDeparture(), ...planArrival(SANDOWN_STRIP)];

export const WALK: Segment[] = [
  { durationS: 2, speedKt: 2.7 },
  { durationS: 150 },
  { durationS: 2, speedKt: 0 },
];

export const DAY_OUT = [
  ...OUTBOUND_FLIGHT,
  ...WALK,
  { durationS: 600, turnDeg: 180 },
  ...WALK,
  ...planDeparture(SANDOWN_STRIP),
  ...planArrival(POPHAM_STRIP),
];

export const FARM_STRIP: Strip = {
  latitude: 51.13,
  longitude: -1.4,
  altitudeFt: 400,
  trackDeg: 260,
};
