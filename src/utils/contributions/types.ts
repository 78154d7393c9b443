import type { Schemas } from '../api/types';

export type Contribution = Schemas['Contribution'];
export type ContributionDraft = Omit<Schemas['ContributionInput'], 'id'>;
export type ContributionKind = Schemas['Proposal']['kind'];
export type NewAirfield = Schemas['NewAirfield'];
export type ReviewItem = Schemas['ReviewItem'];
export type AircraftType = Schemas['AircraftType'];
