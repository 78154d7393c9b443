import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useUnits } from '../../state/preferences';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import { formatAltitude, formatDistance, formatSpeed } from '../../utils/format/units';
import type { AircraftProgress } from '../../utils/positions/progress';

// GPS altitude is not accurate to the foot.
const ALTITUDE_STEP_FT = 50;

/** Height, ground speed and distance to go, on one line. */
export function ProgressFigures({ progress }: { progress: AircraftProgress }): ReactNode {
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

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  figure: { fontSize: 18, lineHeight: 24 },
});
