import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/confirmation';
import { attemptLocalSave, showToast } from '../../components/toast';
import {
  discardRecording,
  endRecording,
  resumeRecording,
  startRecording,
} from '../../state/flightLogger/recordingActions';
import type { Recording } from '../../state/flightLogger/recordingTables';
import { useRuntime } from '../../state/runtimeContext';

interface RecordingControls {
  startFlight(mode: Recording['mode'], registration: string): Promise<void>;
  resumeFlight(): Promise<void>;
  /** Ends the recording and opens its review. */
  endFlight(): Promise<void>;
  /** Asks first, and resolves to whether the recording was discarded. */
  discardFlight(): Promise<boolean>;
}

/** The recording's actions, with their questions, navigation and error messages. */
export function useRecordingControls(): RecordingControls {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const reportStartFailure = (): void =>
    showToast(t('flightLogger.startFailed'), { isError: true });

  return {
    startFlight: (mode, registration) =>
      startRecording(runtime, { mode, registration }).catch(reportStartFailure),
    resumeFlight: () => resumeRecording(runtime).catch(reportStartFailure),
    async endFlight() {
      if (await attemptLocalSave(endRecording(runtime))) navigation.navigate('FlightReview');
    },
    async discardFlight() {
      const isConfirmed = await requestConfirmation({
        title: t('flightLogger.discard.title'),
        message: t('flightLogger.discard.message'),
        confirmLabel: t('flightLogger.discard.confirm'),
        isDestructive: true,
      });
      return isConfirmed && attemptLocalSave(discardRecording(runtime));
    },
  };
}
