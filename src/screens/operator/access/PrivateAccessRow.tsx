import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useAccessRequestsQuery } from '../../../state/operator/privateAccess';
import type { Airfield } from '../../../utils/airfields/types';

export function WaitingAccessBadge({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { data: requests = [] } = useAccessRequestsQuery(airfield.id);
  const count = requests.filter(({ status }) => status === 'requested').length;
  return count > 0 && <Badge tone="warning" label={t('operator.access.waitingCount', { count })} />;
}

export function PrivateAccessRow({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="key-outline"
      title={t('operator.access.title')}
      trailing={<WaitingAccessBadge airfield={airfield} />}
      onPress={() => navigation.navigate('PrivateAccess', { airfieldId: airfield.id })}
    />
  );
}
