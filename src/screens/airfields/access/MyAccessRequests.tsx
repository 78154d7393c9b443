import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { ListSkeleton } from '../../../components/Skeleton';
import {
  type PilotAccessRequest,
  useMyAccessRequestsQuery,
} from '../../../state/airfields/accessRequests';
import { useAirfield, useGuideSyncQuery } from '../../../state/airfields/guide';
import { formatAccessCode } from '../../../utils/airfields/accessCodes';
import { getShortName } from '../../../utils/airfields/names';
import { formatUkDate } from '../../../utils/time/dayLabels';

const STATUS_TONES = { requested: 'warning', approved: 'success', revoked: 'danger' } as const;

function RequestRow({ request }: { request: PilotAccessRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const airfield = useAirfield(request.airfieldId);
  return (
    <ListRow
      title={airfield ? getShortName(airfield) : formatAccessCode(request.accessCode)}
      caption={t('airfields.access.askedOn', { date: formatUkDate(request.createdAt) })}
      trailing={
        <Badge
          tone={STATUS_TONES[request.status]}
          label={t(`airfields.access.statuses.${request.status}`)}
        />
      }
      onPress={airfield && (() => navigation.navigate('Airfield', { airfieldId: airfield.id }))}
    />
  );
}

export function MyAccessRequests(): ReactNode {
  const { t } = useTranslation();
  const query = useMyAccessRequestsQuery();
  // Fetches the airfield of a request that has just been approved.
  useGuideSyncQuery();
  return (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {(requests) =>
        requests.length > 0 && (
          <Section title={t('airfields.access.requests')}>
            <ListCard>
              {requests.map((request) => (
                <RequestRow key={request.id} request={request} />
              ))}
            </ListCard>
          </Section>
        )
      }
    </QueryContent>
  );
}
