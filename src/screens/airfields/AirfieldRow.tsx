import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AirfieldSymbol } from '../../components/airfields/AirfieldSymbol';
import { Badge } from '../../components/Badge';
import { IcaoSign } from '../../components/IcaoSign';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Figure } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useUnits } from '../../state/preferences';
import { describeMainRunway } from '../../utils/airfields/labels';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { formatBearing } from '../../utils/format/numbers';
import { joinDetails, preventLineBreaks } from '../../utils/format/text';
import { formatDistance } from '../../utils/format/units';
import {
  computeBearingDeg,
  computeDistanceNm,
  type Coordinates,
} from '../../utils/geo/coordinates';

// Closer than this, the distance is shown as 0.0 and a bearing has no meaning.
const MIN_BEARING_DISTANCE_NM = 0.05;

function DistanceAndBearing({ from, to }: { from: Coordinates; to: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const distanceNm = computeDistanceNm(from, to);
  return (
    <Column align="flex-end">
      <Figure {...formatDistance(distanceNm, units)} />
      {distanceNm >= MIN_BEARING_DISTANCE_NM && (
        <Text variant="caption">
          {formatBearing(computeBearingDeg(from, to)) + t('airfields.degreesTrue')}
        </Text>
      )}
    </Column>
  );
}

function AirfieldTag({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  if (airfield.icao) return <IcaoSign code={airfield.icao} />;
  return airfield.isPrivate && <Badge label={t('airfields.private')} />;
}

interface AirfieldRowProps {
  airfield: Airfield;
  /** Adds the distance and bearing from this position. */
  origin?: Coordinates;
  /** Defaults to opening the airfield's page. */
  onSelect?(airfield: Airfield): void;
}

export function AirfieldRow({ airfield, origin, onSelect }: AirfieldRowProps): ReactNode {
  const navigation = useNavigation();
  const units = useUnits();
  const name = getShortName(airfield);
  const town = airfield.town
    ?.split(',')
    .find((place) => place.trim() !== name)
    ?.trim();
  return (
    <ListRow
      leading={<AirfieldSymbol airfield={airfield} size={32} />}
      title={name}
      caption={joinDetails(
        origin ? (airfield.icao ?? town) : town,
        preventLineBreaks(describeMainRunway(airfield, units)),
      )}
      trailing={
        origin ? (
          <DistanceAndBearing from={origin} to={airfield} />
        ) : (
          <AirfieldTag airfield={airfield} />
        )
      }
      hasChevron={false}
      onPress={() =>
        onSelect ? onSelect(airfield) : navigation.navigate('Airfield', { airfieldId: airfield.id })
      }
    />
  );
}
