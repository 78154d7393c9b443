import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CLOCK_INTERVAL_MS, FlightClock } from './FlightClock';
import { RecordingScreen } from './RecordingScreen';
import { useRecordingControls } from './useRecordingControls';
import { SummaryCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useNowMs } from '../../state/clock';
import type { Recording } from '../../state/flightLogger/recordingTables';
import { formatClockTime } from '../../utils/time/clockTimes';

export function ManualTimerView({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const { endFlight } = useRecordingControls();
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const { registration, startedAtMs } = recording;
  return (
    <RecordingScreen
      action={{ icon: 'stop', label: t('flightLogger.stampOnBlocks'), onPress: endFlight }}
    >
      <SummaryCard>
        <FlightClock elapsedMs={nowMs - startedAtMs}>
          <Text variant="numericValue">{registration}</Text>
          <Text variant="caption" align="right">
            {t('flightLogger.events.offBlocks', { time: formatClockTime(startedAtMs, 'utc') })}
          </Text>
        </FlightClock>
      </SummaryCard>
      <EmptyState
        icon="timer-outline"
        title={t('flightLogger.manual.title')}
        message={t('flightLogger.manual.message')}
      />
    </RecordingScreen>
  );
}
