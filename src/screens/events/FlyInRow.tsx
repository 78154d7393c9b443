import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { DateTile } from '../../components/DatedRow';
import { ListRow } from '../../components/ListRow';
import { Figure } from '../../components/Stat';
import { useUnits } from '../../state/preferences';
import { getShortName } from '../../utils/airfields/names';
import { describeDuration, type FlyIn } from '../../utils/events/flyIns';
import { joinDetails } from '../../utils/format/text';
import { formatDistance } from '../../utils/format/units';

function DistanceFromHome({ distanceNm }: { distanceNm: number }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  if (distanceNm === 0) return <Badge label={t('airfields.home')} />;
  return <Figure {...formatDistance(distanceNm, units)} />;
}

export function FlyInRow({ flyIn }: { flyIn: FlyIn }): ReactNode {
  const navigation = useNavigation();
  const { startDate, distanceFromHomeNm } = flyIn;
  return (
    <ListRow
      leading={<DateTile date={startDate} />}
      title={flyIn.title}
      caption={joinDetails(describeDuration(flyIn), getShortName(flyIn.airfield))}
      trailing={distanceFromHomeNm !== null && <DistanceFromHome distanceNm={distanceFromHomeNm} />}
      hasChevron={distanceFromHomeNm === null}
      onPress={() => navigation.navigate('Event', { eventId: flyIn.id })}
    />
  );
}
