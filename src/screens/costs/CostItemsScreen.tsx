import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from './categoryIcons';
import { SummaryCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Stat } from '../../components/Stat';
import { useCostItems } from '../../state/costs/costItems';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { compareStrings, sumBy } from '../../utils/collections';
import { type CostItem, filterCostItems, sumItemPence } from '../../utils/costs/costItems';
import { getExpenseTitle } from '../../utils/costs/expenses';
import { formatPence } from '../../utils/costs/pence';
import { joinDetails } from '../../utils/format/text';
import { describeRoute } from '../../utils/logbook/flightLabels';
import { formatDate } from '../../utils/time/plainDates';
import { describeMonthsRange } from '../../utils/totals/periods';
import type { ScreenProps } from '../navigation/types';

function CostItemRow({ item }: { item: CostItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findAirfield = useAirfieldFinder();
  const { kind, record } = item.source;
  const amountProps = { value: formatPence(sumItemPence(item)), hasChevron: false };
  switch (kind) {
    case 'flight':
      return (
        <ListRow
          icon="airplane"
          title={describeRoute(record, findAirfield)}
          caption={joinDetails(record.registration, formatDate(item.date))}
          onPress={() => navigation.navigate('FlightDetail', { flightId: record.id })}
          {...amountProps}
        />
      );
    case 'charge':
      return (
        <ListRow
          icon="account-group-outline"
          title={record.syndicateName}
          caption={joinDetails(t('syndicates.link.noEntry'), formatDate(item.date))}
          onPress={() =>
            navigation.navigate('SyndicateFlight', {
              syndicateId: record.syndicateId,
              flightId: record.id,
            })
          }
          {...amountProps}
        />
      );
    case 'expense':
      return (
        <ListRow
          icon={CATEGORY_ICONS[record.category]}
          title={getExpenseTitle(record)}
          caption={joinDetails(t(`costs.recurrences.${record.recurrence}`), formatDate(item.date))}
          onPress={() => navigation.navigate('ExpenseForm', { expenseId: record.id })}
          {...amountProps}
        />
      );
  }
}

export function CostItemsScreen({ route }: ScreenProps<'CostItems'>): ReactNode {
  const { t } = useTranslation();
  const { title, filter } = route.params;
  const allItems = useCostItems();
  const items = useMemo(
    () =>
      filterCostItems(allItems, filter).sort((first, second) =>
        compareStrings(second.date, first.date),
      ),
    [allItems, filter],
  );
  return (
    <Screen title={title} isScrolling={false}>
      <CardList
        items={items}
        getKey={(item) => `${item.source.record.id}/${item.date}`}
        renderRow={(item) => <CostItemRow item={item} />}
        header={
          <SummaryCard>
            <Stat
              size="title"
              label={describeMonthsRange(filter.range)}
              value={formatPence(sumBy(items, sumItemPence))}
            />
          </SummaryCard>
        }
        emptyState={
          <EmptyState
            icon="currency-gbp"
            title={t('costs.items.emptyTitle')}
            message={t('costs.items.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
