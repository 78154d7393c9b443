import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CockpitButton } from './CockpitButton';
import { useRecordingControls } from './useRecordingControls';
import type { ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';

/** The Fly tab around a recording that has no live map. */
export function RecordingScreen({
  action,
  children,
}: {
  action: ButtonProps;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { discardFlight } = useRecordingControls();
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.fly')}
      isScrolling={false}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('flightLogger.discard.action')}
          onPress={discardFlight}
        />
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <CockpitButton {...action} />
    </Screen>
  );
}
