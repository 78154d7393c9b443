import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { isExpiringSoon } from '../../utils/recency/qualifications';
import { countDaysBetween } from '../../utils/time/plainDates';

interface ExpiryBadgeProps {
  expiryDate: string;
  today: string;
  /** Shortens the countdown, to fit in a list row. */
  isCompact?: boolean;
}

export function ExpiryBadge({ expiryDate, today, isCompact }: ExpiryBadgeProps): ReactNode {
  const { t } = useTranslation();
  if (expiryDate < today) return <Badge tone="danger" label={t('recency.expiry.expired')} />;
  if (!isExpiringSoon(expiryDate, today))
    return <Badge tone="success" label={t('recency.expiry.valid')} />;
  const count = countDaysBetween(today, expiryDate);
  if (isCompact) return <Badge tone="warning" label={t('recency.expiry.days', { count })} />;
  return (
    <Badge tone="warning" icon="clock-outline" label={t('recency.expiry.daysLeft', { count })} />
  );
}
