import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LegForm } from './LegForm';
import { useRecordingControls } from './useRecordingControls';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useReviewQuery } from '../../state/flightLogger/recording';
import type { ScreenProps } from '../navigation/types';

export function FlightReviewScreen({ navigation }: ScreenProps<'FlightReview'>): ReactNode {
  const { t } = useTranslation();
  const { discardFlight } = useRecordingControls();
  const { data: review, isError, refetch } = useReviewQuery();
  const [completedCount, setCompletedCount] = useState(0);
  const [isLoggingAnyway, setIsLoggingAnyway] = useState(false);

  async function discardAndClose(): Promise<void> {
    if (await discardFlight()) navigation.goBack();
  }

  if (!review) {
    return (
      <Screen kind="modal" title={t('flightLogger.review.title')}>
        {isError ? (
          <EmptyState
            icon="alert-circle-outline"
            title={t('common.loadFailed')}
            message={t('flightLogger.ended.message')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }

  if (review.recording.mode === 'gps' && review.legs.length === 0 && !isLoggingAnyway) {
    return (
      <Screen kind="modal" title={t('flightLogger.review.title')}>
        <EmptyState
          icon="airplane-off"
          title={t('flightLogger.review.noTakeoff.title')}
          message={t('flightLogger.review.noTakeoff.message')}
          action={{
            label: t('flightLogger.review.noTakeoff.action'),
            onPress: () => setIsLoggingAnyway(true),
          }}
        />
        <Button
          variant="destructive"
          label={t('flightLogger.discard.action')}
          onPress={discardAndClose}
        />
      </Screen>
    );
  }

  const legIndex = review.recording.reviewedLegCount + completedCount;
  const hasNextLeg = legIndex + 1 < review.legs.length;

  function showNextStep(isSaved: boolean): void {
    if (hasNextLeg) setCompletedCount(completedCount + 1);
    else navigation.popTo('Tabs', { screen: isSaved ? 'LogbookTab' : 'FlyTab' });
  }

  return <LegForm key={legIndex} review={review} legIndex={legIndex} onCompleted={showNextStep} />;
}
