import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSearch } from './NameSearch';
import { RangeSearch } from './RangeSearch';
import { useSearchOrigin } from './useSearchOrigin';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAirfields, useGuideSyncQuery } from '../../../state/airfields/guide';
import { DEFAULT_RANGE_NM } from '../../../utils/airfields/range';
import type { ScreenProps } from '../../navigation/types';
import { DescribeSearch } from '../../nearby/describe/DescribeSearch';
import { FoodSearch } from '../../nearby/food/FoodSearch';
import { MissingGuideCard } from '../MissingGuideCard';

const TABS = [
  { name: 'name', labelKey: 'airfields.search.nameTab' },
  { name: 'describe', labelKey: 'nearby.describe.tab' },
  { name: 'range', labelKey: 'airfields.search.rangeTab' },
  { name: 'food', labelKey: 'nearby.food.action' },
] as const;

export type SearchTabName = (typeof TABS)[number]['name'];

export function AirfieldSearchScreen({ route }: ScreenProps<'AirfieldSearch'>): ReactNode {
  const { t } = useTranslation();
  useGuideSyncQuery();
  const hasGuide = useAirfields().length > 0;
  const origin = useSearchOrigin(route.params?.origin);
  const [tab, setTab] = useState(route.params?.tab ?? 'name');
  // Held here, so that the input of one tab outlasts a visit to another.
  const [nameText, setNameText] = useState('');
  const [description, setDescription] = useState('');
  const [rangeNm, setRangeNm] = useState(DEFAULT_RANGE_NM);

  const options = TABS.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }));
  const contentByTab: Record<SearchTabName, ReactNode> = {
    name: <NameSearch text={nameText} onChangeText={setNameText} />,
    describe: <DescribeSearch origin={origin} text={description} onChangeText={setDescription} />,
    range: <RangeSearch origin={origin} sliderRangeNm={rangeNm} onChangeRange={setRangeNm} />,
    food: <FoodSearch origin={origin} />,
  };
  return (
    <Screen
      title={t('airfields.search.title')}
      isScrolling={false}
      toolbar={<SegmentedControl options={options} value={tab} onChange={setTab} />}
    >
      {hasGuide ? (
        contentByTab[tab]
      ) : (
        <ScrollContent>
          <MissingGuideCard />
        </ScrollContent>
      )}
    </Screen>
  );
}
