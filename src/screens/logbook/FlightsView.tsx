import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstPullGate } from './FirstPullGate';
import { FlightList } from './FlightList';
import { LogbookIllustration } from './LogbookIllustration';
import { useLogbookActions } from './useLogbookActions';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { useRecords } from '../../state/logbook/records';
import { PassengerRecencyCard } from '../recency/PassengerRecencyCard';
import { SyncBanner } from '../sync/SyncBanner';
import { TotalsCard } from '../totals/TotalsCard';

function EmptyLogbook(): ReactNode {
  const { t } = useTranslation();
  const { addFlight, importLogbook, bringForward } = useLogbookActions();
  const hasBroughtForward = useRecords('broughtForward').length > 0;
  return (
    <>
      <SyncBanner />
      {hasBroughtForward && <TotalsCard />}
      <EmptyState
        illustration={<LogbookIllustration />}
        title={t('logbook.emptyTitle')}
        message={t('logbook.emptyMessage')}
        action={addFlight}
      />
      <ListCard>
        <ListRow {...importLogbook} />
        <ListRow {...bringForward} />
      </ListCard>
    </>
  );
}

export function FlightsView(): ReactNode {
  const flights = useRecords('flight');
  if (flights.length === 0) {
    return (
      <ScrollContent>
        <FirstPullGate>
          <EmptyLogbook />
        </FirstPullGate>
      </ScrollContent>
    );
  }
  return (
    <FlightList
      flights={flights}
      header={
        <>
          <SyncBanner />
          <TotalsCard />
          <PassengerRecencyCard />
        </>
      }
    />
  );
}
