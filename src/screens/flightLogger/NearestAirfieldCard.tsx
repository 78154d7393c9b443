import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { IcaoSign } from '../../components/IcaoSign';
import { Column, Row } from '../../components/layout';
import { Figure } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useUnits } from '../../state/preferences';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { formatBearing } from '../../utils/format/numbers';
import { formatDistance } from '../../utils/format/units';
import {
  computeBearingDeg,
  computeDistanceNm,
  type Coordinates,
} from '../../utils/geo/coordinates';

// Closer than this, the bearing to the reference point means nothing.
const ON_SITE_DISTANCE_NM = 0.5;

export function NearestAirfieldCard({
  airfield,
  position,
}: {
  airfield: Airfield;
  position: Coordinates;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const Figures = useIsNarrowScreen() ? Column : Row;
  const distanceNm = computeDistanceNm(position, airfield);
  return (
    <Card accessible style={styles.card}>
      <Row gap={10}>
        {airfield.icao && <IcaoSign code={airfield.icao} />}
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {getShortName(airfield)}
          </Text>
          <Text variant="caption">{t('flightLogger.nearestAirfield')}</Text>
        </Column>
        {distanceNm < ON_SITE_DISTANCE_NM ? (
          <Text variant="caption">{t('flightLogger.atAirfield')}</Text>
        ) : (
          <Figures align="flex-end">
            <Figure {...formatDistance(distanceNm, units)} />
            <Figure
              value={`${formatBearing(computeBearingDeg(position, airfield))}°`}
              unit={t('flightLogger.trueNorth')}
            />
          </Figures>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 11 },
});
