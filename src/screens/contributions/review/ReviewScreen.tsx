import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RejectionSheet } from './RejectionSheet';
import { ReviewWarnings } from './ReviewWarnings';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Row } from '../../../components/layout';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import {
  type Decision,
  useReviewMutation,
  useReviewQueueQuery,
} from '../../../state/contributions/reviewQueue';
import { isOutdated } from '../../../utils/contributions/proposals';
import type { ReviewItem } from '../../../utils/contributions/types';
import type { ScreenProps } from '../../navigation/types';
import { ContributionDetails } from '../ContributionDetails';

function DecisionButtons({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const review = useReviewMutation(item.id);
  const [isRejecting, setIsRejecting] = useState(false);

  function submitDecision(decision: Decision): void {
    review.mutate(decision, {
      onSuccess: () => {
        setIsRejecting(false);
        showToast(t(`contributions.statuses.${decision.status}`));
        navigation.goBack();
      },
    });
  }

  function startRejection(): void {
    review.reset();
    setIsRejecting(true);
  }

  return (
    <>
      {!isRejecting && <ErrorBanner error={review.error} />}
      <Row>
        <Button
          flex={1}
          variant="secondary"
          label={t('contributions.review.reject')}
          isDisabled={review.isPending}
          onPress={startRejection}
        />
        <Button
          flex={1}
          label={t('contributions.review.approve')}
          isDisabled={isOutdated(item)}
          isBusy={review.isPending && !isRejecting}
          onPress={() => submitDecision({ status: 'approved' })}
        />
      </Row>
      <RejectionSheet
        isOpen={isRejecting}
        isBusy={review.isPending}
        error={review.error}
        onReject={(reason) => submitDecision({ status: 'rejected', reason })}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const query = useReviewQueueQuery();
  const item = query.data?.find(({ id }) => id === route.params.contributionId);
  return (
    <Screen
      title={t('contributions.review.itemTitle')}
      footer={item && <DecisionButtons item={item} />}
    >
      <QueryContent query={query}>
        {() =>
          item ? (
            <ContributionDetails contribution={item}>
              <ReviewWarnings item={item} />
            </ContributionDetails>
          ) : (
            <EmptyState
              icon="check-decagram-outline"
              title={t('contributions.review.goneTitle')}
              message={t('contributions.review.goneMessage')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
