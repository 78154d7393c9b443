import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownSection } from './BreakdownSection';
import { MonthlyHoursSection } from './MonthlyHoursSection';
import { RecentHoursCard } from './RecentHoursCard';
import { ConditionsSection, RoleSection } from './totalSections';
import { VisitedAirfieldsSection } from './VisitedAirfieldsSection';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { useRecords } from '../../state/logbook/records';
import { useCountedBroughtForward, useTotals } from '../../state/totals/totals';
import { FirstPullGate } from '../logbook/FirstPullGate';
import { useLogbookActions } from '../logbook/useLogbookActions';

function OverlapBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOverlap = useCountedBroughtForward().length < useRecords('broughtForward').length;
  if (!hasOverlap) return null;
  return (
    <Banner
      tone="warning"
      icon="book-alert-outline"
      message={t('totals.broughtForward.overlap')}
      action={{ label: t('sync.review'), onPress: () => navigation.navigate('BroughtForward') }}
    />
  );
}

export function TotalsView(): ReactNode {
  const { t } = useTranslation();
  const { addFlight, bringForward } = useLogbookActions();
  const totals = useTotals();
  const hasTotals = Object.values(totals).some((value) => value > 0);
  return (
    <ScrollContent>
      {hasTotals ? (
        <>
          <RecentHoursCard totals={totals} />
          <OverlapBanner />
          <MonthlyHoursSection />
          <RoleSection totals={totals} />
          <ConditionsSection totals={totals} />
          {totals.totalMinutes > 0 && <BreakdownSection totalMinutes={totals.totalMinutes} />}
          <VisitedAirfieldsSection />
        </>
      ) : (
        <FirstPullGate>
          <EmptyState
            icon="chart-bar"
            title={t('totals.emptyTitle')}
            message={t('totals.emptyMessage')}
            action={addFlight}
          />
        </FirstPullGate>
      )}
      <ListCard>
        <ListRow {...bringForward} />
      </ListCard>
    </ScrollContent>
  );
}
