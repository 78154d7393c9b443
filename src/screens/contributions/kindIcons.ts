import type { IconName } from '../../components/Icon';
import type { ContributionKind } from '../../utils/contributions/types';

export const KIND_ICONS: Record<ContributionKind, IconName> = {
  correction: 'pencil-outline',
  airfield: 'map-marker-plus-outline',
  aircraftType: 'airplane-plus',
  event: 'flag-outline',
  operatorClaim: 'shield-account-outline',
  publication: 'lock-open-variant-outline',
};
