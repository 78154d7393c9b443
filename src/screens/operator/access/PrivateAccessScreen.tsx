import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessCodeCard } from './AccessCodeCard';
import { AccessRequestRow } from './AccessRequestRow';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useAirfield } from '../../../state/airfields/guide';
import {
  type OperatorAccessRequest,
  useAccessRequestsQuery,
} from '../../../state/operator/privateAccess';
import { groupBy } from '../../../utils/collections';
import { UnavailableAirfieldScreen } from '../../airfields/UnavailableAirfieldScreen';
import type { ScreenProps } from '../../navigation/types';

const STATUS_ORDER = ['requested', 'approved', 'revoked'] as const;

function RequestSections({ requests }: { requests: OperatorAccessRequest[] }): ReactNode {
  const { t } = useTranslation();
  if (requests.length === 0) {
    return (
      <EmptyState
        icon="account-key-outline"
        title={t('operator.access.emptyTitle')}
        message={t('operator.access.emptyMessage')}
      />
    );
  }
  const requestsByStatus = groupBy(requests, ({ status }) => status);
  return STATUS_ORDER.filter((status) => requestsByStatus.has(status)).map((status) => (
    <Section key={status} title={t(`airfields.access.statuses.${status}`)}>
      <ListCard>
        {requestsByStatus.get(status)?.map((request) => (
          <AccessRequestRow key={request.id} request={request} />
        ))}
      </ListCard>
    </Section>
  ));
}

export function PrivateAccessScreen({ route }: ScreenProps<'PrivateAccess'>): ReactNode {
  const { t } = useTranslation();
  const airfield = useAirfield(route.params.airfieldId);
  const query = useAccessRequestsQuery(route.params.airfieldId);
  if (!airfield) return <UnavailableAirfieldScreen />;
  return (
    <Screen title={t('operator.access.title')}>
      <AccessCodeCard airfield={airfield} />
      <QueryContent query={query}>
        {(requests) => <RequestSections requests={requests} />}
      </QueryContent>
    </Screen>
  );
}
