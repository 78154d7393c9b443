import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordingScreen } from './RecordingScreen';
import { useRecordingControls } from './useRecordingControls';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { useRecorder } from '../../state/flightLogger/recording';
import type { Recording } from '../../state/flightLogger/recordingTables';
import { joinDetails } from '../../utils/format/text';
import { formatClockTime } from '../../utils/time/clockTimes';
import { formatDate, getUtcDate } from '../../utils/time/plainDates';

/** Shown when the pilot closes the review without saving. */
export function EndedView({
  recording,
  endedAtMs,
}: {
  recording: Recording;
  endedAtMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resumeFlight } = useRecordingControls();
  const { trail, lastFix } = useRecorder((state) => state.progress);
  const startMs = trail.samples[0]?.timestampMs ?? recording.startedAtMs;
  const endMs = lastFix?.timestampMs ?? endedAtMs;
  return (
    <RecordingScreen
      action={{
        label: t('flightLogger.ended.review'),
        onPress: () => navigation.navigate('FlightReview'),
      }}
    >
      <EmptyState
        icon="book-edit-outline"
        title={t('flightLogger.ended.title')}
        message={t('flightLogger.ended.message')}
      />
      <ListCard>
        <ListRow
          icon="airplane"
          title={joinDetails(
            formatDate(getUtcDate(startMs), 'weekdayDayMonth'),
            recording.registration,
          )}
          caption={t('flightLogger.ended.times', {
            start: formatClockTime(startMs, 'utc'),
            end: formatClockTime(endMs, 'utc'),
          })}
        />
        <ListRow
          icon="record-circle-outline"
          tone="danger"
          title={t('flightLogger.resume')}
          onPress={resumeFlight}
        />
      </ListCard>
    </RecordingScreen>
  );
}
