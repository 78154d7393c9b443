import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DestinationSheet } from './DestinationSheet';
import { PprRow } from './PprRow';
import { PprSignInPrompt } from './PprSignInPrompt';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsSignedIn } from '../../state/account/profile';
import { useToday } from '../../state/clock';
import { usePprsQuery } from '../../state/ppr/pprs';
import { getShortName } from '../../utils/airfields/names';
import { isUpcoming, listUpcomingPprs } from '../../utils/ppr/pprStates';
import type { ScreenProps } from '../navigation/types';

const PERIODS = ['upcoming', 'past'] as const;

export function MyPprsScreen({ navigation }: ScreenProps<'MyPprs'>): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const today = useToday();
  const query = usePprsQuery();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!isSignedIn) {
    return (
      <Screen title={t('ppr.list.title')}>
        <PprSignInPrompt />
      </Screen>
    );
  }

  const { data: allPprs = [] } = query;
  const pprs =
    period === 'upcoming'
      ? listUpcomingPprs(allPprs, today)
      : allPprs.filter((ppr) => !isUpcoming(ppr, today));
  const requestAction = { label: t('ppr.titles.ppr'), onPress: () => setIsSheetOpen(true) };
  const heading =
    pprs.length > 0 ? (
      <SectionHeader
        title={t('ppr.list.count', { count: pprs.length })}
        detail={t('common.ukTime')}
      />
    ) : (
      <EmptyState
        icon="clipboard-check-outline"
        title={t(`ppr.list.empty.${period}`)}
        message={t('ppr.list.emptyMessage')}
        action={requestAction}
      />
    );

  return (
    <Screen
      title={t('ppr.list.title')}
      isScrolling={false}
      actions={pprs.length > 0 && <IconButton icon="plus" variant="primary" {...requestAction} />}
      toolbar={
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`ppr.list.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <CardList
        items={pprs}
        getKey={({ id }) => id}
        header={<QueryContent query={query}>{() => heading}</QueryContent>}
        renderRow={(ppr) => (
          <PprRow
            ppr={ppr}
            today={today}
            title={getShortName(ppr.airfield)}
            detail={ppr.registration}
            onPress={() => navigation.navigate('Ppr', { pprId: ppr.id })}
          />
        )}
      />
      {isSheetOpen && <DestinationSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
