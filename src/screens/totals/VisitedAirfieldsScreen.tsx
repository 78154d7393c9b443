import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { VisitedAirfieldsMap } from './VisitedAirfieldsMap';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useVisitedAirfields } from '../../state/totals/totals';
import type { VisitedAirfield } from '../../utils/totals/visitedAirfields';
import { useFlightListLink } from '../logbook/useFlightListLink';

const MAP_HEIGHT_FRACTION = 0.42;

export function VisitedAirfieldsScreen(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const visits = useVisitedAirfields();
  const openFlightList = useFlightListLink();
  const openVisit = (visit: VisitedAirfield): void => openFlightList(visit.name, visit.flights);
  return (
    <Screen
      title={t('totals.airfields.title')}
      isScrolling={false}
      toolbar={
        <VisitedAirfieldsMap
          visits={visits}
          height={height * MAP_HEIGHT_FRACTION}
          onSelect={openVisit}
        />
      }
    >
      <CardList
        items={visits}
        getKey={(visit) => visit.key}
        renderRow={(visit) => (
          <ListRow
            title={visit.name}
            caption={
              visit.airfield ? (visit.airfield.icao ?? undefined) : t('totals.airfields.notOnMap')
            }
            value={t('logbook.flightCount', { count: visit.flights.length })}
            onPress={() => openVisit(visit)}
          />
        )}
      />
    </Screen>
  );
}
