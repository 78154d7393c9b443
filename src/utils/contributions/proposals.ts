import type { Contribution, NewAirfield, ReviewItem } from './types';
import { hasConflict } from '../airfieldEditing/details';

/** The page that a publication would make public. Its `previousValues` hold every field. */
export function getPublicationDetails({ previousValues }: Contribution): NewAirfield {
  return { ...previousValues, isPrivate: false } as NewAirfield;
}

/** Whether approving `item` would overwrite a later edit, which the server refuses. */
export function isOutdated({ proposal, previousValues, currentValues }: ReviewItem): boolean {
  return (
    proposal.kind === 'correction' && hasConflict(proposal.changes, previousValues, currentValues)
  );
}
