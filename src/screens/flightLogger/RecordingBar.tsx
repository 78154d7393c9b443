import { findFocusedRoute, useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InterruptedSheet } from './InterruptedSheet';
import { ActivityBar } from '../../components/ActivityBar';
import { useRecorder } from '../../state/flightLogger/recording';
import { joinDetails } from '../../utils/format/text';

/** Leads back to a recording from any other screen, and offers to resume an interrupted one. */
export function RecordingBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recording = useRecorder((state) => state.recording);
  const isInterrupted = useRecorder((state) => state.isInterrupted);
  const routeName = useNavigationState((state) => findFocusedRoute(state)?.name);
  const openFlight = (): void =>
    navigation.navigate('Tabs', { screen: 'FlyTab', params: { screen: 'Fly', pop: true } });

  if (isInterrupted) return <InterruptedSheet onOpenFlight={openFlight} />;
  // A tab's route has no nested state until its stack has navigated.
  if (!recording || routeName === 'Fly' || routeName === 'FlyTab') return null;
  if (recording.endedAtMs !== null)
    return (
      <ActivityBar
        tone="warning"
        icon="book-edit-outline"
        label={t('flightLogger.ended.title')}
        onPress={openFlight}
      />
    );
  const activity = t(recording.mode === 'gps' ? 'flightLogger.recording' : 'flightLogger.timing');
  return (
    <ActivityBar
      tone="danger"
      icon="record-circle"
      label={joinDetails(activity, recording.registration)}
      onPress={openFlight}
    />
  );
}
