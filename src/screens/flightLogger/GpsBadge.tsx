import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { Fix } from '../../utils/geo/fixes';

export const GPS_TIMEOUT_MS = 15_000;
const MAX_GOOD_ACCURACY_M = 25;

export function GpsBadge({ fix, isLost }: { fix: Fix | null; isLost?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isLost)
    return <Badge tone="warning" icon="crosshairs-off" label={t('flightLogger.gps.lost')} />;
  if (!fix) return <Badge icon="crosshairs-question" label={t('flightLogger.gps.searching')} />;
  const { accuracyM } = fix;
  if (accuracyM === null)
    return <Badge icon="crosshairs-gps" label={t('flightLogger.gps.found')} />;
  if (accuracyM > MAX_GOOD_ACCURACY_M)
    return <Badge tone="warning" icon="crosshairs" label={t('flightLogger.gps.weak')} />;
  return (
    <Badge
      tone="success"
      icon="crosshairs-gps"
      label={t('flightLogger.gps.good', { accuracy: Math.ceil(accuracyM) })}
    />
  );
}
