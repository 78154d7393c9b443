import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListCard } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { radii } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { useUnits } from '../../../state/preferences';
import { getRunwayName } from '../../../utils/airfields/labels';
import type { Runway } from '../../../utils/airfields/types';
import { formatCrosswind, formatHeadwind } from '../../../utils/weather/labels';
import { listRunwayWinds, type RunwayWind } from '../../../utils/weather/runwayWind';
import type { Wind } from '../../../utils/weather/types';

const MIN_COMPONENT_WIDTH = 104;

function RunwayWindRow({ runwayWind }: { runwayWind: RunwayWind }): ReactNode {
  const { colors } = useTheme();
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const componentStyle = { flexGrow: 1, flexBasis: MIN_COMPONENT_WIDTH * fontScale };
  return (
    <Row style={styles.row}>
      <View style={[styles.designator, { backgroundColor: colors.surfaceMuted }]}>
        <Text variant="numericValue">{runwayWind.runway.designator}</Text>
      </View>
      <Row flex={1} gap={0} isWrapping>
        <Column style={componentStyle}>
          <Stat {...formatHeadwind(runwayWind, units)} />
        </Column>
        <Column style={componentStyle}>
          <Stat {...formatCrosswind(runwayWind, units)} />
        </Column>
      </Row>
    </Row>
  );
}

export function RunwayWindsSection({
  runways,
  wind,
}: {
  runways: Runway[];
  wind: Wind;
}): ReactNode {
  const { t } = useTranslation();
  const runwayWinds = listRunwayWinds(runways, wind);
  if (runwayWinds.length === 0) return null;
  const isApproximate = runwayWinds.some(({ runway }) => runway.trueHeadingDeg === null);
  const closedNames = runways
    .filter(({ isClosed }) => isClosed)
    .map((runway) => getRunwayName(runway, runways));
  return (
    <Section
      title={t('weather.wind.everyRunway')}
      detail={t(`weather.wind.${isApproximate ? 'approximateHeadings' : 'trueHeadings'}`)}
    >
      <ListCard>
        {runwayWinds.map((runwayWind, index) => (
          <RunwayWindRow key={index} runwayWind={runwayWind} />
        ))}
        {closedNames.length > 0 && (
          <Text variant="caption" color="danger" style={styles.row}>
            {t('airfields.runways.endClosed', { designator: closedNames.join(', ') })}
          </Text>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  designator: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 3,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
