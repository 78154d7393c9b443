import type { Schemas } from '../api/types';

export type Flight = Schemas['Flight'];
export type Aircraft = Schemas['Aircraft'];
export type Expense = Schemas['Expense'];
export type Qualification = Schemas['Qualification'];
export type BroughtForward = Schemas['BroughtForward'];
export type TrackPoint = Schemas['TrackPoint'];

export type AircraftClass = NonNullable<Flight['aircraftClass']>;
export type Capacity = Flight['capacity'];
export type RateBasis = Flight['rateBasis'];

export type LogbookRecord = Schemas['LogbookRecord'];
export type RecordKind = Schemas['ServerChange']['kind'];

export interface RecordByKind {
  flight: Flight;
  aircraft: Aircraft;
  expense: Expense;
  qualification: Qualification;
  broughtForward: BroughtForward;
}

export const AIRCRAFT_CLASSES = [
  'sep',
  'microlightThreeAxis',
  'microlightFlexwing',
  'tmg',
  'sepSea',
  'mep',
  'simulator',
  'other',
] as const satisfies AircraftClass[];

export const CAPACITIES = [
  'p1',
  'put',
  'p1s',
  'p2',
  'instructor',
  'passenger',
] as const satisfies Capacity[];

export const RATE_BASES = ['block', 'airborne', 'tacho', 'hobbs'] as const satisfies RateBasis[];

/** The server's limits, which the phone applies before it saves. */
export const MAX_TEXT_LENGTHS = {
  registration: 20,
  aircraftType: 60,
  departure: 100,
  arrival: 100,
  captain: 100,
  remarks: 4000,
};
export const MAX_BLOCK_MINUTES = 24 * 60;
