import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightFilterChips } from './FlightFilterChips';
import { FlightList } from './FlightList';
import { SummaryCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Stat, StatRow } from '../../components/Stat';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useDurationFormatter } from '../../state/preferences';
import { useChargedFlights } from '../../state/syndicates/charges';
import { sumBy } from '../../utils/collections';
import { sumFlightCosts } from '../../utils/costs/flightCost';
import { formatWholeGbp } from '../../utils/format/money';
import { formatNumber } from '../../utils/format/numbers';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import { filterFlights, type FlightFilter } from '../../utils/logbook/flightFilter';
import { countLandings, countsAsFlightTime, sumFlightMinutes } from '../../utils/logbook/flights';
import type { Flight } from '../../utils/logbook/records';
import type { ScreenProps } from '../navigation/types';

const NO_FILTER: FlightFilter = { text: '' };

function MatchTotalsCard({ flights }: { flights: Flight[] }): ReactNode {
  const { t } = useTranslation();
  const formatHours = useDurationFormatter();
  const costGbp = useMemo(() => sumFlightCosts(flights), [flights]);
  return (
    <SummaryCard>
      <StatRow>
        <Stat label={t('logbook.search.flights')} value={formatNumber(flights.length)} />
        <Stat label={t('logbook.search.time')} value={formatHours(sumFlightMinutes(flights))} />
        <Stat
          label={t('logbook.search.landings')}
          value={formatNumber(sumBy(flights.filter(countsAsFlightTime), countLandings))}
        />
        <Stat
          label={t('logbook.search.cost')}
          value={costGbp === null ? UNKNOWN_VALUE : formatWholeGbp(costGbp)}
        />
      </StatRow>
    </SummaryCard>
  );
}

export function FlightSearchScreen({ route }: ScreenProps<'FlightSearch'>): ReactNode {
  const { t } = useTranslation();
  const allFlights = useChargedFlights();
  const findAirfield = useAirfieldFinder();
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredFilter = useDeferredValue(filter);

  const flights = useMemo(() => {
    if (!route.params) return allFlights;
    const flightIds = new Set(route.params.flightIds);
    return allFlights.filter((flight) => flightIds.has(flight.id));
  }, [allFlights, route.params]);
  const matches = useMemo(
    () => filterFlights(flights, deferredFilter, findAirfield),
    [flights, deferredFilter, findAirfield],
  );

  return (
    <Screen
      title={route.params?.title ?? t('logbook.search.title')}
      isScrolling={false}
      toolbar={
        <>
          <SearchField
            autoFocus={!route.params}
            label={t('logbook.search.label')}
            value={filter.text}
            onChangeText={(text) => setFilter({ ...filter, text })}
          />
          <FlightFilterChips flights={flights} filter={filter} onChange={setFilter} />
        </>
      }
    >
      {matches.length > 0 || flights.length === 0 ? (
        <FlightList flights={matches} header={<MatchTotalsCard flights={matches} />} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="magnify"
            title={t('logbook.search.noResultsTitle')}
            message={
              filter.text
                ? t('logbook.search.noResultsForText', { text: filter.text })
                : t('logbook.search.noResultsForFilters')
            }
            action={{
              label: t('logbook.search.clear'),
              variant: 'surface',
              onPress: () => setFilter(NO_FILTER),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
