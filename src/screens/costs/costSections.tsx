import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from './categoryIcons';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProportionRow } from '../../components/ProportionRow';
import { Section } from '../../components/Section';
import { useDurationFormatter } from '../../state/preferences';
import { sumBy } from '../../utils/collections';
import { formatPeriodAmount } from '../../utils/costs/costPeriods';
import type { CostSummary } from '../../utils/costs/costSummary';
import { formatPenceAsWholeGbp } from '../../utils/costs/pence';
import { joinDetails } from '../../utils/format/text';

export function CategorySection({
  summary: { categories, period, range },
}: {
  summary: CostSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (categories.length === 0) return null;
  const grossPence = sumBy(categories, ({ amountPence }) => Math.max(0, amountPence));
  return (
    <Section
      title={t('costs.byCategory')}
      action={{
        label: t('costs.form.addTitle'),
        onPress: () => navigation.navigate('ExpenseForm'),
      }}
    >
      <ListCard>
        {categories.map(({ category, amountPence }) => {
          const title = t(`costs.categories.${category}`);
          return (
            <ProportionRow
              key={category}
              icon={CATEGORY_ICONS[category]}
              title={title}
              value={formatPeriodAmount(amountPence, period)}
              fraction={amountPence / grossPence}
              onPress={() =>
                navigation.navigate('CostItems', { title, filter: { range, category } })
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function AircraftCostsSection({
  summary: { aircraft, period, range },
}: {
  summary: CostSummary;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatHours = useDurationFormatter();
  if (aircraft.length === 0) return null;
  return (
    <Section title={t('costs.byAircraft')}>
      <ListCard>
        {aircraft.map(({ registration, totalPence, flightMinutes, directHourlyPence }) => {
          const title = registration || t('totals.notRecorded');
          return (
            <ListRow
              key={registration}
              title={title}
              caption={
                directHourlyPence === null
                  ? undefined
                  : joinDetails(
                      formatHours(flightMinutes),
                      t('costs.hourlyCost', { amount: formatPenceAsWholeGbp(directHourlyPence) }),
                    )
              }
              value={formatPeriodAmount(totalPence, period)}
              onPress={() =>
                navigation.navigate('CostItems', { title, filter: { range, registration } })
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
