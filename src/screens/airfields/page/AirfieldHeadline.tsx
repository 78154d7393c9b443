import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { RunwayPlanShape } from '../../../components/airfields/RunwayPlan';
import { Badge } from '../../../components/Badge';
import { IcaoSign } from '../../../components/IcaoSign';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { radii, SCREEN_MARGIN } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { useToday } from '../../../state/clock';
import { getRegion, getShortName } from '../../../utils/airfields/names';
import { getStripName, listStrips } from '../../../utils/airfields/runways';
import { formatSunTimes } from '../../../utils/airfields/sunTimes';
import type { Airfield, Runway } from '../../../utils/airfields/types';
import { joinDetails } from '../../../utils/format/text';
import { formatAltitude, joinMeasurement } from '../../../utils/format/units';

const MAX_PLAN_SIZE = 132;
const MAX_LARGE_NAME_LENGTH = 13;

function RunwayPlanDisc({ runways }: { runways: Runway[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = Math.min(MAX_PLAN_SIZE, useWindowDimensions().width * 0.34);
  const names = listStrips(runways).map(getStripName).join(', ');
  return (
    <View style={[styles.disc, { width: size, height: size, borderColor: colors.border }]}>
      {runways.length === 0 ? (
        <Icon name="windsock" size={size * 0.45} color="accent" />
      ) : (
        <View accessible role="img" aria-label={t('airfields.runways.plan', { names })}>
          <Svg width={size} height={size} viewBox="-66 -66 132 132">
            <RunwayPlanShape runways={runways} diameter={124} />
          </Svg>
        </View>
      )}
    </View>
  );
}

export function AirfieldHeadline({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { sunset } = formatSunTimes(airfield, useToday());
  const name = getShortName(airfield);
  const elevation =
    airfield.elevationFt !== null && joinMeasurement(formatAltitude(airfield.elevationFt));
  const details = joinDetails(getRegion(airfield), elevation);
  const isSample = airfield.sources.some((source) => source.name === 'sample');
  return (
    <Row gap={4} style={styles.headline}>
      <Column flex={1} gap={4}>
        <Row isWrapping>
          {airfield.icao && <IcaoSign code={airfield.icao} />}
          {airfield.isPrivate && <Badge icon="lock-outline" label={t('airfields.private')} />}
          {isSample && <Badge label={t('common.sampleData')} />}
        </Row>
        <Text role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'subtitle' : 'title'}>
          {name}
        </Text>
        <View style={styles.details}>
          {details !== '' && <Text variant="caption">{details}</Text>}
          <Text variant="caption">{t('airfields.page.sunset', { time: sunset })}</Text>
        </View>
      </Column>
      <RunwayPlanDisc runways={airfield.runways} />
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: { paddingLeft: SCREEN_MARGIN + 4, paddingRight: SCREEN_MARGIN, paddingBottom: 14 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
