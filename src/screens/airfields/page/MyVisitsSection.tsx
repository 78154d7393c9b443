import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useAirfieldFinder } from '../../../state/logbook/airfieldFinder';
import { useRecords } from '../../../state/logbook/records';
import { getShortName } from '../../../utils/airfields/names';
import type { Airfield } from '../../../utils/airfields/types';
import { listVisits } from '../../../utils/airfields/visits';
import { formatDate } from '../../../utils/time/plainDates';

export function MyVisitsSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flights = useRecords('flight');
  const findAirfield = useAirfieldFinder();
  const visits = useMemo(
    () => listVisits(flights, airfield, findAirfield),
    [flights, airfield, findAirfield],
  );
  const [lastVisit] = visits;

  function openVisits(): void {
    navigation.navigate('FlightSearch', {
      title: getShortName(airfield),
      flightIds: visits.map(({ id }) => id),
    });
  }

  return (
    <Section title={t('airfields.visits.title')}>
      <ListCard>
        {lastVisit ? (
          <ListRow
            icon="airplane-landing"
            title={t('airfields.visits.count', { count: visits.length })}
            caption={t('airfields.visits.last', { date: formatDate(lastVisit.date) })}
            onPress={openVisits}
          />
        ) : (
          <ListRow
            icon="airplane-landing"
            title={t('airfields.visits.none')}
            caption={t('airfields.visits.noneCaption')}
          />
        )}
      </ListCard>
    </Section>
  );
}
