import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '../../components/Banner';
import { showToast } from '../../components/toast';
import { useNotificationPermission } from '../../state/alerts/notificationPermission';

export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { isMissing, requestPermission } = useNotificationPermission();

  async function turnOnNotifications(): Promise<void> {
    if (await requestPermission()) return;
    const action = { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
    showToast(t('alerts.permissionRefused'), { isError: true, action });
  }

  if (!isMissing) return null;
  return (
    <Banner
      icon="bell-off-outline"
      message={t('alerts.permissionOff')}
      action={{ label: t('alerts.allow'), onPress: turnOnNotifications }}
    />
  );
}
