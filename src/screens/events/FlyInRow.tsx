import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Figure } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useUnits } from '../../state/preferences';
import { getShortName } from '../../utils/airfields/names';
import { describeDuration, type FlyIn } from '../../utils/events/flyIns';
import { joinDetails } from '../../utils/format/text';
import { formatDistance } from '../../utils/format/units';
import { formatDate } from '../../utils/time/plainDates';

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
      leading={
        <Column align="center" style={styles.date}>
          <Text variant="numericValue">{formatDate(startDate, 'day')}</Text>
          <Text variant="caption">{formatDate(startDate, 'weekday')}</Text>
        </Column>
      }
      title={flyIn.title}
      caption={joinDetails(getShortName(flyIn.airfield), describeDuration(flyIn))}
      trailing={distanceFromHomeNm !== null && <DistanceFromHome distanceNm={distanceFromHomeNm} />}
      hasChevron={distanceFromHomeNm === null}
      onPress={() => navigation.navigate('Event', { eventId: flyIn.id })}
    />
  );
}

const styles = StyleSheet.create({ date: { minWidth: 34 } });
