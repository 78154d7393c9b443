import type { BadgeProps } from '../../components/Badge';
import type { IconName } from '../../components/Icon';

/** A row of "Coming up". Each area returns its own from a `usePlanItems` hook. */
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
