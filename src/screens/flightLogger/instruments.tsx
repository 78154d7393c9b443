import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightClock } from './FlightClock';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useUnits } from '../../state/preferences';
import { isMoving } from '../../utils/flightDetection/movements';
import type { FlightPhase, FlightStatus, Progress } from '../../utils/flightDetection/progress';
import { formatBearing } from '../../utils/format/numbers';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import { formatAltitude, formatSpeed, KNOTS_PER_MPS } from '../../utils/format/units';
import { formatClockTime } from '../../utils/time/clockTimes';

const PHASE_BADGES: Record<FlightPhase, Omit<BadgeProps, 'label'>> = {
  parked: { icon: 'airplane' },
  taxiing: { icon: 'airplane', tone: 'warning' },
  holding: { icon: 'pause', tone: 'warning' },
  departing: { icon: 'airplane-takeoff', tone: 'warning' },
  airborne: { icon: 'airplane-takeoff', tone: 'success' },
  landed: { icon: 'airplane-landing', tone: 'success' },
};

const UNKNOWN_FIGURE = { value: UNKNOWN_VALUE };

export function FlightSummary({
  status,
  nowMs,
}: {
  status: FlightStatus;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const { phase, startMs, endMs, leg, landingCount } = status;

  function describeLastEvent(): string {
    const formatTime = (timestampMs: number): { time: string } => ({
      time: formatClockTime(timestampMs, 'utc'),
    });
    if (leg?.landing) return t('flightLogger.events.landing', formatTime(leg.landing.timestampMs));
    if (leg?.takeoff) return t('flightLogger.events.takeoff', formatTime(leg.takeoff.timestampMs));
    if (startMs !== null) return t('flightLogger.events.offBlocks', formatTime(startMs));
    return t('flightLogger.events.none');
  }

  return (
    <FlightClock elapsedMs={startMs === null ? 0 : (endMs ?? nowMs) - startMs}>
      <Badge {...PHASE_BADGES[phase]} label={t(`flightLogger.phases.${phase}`)} />
      <Text variant="caption" align="right">
        {describeLastEvent()}
      </Text>
      {landingCount > 0 && (
        <Text variant="caption">{t('flightLogger.landingCount', { count: landingCount })}</Text>
      )}
    </FlightClock>
  );
}

interface InstrumentsProps {
  /** Null while GPS is lost, so that no stale figure is shown. */
  progress: Progress | null;
  altitudeFt: number | null;
}

export function Instruments({ progress, altitudeFt }: InstrumentsProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const size = useIsNarrowScreen() ? 'numericValue' : 'title';
  const sample = progress?.detection.filter.sample;
  const trackDeg = progress?.lastFix?.trackDeg ?? null;

  const speed = sample ? formatSpeed(sample.speedMps * KNOTS_PER_MPS, units) : UNKNOWN_FIGURE;
  const altitude =
    sample && altitudeFt !== null
      ? formatAltitude(Math.round(altitudeFt / 10) * 10)
      : UNKNOWN_FIGURE;
  const track =
    sample && isMoving(sample) && trackDeg !== null
      ? { value: `${formatBearing(trackDeg)}°`, unit: t('flightLogger.trueNorth') }
      : UNKNOWN_FIGURE;
  return (
    <Card>
      <StatRow>
        <Stat size={size} label={t('flightLogger.groundSpeed')} {...speed} />
        <Stat size={size} label={t('flightLogger.altitude')} {...altitude} />
        <Stat size={size} label={t('flightLogger.track')} {...track} />
      </StatRow>
    </Card>
  );
}
