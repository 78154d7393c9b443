import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useProfile } from '../../state/account/profile';
import { useReviewQueueQuery } from '../../state/contributions/reviewQueue';

function ReviewQueueRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReviewQueueQuery().data?.length ?? 0;
  return (
    <ListRow
      icon="check-decagram-outline"
      title={t('contributions.review.title')}
      trailing={
        count > 0 && (
          <Badge tone="warning" label={t('contributions.review.waitingCount', { count })} />
        )
      }
      onPress={() => navigation.navigate('ReviewQueue')}
    />
  );
}

export function ContributionsCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <ListCard>
      {profile?.isModerator && <ReviewQueueRow />}
      <ListRow
        icon="hand-heart-outline"
        title={t('contributions.title')}
        caption={t('contributions.caption')}
        onPress={() => navigation.navigate('MyContributions')}
      />
    </ListCard>
  );
}
