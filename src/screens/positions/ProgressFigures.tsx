import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useUnits } from '../../state/preferences';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import { formatAltitude, formatDistance, formatSpeed } from '../../utils/format/units';
import type { Progress } from '../../utils/positions/progress';
import { formatClockTime } from '../../utils/time/clockTimes';

// GPS altitude is not accurate to the foot.
const ALTITUDE_STEP_FT = 50;

/** Height, ground speed and distance to go, on one line. */
export function ProgressFigures({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { altitudeFt, speedKt } = progress.position;
  const figures = [
    altitudeFt === null
      ? { value: UNKNOWN_VALUE, unit: 'ft' }
      : formatAltitude(Math.round(altitudeFt / ALTITUDE_STEP_FT) * ALTITUDE_STEP_FT),
    speedKt === null ? { value: UNKNOWN_VALUE, unit: units.speed } : formatSpeed(speedKt, units),
    {
      ...formatDistance(progress.distanceNm, units),
      unit: t('positions.toGo', { unit: units.distance }),
    },
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ value, unit }) => (
        <Text
          key={unit}
          variant="numericValue"
          color={progress.isStale ? 'textSecondary' : 'text'}
          style={styles.figure}
        >
          {value}
          <Text variant="caption"> {unit}</Text>
        </Text>
      ))}
    </View>
  );
}

/** The ETA, or the reason why there is none. */
export function ProgressStatus({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const { phase, isStale, etaMs, position } = progress;
  if (isStale)
    return (
      <Badge
        label={t('positions.lastSeen', { time: formatClockTime(position.recordedAt, 'uk') })}
      />
    );
  if (phase === 'arrived')
    return <Badge tone="success" icon="check" label={t('positions.arrived')} />;
  if (phase === 'onGround') return <Badge label={t('positions.onGround')} />;
  return (
    <Text variant="numericValue" style={styles.eta}>
      <Text variant="caption">{t('positions.eta')} </Text>
      {etaMs === null ? UNKNOWN_VALUE : formatClockTime(etaMs, 'uk')}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  figure: { fontSize: 18, lineHeight: 24 },
  eta: { flexShrink: 0 },
});
