import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout';
import { Stat } from '../../../components/Stat';
import { MIN_TOUCH_SIZE } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { useUnits } from '../../../state/preferences';
import { MAX_RANGE_NM, MIN_RANGE_NM } from '../../../utils/airfields/range';
import { formatDistance, joinMeasurement } from '../../../utils/format/units';

const STEP_NM = 5;

export function RangeSlider({
  rangeNm,
  onChange,
}: {
  rangeNm: number;
  onChange(rangeNm: number): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const distance = formatDistance(rangeNm, useUnits());
  return (
    <Row>
      <View style={styles.value}>
        <Stat label={t('airfields.range.within')} {...distance} />
      </View>
      <Slider
        aria-label={t('airfields.search.rangeTab')}
        aria-valuemin={MIN_RANGE_NM}
        aria-valuemax={MAX_RANGE_NM}
        aria-valuenow={rangeNm}
        aria-valuetext={joinMeasurement(distance)}
        minimumValue={MIN_RANGE_NM}
        maximumValue={MAX_RANGE_NM}
        step={STEP_NM}
        value={rangeNm}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.link}
        maximumTrackTintColor={colors.chartBarMuted}
        thumbTintColor={colors.link}
        style={styles.slider}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 68 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
