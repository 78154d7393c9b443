import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalDetails } from './ArrivalDetails';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import type { ColorName } from '../../components/theme/colors';
import { MIN_TOUCH_SIZE } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { Touchable } from '../../components/Touchable';
import { joinDetails } from '../../utils/format/text';
import { type InboundAircraft, isOnTime } from '../../utils/inbound/timeline';
import { formatClockTime } from '../../utils/time/clockTimes';
import { AircraftSymbol } from '../positions/AircraftSymbol';
import { ProgressFigures } from '../positions/ProgressFigures';
import { ProgressStatus } from '../positions/ProgressStatus';

const AXIS_WIDTH = 26;

interface TimelineEntryProps {
  timestampMs: number;
  color: ColorName;
  /** Replaces the dot on the axis. */
  symbol?: ReactNode;
  children: ReactNode;
}

function TimelineEntry({ timestampMs, color, symbol, children }: TimelineEntryProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={6} align="stretch">
      <Text variant="numericValue" color={color} maxFontSizeMultiplier={1.1} style={styles.time}>
        {formatClockTime(timestampMs, 'uk')}
      </Text>
      <View style={styles.axis}>
        <View style={[styles.axisLine, { backgroundColor: colors.border }]} />
        <Column align="center" justify="center" style={styles.firstLine}>
          {symbol ?? (
            <View
              style={[styles.dot, { backgroundColor: colors[color], borderColor: colors.surface }]}
            />
          )}
        </Column>
      </View>
      <Column flex={1}>{children}</Column>
    </Row>
  );
}

function ArrivalStatus({ aircraft }: { aircraft: InboundAircraft }): ReactNode {
  const { t } = useTranslation();
  if (aircraft.arrival.landedAt) return <Badge icon="check" label={t('inbound.landed')} />;
  if (isOnTime(aircraft))
    return (
      <Text variant="captionStrong" color="success">
        {t('inbound.onTime')}
      </Text>
    );
  return aircraft.progress && <ProgressStatus progress={aircraft.progress} />;
}

function ArrivalSummary({ aircraft }: { aircraft: InboundAircraft }): ReactNode {
  const { t } = useTranslation();
  const { label, arrival, progress, isOwn } = aircraft;
  return (
    <Column justify="center" style={styles.summary}>
      <Row gap={0} isWrapping justify="space-between">
        <Text variant="bodyStrong">
          {label}
          <Text variant="caption">
            {'  '}
            {joinDetails(arrival.registration && arrival.aircraftType, isOwn && t('positions.you'))}
          </Text>
        </Text>
        <ArrivalStatus aircraft={aircraft} />
      </Row>
      {progress && <ProgressFigures progress={progress} />}
    </Column>
  );
}

interface ArrivalTimelineProps {
  fleet: InboundAircraft[];
  nowMs: number;
  selectedId: string | null;
  onSelect(aircraftId: string | null): void;
}

export function ArrivalTimeline({
  fleet,
  nowMs,
  selectedId,
  onSelect,
}: ArrivalTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function renderArrival(aircraft: InboundAircraft): ReactNode {
    const { id, arrival, progress, timestampMs } = aircraft;
    const isSelected = id === selectedId;
    const summary = <ArrivalSummary aircraft={aircraft} />;
    return (
      <TimelineEntry
        key={id}
        timestampMs={timestampMs}
        color={arrival.landedAt ? 'textSecondary' : 'text'}
        symbol={progress && <AircraftSymbol aircraft={aircraft} size={AXIS_WIDTH} />}
      >
        {progress || arrival.details ? (
          <Touchable onPress={() => onSelect(isSelected ? null : id)}>{summary}</Touchable>
        ) : (
          summary
        )}
        {isSelected && arrival.details && <ArrivalDetails details={arrival.details} />}
      </TimelineEntry>
    );
  }

  return (
    <Card gap={0} style={styles.card}>
      {fleet.filter(({ timestampMs }) => timestampMs <= nowMs).map(renderArrival)}
      <TimelineEntry timestampMs={nowMs} color="link">
        <Row style={styles.firstLine}>
          <Text variant="captionStrong" color="link">
            {t('inbound.now')}
          </Text>
          <View style={[styles.nowLine, { backgroundColor: colors.link }]} />
        </Row>
      </TimelineEntry>
      {fleet.filter(({ timestampMs }) => timestampMs > nowMs).map(renderArrival)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8 },
  time: { minWidth: 46, flexShrink: 0, fontSize: 18, lineHeight: MIN_TOUCH_SIZE },
  axis: { width: AXIS_WIDTH },
  axisLine: { position: 'absolute', top: 0, bottom: 0, left: AXIS_WIDTH / 2 - 1, width: 2 },
  firstLine: { height: MIN_TOUCH_SIZE },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 3 },
  nowLine: { flex: 1, height: 1 },
  summary: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 9 },
});
