import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSearch } from './NameSearch';
import { RangeSearch } from './RangeSearch';
import { useSearchOrigin } from './useSearchOrigin';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAirfields, useGuideSyncQuery } from '../../../state/airfields/guide';
import type { ScreenProps } from '../../navigation/types';
import { DescribeSearch } from '../../nearby/describe/DescribeSearch';
import { FoodSearch } from '../../nearby/food/FoodSearch';
import { MissingGuideCard } from '../MissingGuideCard';

/** Each component scrolls itself and receives the SearchOrigin that the tabs share. */
const TABS = [
  { name: 'name', labelKey: 'airfields.search.nameTab', Component: NameSearch },
  { name: 'describe', labelKey: 'nearby.describe.tab', Component: DescribeSearch },
  { name: 'range', labelKey: 'airfields.search.rangeTab', Component: RangeSearch },
  { name: 'food', labelKey: 'nearby.food.action', Component: FoodSearch },
] as const;

export type SearchTabName = (typeof TABS)[number]['name'];

export function AirfieldSearchScreen({ route }: ScreenProps<'AirfieldSearch'>): ReactNode {
  const { t } = useTranslation();
  useGuideSyncQuery();
  const hasGuide = useAirfields().length > 0;
  const origin = useSearchOrigin(route.params?.origin);
  const [tab, setTab] = useState(TABS.find(({ name }) => name === route.params?.tab) ?? TABS[0]);
  const options = TABS.map((value) => ({ value, label: t(value.labelKey) }));
  return (
    <Screen
      title={t('airfields.search.title')}
      isScrolling={false}
      toolbar={<SegmentedControl options={options} value={tab} onChange={setTab} />}
    >
      {hasGuide ? (
        <tab.Component origin={origin} />
      ) : (
        <ScrollContent>
          <MissingGuideCard />
        </ScrollContent>
      )}
    </Screen>
  );
}
