import type { IconName } from '../../components/Icon';
import type { Alert } from '../../state/alerts/alerts';

export const ALERT_ICONS: Record<Alert['type'], IconName> = {
  ppr: 'clipboard-text-outline',
  groups: 'account-group-outline',
  events: 'flag-outline',
};
