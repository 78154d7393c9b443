import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordingControls } from './useRecordingControls';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useRecorder } from '../../state/flightLogger/recording';
import { formatClockTime } from '../../utils/time/clockTimes';
import { formatDate, getUtcDate } from '../../utils/time/plainDates';

/** Closing the sheet resumes the recording, which loses nothing. */
export function InterruptedSheet({ onOpenFlight }: { onOpenFlight(): void }): ReactNode {
  const { t } = useTranslation();
  const { resumeFlight, endFlight } = useRecordingControls();
  const lastFix = useRecorder((state) => state.progress.lastFix);

  function resumeAndOpenFlight(): void {
    onOpenFlight();
    void resumeFlight();
  }

  return (
    <Sheet title={t('flightLogger.interrupted.title')} onClose={resumeFlight}>
      <Text color="textSecondary" style={{ paddingHorizontal: 4 }}>
        {t('flightLogger.interrupted.message')}
      </Text>
      {lastFix && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          message={t('flightLogger.interrupted.keptUntil', {
            time: formatClockTime(lastFix.timestampMs, 'utc'),
            date: formatDate(getUtcDate(lastFix.timestampMs), 'dayMonth'),
          })}
        />
      )}
      <Button label={t('flightLogger.resume')} onPress={resumeAndOpenFlight} />
      <Button variant="surface" label={t('flightLogger.interrupted.finish')} onPress={endFlight} />
    </Sheet>
  );
}
