import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContributionDetails } from './ContributionDetails';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { requestConfirmation } from '../../components/confirmation';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { showErrorToast, showToast } from '../../components/toast';
import {
  useMyContributionsQuery,
  useWithdrawContributionMutation,
} from '../../state/contributions/contributions';
import type { Contribution } from '../../utils/contributions/types';
import type { ScreenProps } from '../navigation/types';

interface MyContributionProps {
  contribution: Contribution | undefined;
  onWithdrawn(): void;
}

function MyContribution({ contribution, onWithdrawn }: MyContributionProps): ReactNode {
  const { t } = useTranslation();
  const withdrawal = useWithdrawContributionMutation();

  async function withdrawContribution(contributionId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('contributions.detail.withdrawTitle'),
      message: t('contributions.detail.withdrawMessage'),
      confirmLabel: t('contributions.detail.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    withdrawal.mutate(contributionId, { onSuccess: onWithdrawn, onError: showErrorToast });
  }

  if (!contribution) {
    return (
      <EmptyState
        icon="hand-heart-outline"
        title={t('contributions.detail.withdrawn')}
        message={t('contributions.detail.withdrawnMessage')}
      />
    );
  }
  return (
    <>
      <ContributionDetails contribution={contribution}>
        {contribution.status === 'rejected' && (
          <Banner
            tone="danger"
            icon="message-alert-outline"
            title={t('contributions.detail.reason')}
            message={contribution.reason}
          />
        )}
      </ContributionDetails>
      {contribution.status === 'pending' && (
        <Button
          variant="destructive"
          label={t('contributions.detail.withdraw')}
          isBusy={withdrawal.isPending}
          onPress={() => withdrawContribution(contribution.id)}
        />
      )}
    </>
  );
}

export function ContributionScreen({ navigation, route }: ScreenProps<'Contribution'>): ReactNode {
  const { t } = useTranslation();
  const query = useMyContributionsQuery();
  return (
    <Screen title={t('contributions.detail.title')}>
      <QueryContent query={query}>
        {(contributions) => (
          <MyContribution
            contribution={contributions.find(({ id }) => id === route.params.contributionId)}
            onWithdrawn={() => {
              showToast(t('contributions.detail.withdrawn'));
              navigation.goBack();
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
