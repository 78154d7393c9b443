import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAirfieldLinks } from './useAirfieldLinks';
import { Divider } from '../../../components/Card';
import { Column, Row } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useAirfields } from '../../../state/airfields/guide';
import { useHomeAirfield } from '../../../state/airfields/myAirfields';
import { useUnits } from '../../../state/preferences';
import { formatCoordinates } from '../../../utils/airfields/labels';
import type { Airfield } from '../../../utils/airfields/types';
import { formatBearing } from '../../../utils/format/numbers';
import { formatDistance } from '../../../utils/format/units';
import { computeBearingDeg, computeDistanceNm } from '../../../utils/geo/coordinates';
import { ElevationStat } from '../airfieldStats';
import { MapCard } from '../MapCard';

const MAP_RADIUS_NM = 12;

function FromHomeStats({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const home = useHomeAirfield();
  if (!home || home === airfield) return null;
  return (
    <>
      <Divider />
      <StatRow>
        <Stat
          label={t('airfields.location.fromHome')}
          {...formatDistance(computeDistanceNm(home, airfield), units)}
        />
        <Stat
          label={t('airfields.location.bearing')}
          value={formatBearing(computeBearingDeg(home, airfield))}
          unit={t('airfields.degreesTrue')}
        />
      </StatRow>
    </>
  );
}

export function LocationSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const airfields = useAirfields();
  const { showOnMap } = useAirfieldLinks(airfield);
  return (
    <Section
      title={t('airfields.location.title')}
      action={{ label: t('airfields.location.showOnMap'), onPress: showOnMap }}
    >
      <MapCard
        height={160}
        centre={airfield}
        radiusNm={MAP_RADIUS_NM}
        airfields={airfields}
        selectedId={airfield.id}
      >
        <Row>
          <Column flex={1}>
            <Text variant="bodyMedium">{airfield.town ?? airfield.name}</Text>
            <Text variant="caption" selectable>
              {formatCoordinates(airfield)}
            </Text>
          </Column>
          <Column>
            <ElevationStat airfield={airfield} />
          </Column>
        </Row>
        <FromHomeStats airfield={airfield} />
      </MapCard>
    </Section>
  );
}
