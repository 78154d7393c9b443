import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import type { LocationStatus } from '../../state/device/location';

interface LocationNoticeProps {
  status: Exclude<LocationStatus, 'full'>;
  onRequestUpgrade(): void;
}

const STATUS_ICONS: Record<LocationNoticeProps['status'], IconName> = {
  undetermined: 'crosshairs-gps',
  denied: 'map-marker-off-outline',
  switchedOff: 'crosshairs-off',
  approximate: 'map-marker-radius-outline',
  foregroundOnly: 'map-marker-alert-outline',
};

export function LocationPrompt({ status, onRequestUpgrade }: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={STATUS_ICONS[status]}
      title={t(`flightLogger.location.${status}.title`)}
      message={t(`flightLogger.location.${status}.message`)}
      action={{
        variant: 'secondary',
        label: t(`flightLogger.location.${status}.action`),
        onPress: onRequestUpgrade,
      }}
    />
  );
}

export function LocationBanner({ status, onRequestUpgrade }: LocationNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={STATUS_ICONS[status]}
      title={t(`flightLogger.location.${status}.title`)}
      message={t(`flightLogger.location.${status}.message`)}
      action={{ label: t(`flightLogger.location.${status}.action`), onPress: onRequestUpgrade }}
    />
  );
}
