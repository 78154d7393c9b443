import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../../state/alerts/notificationPermission';

export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { isMissing, requestPermission } = useNotificationPermission();
  if (!isMissing) return null;
  return (
    <Banner
      icon="bell-off-outline"
      message={t('alerts.permissionOff')}
      action={{ label: t('alerts.allow'), onPress: requestPermission }}
    />
  );
}
