import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingPprCard } from './PendingPprCard';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/Section';
import { useToday } from '../../state/clock';
import { useInboxQuery } from '../../state/traffic/inbox';
import { getRegistrationLabel } from '../../utils/ppr/labels';
import type { Ppr } from '../../utils/ppr/types';
import { NotificationPermissionBanner } from '../alerts/NotificationPermissionBanner';
import type { ScreenProps } from '../navigation/types';
import { PprRow } from '../ppr/PprRow';

function InboxHeader({ pprs, today }: { pprs: Ppr[]; today: string }): ReactNode {
  const { t } = useTranslation();
  const pendingPprs = pprs.filter(({ status }) => status === 'pending');
  if (pprs.length === 0) {
    return (
      <EmptyState
        icon="inbox-outline"
        title={t('traffic.inbox.emptyTitle')}
        message={t('traffic.inbox.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('traffic.inbox.waiting')} detail={t('common.ukTime')} />
      {pendingPprs.map((ppr) => (
        <PendingPprCard key={ppr.id} ppr={ppr} today={today} />
      ))}
      {pendingPprs.length === 0 && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          message={t('traffic.inbox.noneWaiting')}
        />
      )}
      {pendingPprs.length < pprs.length && <SectionHeader title={t('traffic.inbox.answered')} />}
    </>
  );
}

export function PprInboxScreen({ navigation, route }: ScreenProps<'PprInbox'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const query = useInboxQuery(route.params.airfieldId);
  return (
    <Screen
      title={t('traffic.inbox.title')}
      isScrolling={false}
      actions={
        <IconButton
          icon="plus"
          label={t('traffic.phoned.add.inbound')}
          onPress={() => navigation.navigate('PhonedArrival', route.params)}
        />
      }
    >
      <CardList
        items={query.data?.filter(({ status }) => status !== 'pending') ?? []}
        getKey={({ id }) => id}
        header={
          <>
            <NotificationPermissionBanner />
            <QueryContent query={query}>
              {(pprs) => <InboxHeader pprs={pprs} today={today} />}
            </QueryContent>
          </>
        }
        renderRow={(ppr) => (
          <PprRow
            ppr={ppr}
            today={today}
            title={getRegistrationLabel(ppr)}
            detail={ppr.origin}
            onPress={() => navigation.navigate('OperatorPpr', { pprId: ppr.id })}
          />
        )}
      />
    </Screen>
  );
}
