import type { Schemas } from '../api/types';

export type Ppr = Schemas['Ppr'];
export type BookOut = Schemas['BookOut'];
export type PprDecision = Schemas['PprDecision'];
/** A PPR or a book-out. */
export type Movement = Schemas['Movement'];
export type Traffic = Schemas['Traffic'];
export type TrafficEntry = Schemas['TrafficEntry'];
export const TRAFFIC_DIRECTIONS = ['inbound', 'outbound'] as const;
export type TrafficDirection = (typeof TRAFFIC_DIRECTIONS)[number];
/** What a pilot sends to an airfield. */
export type MovementKind = 'ppr' | 'bookOut';
