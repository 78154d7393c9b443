import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { hasPreciseLocation, type LocationStatus } from '../../state/device/location';
import { useLocationStatus } from '../../state/location/locationStatus';
import { useRuntime } from '../../state/runtimeContext';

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

export function GpsLostBanner(): ReactNode {
  const { t } = useTranslation();
  const { locationSubscription } = useRuntime();
  const { status, requestUpgrade } = useLocationStatus(useIsFocused());
  const canRecord = hasPreciseLocation(status);

  // Updates that could not start without access do not start by themselves once it is granted.
  useEffect(() => {
    if (!canRecord) return;
    locationSubscription
      .startUpdates()
      .catch((error: unknown) => console.warn('Restarting location updates failed.', error));
  }, [canRecord, locationSubscription]);

  if (status && !canRecord)
    return <LocationBanner status={status} onRequestUpgrade={requestUpgrade} />;
  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      title={t('flightLogger.gps.lostTitle')}
      message={t('flightLogger.gps.lostMessage')}
    />
  );
}
