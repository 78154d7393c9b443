import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/forms/SwitchRow';
import { useLoggerPreferences } from '../../state/flightLogger/recording';

export function KeepAwakeRow(): ReactNode {
  const { t } = useTranslation();
  const { keepsScreenAwake } = useLoggerPreferences();
  return (
    <SwitchRow
      icon="brightness-6"
      title={t('flightLogger.keepAwake')}
      caption={t('flightLogger.keepAwakeCaption')}
      value={keepsScreenAwake}
      onChange={(value) => useLoggerPreferences.setState({ keepsScreenAwake: value })}
    />
  );
}
