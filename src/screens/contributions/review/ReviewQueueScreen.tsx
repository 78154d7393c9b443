import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useReviewQueueQuery } from '../../../state/contributions/reviewQueue';
import { isOutdated } from '../../../utils/contributions/proposals';
import type { ReviewItem } from '../../../utils/contributions/types';
import { ContributionRow } from '../ContributionRow';

function ReviewRow({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ContributionRow
      contribution={item}
      trailing={
        isOutdated(item) && <Badge tone="warning" label={t('contributions.review.outdated')} />
      }
      onPress={() => navigation.navigate('Review', { contributionId: item.id })}
    />
  );
}

function ReviewList({ items }: { items: ReviewItem[] }): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) {
    return (
      <EmptyState
        icon="check-decagram-outline"
        title={t('contributions.review.emptyTitle')}
        message={t('contributions.review.emptyMessage')}
      />
    );
  }
  return (
    <Section
      title={t('contributions.review.waitingCount', { count: items.length })}
      detail={t('contributions.review.oldestFirst')}
    >
      <ListCard>
        {items.map((item) => (
          <ReviewRow key={item.id} item={item} />
        ))}
      </ListCard>
    </Section>
  );
}

export function ReviewQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReviewQueueQuery();
  return (
    <Screen title={t('contributions.review.title')}>
      <QueryContent query={query}>{(items) => <ReviewList items={items} />}</QueryContent>
    </Screen>
  );
}
