import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlightRow } from './FlightRow';
import { ListCardItem } from '../../components/Card';
import { Column } from '../../components/layout';
import { SectionHeader } from '../../components/Section';
import { CARD_GAP, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useScreenInsets } from '../../components/useScreenInsets';
import { useDurationFormatter } from '../../state/preferences';
import { groupBy } from '../../utils/collections';
import { joinDetails } from '../../utils/format/text';
import { sumFlightMinutes } from '../../utils/logbook/flights';
import type { Flight } from '../../utils/logbook/records';
import { formatDate, getMonthKey } from '../../utils/time/plainDates';

type ListItem =
  | { type: 'month'; key: string; flights: Flight[] }
  | { type: 'flight'; key: string; flight: Flight; isFirst: boolean; isLast: boolean };

function buildListItems(allFlights: Flight[]): ListItem[] {
  const flightsByMonth = groupBy(allFlights, (flight) => getMonthKey(flight.date));
  return [...flightsByMonth].flatMap(([monthKey, flights]): ListItem[] => [
    { type: 'month', key: monthKey, flights },
    ...flights.map((flight, index): ListItem => ({
      type: 'flight',
      key: flight.id,
      flight,
      isFirst: index === 0,
      isLast: index === flights.length - 1,
    })),
  ]);
}

function MonthHeader({ monthKey, flights }: { monthKey: string; flights: Flight[] }): ReactNode {
  const { t } = useTranslation();
  const formatHours = useDurationFormatter();
  return (
    <View style={styles.monthHeader}>
      <SectionHeader
        title={formatDate(monthKey, 'monthYear')}
        detail={joinDetails(
          t('logbook.flightCount', { count: flights.length }),
          formatHours(sumFlightMinutes(flights)),
        )}
      />
    </View>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'month') return <MonthHeader monthKey={item.key} flights={item.flights} />;
  return (
    <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
      <FlightRow flight={item.flight} />
    </ListCardItem>
  );
}

/** A virtualised list of `flights`, which must be newest first, grouped by month. */
export function FlightList({
  flights,
  header,
}: {
  flights: Flight[];
  header: ReactNode;
}): ReactNode {
  const insets = useScreenInsets();
  const items = useMemo(() => buildListItems(flights), [flights]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<Column gap={CARD_GAP}>{header}</Column>}
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
    />
  );
}

const styles = StyleSheet.create({ monthHeader: { paddingTop: CARD_GAP, paddingBottom: 8 } });
