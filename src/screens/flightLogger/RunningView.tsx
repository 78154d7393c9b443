import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CockpitButton } from './CockpitButton';
import { CLOCK_INTERVAL_MS } from './FlightClock';
import { GPS_TIMEOUT_MS, GpsBadge } from './GpsBadge';
import { FlightSummary, Instruments } from './instruments';
import { GpsLostBanner } from './locationNotices';
import { NearestAirfieldCard } from './NearestAirfieldCard';
import { PositionMap } from './PositionMap';
import { RunningToolbar } from './RunningToolbar';
import { useRecordingControls } from './useRecordingControls';
import { Banner } from '../../components/Banner';
import { requestConfirmation } from '../../components/confirmation';
import { Column } from '../../components/layout';
import { CARD_GAP, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { useScreenInsets } from '../../components/useScreenInsets';
import { useAirfields } from '../../state/airfields/guide';
import { useNowMs } from '../../state/clock';
import { useLoggerPreferences, useRecorder } from '../../state/flightLogger/recording';
import type { Recording } from '../../state/flightLogger/recordingTables';
import { computeFlightStatus } from '../../utils/flightDetection/progress';
import { findNearest, findSiteAt } from '../../utils/flightDetection/sites';

const MIN_MAP_HEIGHT = 160;
const MAP_PADDING = { top: 12, right: 48, bottom: 36, left: 48 };

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** The time since the last fix arrived, or since this view mounted if that is later. */
function useFixAgeMs(): number {
  const [mountedAtMs] = useState(Date.now);
  const receivedAtMs = useRecorder((state) => state.lastFixReceivedAtMs);
  return Math.max(0, useNowMs(CLOCK_INTERVAL_MS) - Math.max(mountedAtMs, receivedAtMs ?? 0));
}

export function RunningView({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const airfields = useAirfields();
  const { endFlight } = useRecordingControls();
  const { keepsScreenAwake } = useLoggerPreferences();
  const progress = useRecorder((state) => state.progress);
  const hasWriteFailed = useRecorder((state) => state.hasWriteFailed);
  const fixAgeMs = useFixAgeMs();

  const { lastFix, trail } = progress;
  const isGpsLost = fixAgeMs > GPS_TIMEOUT_MS;
  const status = useMemo(() => computeFlightStatus(progress, airfields), [progress, airfields]);
  const nearest = useMemo(
    () => (lastFix ? findNearest(airfields, lastFix) : undefined),
    [airfields, lastFix],
  );
  const takeoff = status.leg?.takeoff ?? null;
  const departure = useMemo(() => findSiteAt(airfields, takeoff), [airfields, takeoff]);

  async function requestEnd(): Promise<void> {
    const canEnd =
      status.phase !== 'airborne' ||
      (await requestConfirmation({
        title: t('flightLogger.endAirborne.title'),
        message: t('flightLogger.endAirborne.message'),
        confirmLabel: t('flightLogger.end'),
        cancelLabel: t('flightLogger.endAirborne.cancel'),
      }));
    if (canEnd) await endFlight();
  }

  return (
    <Column flex={1} style={{ backgroundColor: colors.background }}>
      {keepsScreenAwake && isFocused && <KeepAwake />}
      <ScrollView bounces={false} contentContainerStyle={styles.growing}>
        <View style={[styles.growing, { minHeight: insets.top + MIN_MAP_HEIGHT }]}>
          <PositionMap
            fix={lastFix}
            trail={trail.samples}
            departure={departure}
            nearest={nearest}
            marginNm={1}
            coveredEdges={{ top: insets.top + MIN_TOUCH_SIZE, bottom: radii.sheet }}
            padding={MAP_PADDING}
          />
          <RunningToolbar
            registration={recording.registration}
            gpsBadge={<GpsBadge fix={lastFix} isLost={isGpsLost} />}
          />
        </View>
        <Column gap={CARD_GAP} style={[styles.panel, { backgroundColor: colors.background }]}>
          {hasWriteFailed && (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              title={t('flightLogger.writeFailed.title')}
              message={t('flightLogger.writeFailed.message')}
            />
          )}
          {isGpsLost && <GpsLostBanner />}
          <FlightSummary status={status} nowMs={(lastFix?.timestampMs ?? 0) + fixAgeMs} />
          <Instruments progress={isGpsLost ? null : progress} altitudeFt={status.altitudeFt} />
          {lastFix && nearest && !isGpsLost && (
            <NearestAirfieldCard airfield={nearest} position={lastFix} />
          )}
        </Column>
      </ScrollView>
      <CockpitButton icon="stop" label={t('flightLogger.end')} onPress={requestEnd} />
    </Column>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
