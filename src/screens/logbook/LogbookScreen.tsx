import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightsView } from './FlightsView';
import { useLogbookActions } from './useLogbookActions';
import { IconButton } from '../../components/IconButton';
import { MenuButton } from '../../components/MenuButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRecords } from '../../state/logbook/records';
import { CostsView } from '../costs/CostsView';
import type { ScreenProps } from '../navigation/types';
import { RecencyView } from '../recency/RecencyView';
import { TotalsView } from '../totals/TotalsView';

const VIEW_NAMES = ['flights', 'costs', 'recency', 'totals'] as const;
const VIEWS = { flights: FlightsView, costs: CostsView, recency: RecencyView, totals: TotalsView };

export type LogbookViewName = (typeof VIEW_NAMES)[number];

export function LogbookScreen({ navigation, route }: ScreenProps<'Logbook'>): ReactNode {
  const { t } = useTranslation();
  const { addFlight, importLogbook, exportLogbook, bringForward } = useLogbookActions();
  const hasFlights = useRecords('flight').length > 0;
  const viewName = route.params?.view ?? 'flights';
  const SelectedView = VIEWS[viewName];

  return (
    <Screen
      kind="tab"
      title={t('logbook.title')}
      isScrolling={false}
      actions={
        hasFlights && (
          <>
            <IconButton
              icon="magnify"
              label={t('logbook.search.title')}
              onPress={() => navigation.navigate('FlightSearch')}
            />
            <MenuButton
              label={t('logbook.menu')}
              items={[importLogbook, exportLogbook, bringForward]}
            />
            <IconButton variant="primary" {...addFlight} />
          </>
        )
      }
      toolbar={
        <SegmentedControl
          options={VIEW_NAMES.map((value) => ({ value, label: t(`logbook.views.${value}`) }))}
          value={viewName}
          onChange={(view) => navigation.setParams({ view })}
        />
      }
    >
      <SelectedView />
    </Screen>
  );
}
