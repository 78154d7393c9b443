import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import type { AircraftProgress } from '../../utils/positions/progress';
import { formatClockTime } from '../../utils/time/clockTimes';

/** The ETA, or the reason why there is none. */
export function ProgressStatus({ progress }: { progress: AircraftProgress }): ReactNode {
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

const styles = StyleSheet.create({ eta: { flexShrink: 0 } });
