import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownSection } from './BreakdownSection';
import { MonthlyHoursSection } from './MonthlyHoursSection';
import { RecentHoursCard } from './RecentHoursCard';
import { ConditionsSection, RoleSection } from './totalSections';
import { VisitedAirfieldsSection } from './VisitedAirfieldsSection';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { useTotals } from '../../state/totals/totals';
import { FirstPullGate } from '../logbook/FirstPullGate';
import { useLogbookActions } from '../logbook/useLogbookActions';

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
