import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertSettingsContent } from './AlertSettingsSection';
import { Screen } from '../../components/Screen';

export function AlertSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('alerts.settings')}>
      <AlertSettingsContent />
    </Screen>
  );
}
