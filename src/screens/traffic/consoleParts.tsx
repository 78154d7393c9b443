/** The parts of the Operator Console that lead to this area. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrafficStats } from './TrafficStats';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { StaleDataBanner } from '../../components/QueryContent';
import { useToday } from '../../state/clock';
import { useInboxQuery } from '../../state/traffic/inbox';
import { useTrafficQuery } from '../../state/traffic/traffic';
import type { Airfield } from '../../utils/airfields/types';

/** Renders nothing unless the traffic or the inbox failed to load. */
export function StaleCountsBanner({ airfield }: { airfield: Airfield }): ReactNode {
  const queries = [useTrafficQuery(airfield.id), useInboxQuery(airfield.id)];
  const failedQuery = queries.find(({ error }) => error);
  if (!failedQuery) return null;
  if (failedQuery.data === undefined)
    return <ErrorBanner error={failedQuery.error} onRetry={failedQuery.refetch} />;
  return <StaleDataBanner query={failedQuery} />;
}

export function TodayStats({ airfield }: { airfield: Airfield }): ReactNode {
  const { data: traffic } = useTrafficQuery(airfield.id);
  const today = useToday();
  // Without signal, the stored list can be that of an earlier day.
  return <TrafficStats traffic={traffic?.date === today ? traffic : undefined} />;
}

export function WaitingPprBadge({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { data: pprs = [] } = useInboxQuery(airfield.id);
  const count = pprs.filter(({ status }) => status === 'pending').length;
  return count > 0 && <Badge tone="warning" label={t('traffic.inbox.waitingCount', { count })} />;
}

export function TrafficLinksCard({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { airfieldId: airfield.id };
  return (
    <ListCard>
      <ListRow
        icon="inbox-outline"
        title={t('traffic.inbox.title')}
        trailing={<WaitingPprBadge airfield={airfield} />}
        onPress={() => navigation.navigate('PprInbox', params)}
      />
      <ListRow
        icon="airplane-landing"
        title={t('traffic.title')}
        caption={t('traffic.titleCaption')}
        onPress={() => navigation.navigate('Traffic', params)}
      />
      {!airfield.isPrivate && (
        <ListRow
          icon="code-tags"
          title={t('traffic.embed.title')}
          caption={t('traffic.embed.caption')}
          onPress={() => navigation.navigate('EmbedCode', params)}
        />
      )}
    </ListCard>
  );
}
