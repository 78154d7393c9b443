import type { IconName } from '../../../components/Icon';
import type { Venue } from '../../../utils/nearby/places';

export const VENUE_ICONS: Record<Venue['kind'], IconName> = {
  cafe: 'coffee-outline',
  pub: 'glass-mug-variant',
  restaurant: 'silverware-fork-knife',
};
