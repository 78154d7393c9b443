import type { Schemas } from '../api/types';

export type Airfield = Schemas['Airfield'];
export type Runway = Schemas['Runway'];
