import type { Schemas } from '../api/types';

export type Airfield = Schemas['Airfield'];
/** One landing direction. See `RunwayStrip` for both ends together. */
export type Runway = Schemas['Runway'];
export type Notice = Schemas['Notice'];
export type Facility = Airfield['facilities'][number];
export type CircuitDirection = NonNullable<Runway['circuitDirection']>;
