import type { BadgeProps } from '../../components/Badge';
import type { IconName } from '../../components/Icon';

/** A row of "Coming up". Each area has a hook that returns its own. */
export interface PlanItem {
  id: string;
  /** An ISO 8601 instant, by which the rows are sorted. */
  startsAt: string;
  icon: IconName;
  title: string;
  caption: string;
  /** Replaces the chevron. */
  badge?: BadgeProps;
  onPress(): void;
}
