import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContributionDetails } from './ContributionDetails';
import { Banner } from '../../components/Banner';
import { DestructiveButton } from '../../components/destructiveActions';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import {
  useMyContributionsQuery,
  useWithdrawContributionMutation,
} from '../../state/contributions/contributions';
import type { Contribution } from '../../utils/contributions/types';
import type { ScreenProps } from '../navigation/types';

function MyContribution({ contribution }: { contribution: Contribution | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawal = useWithdrawContributionMutation();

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
        <DestructiveButton
          label={t('contributions.detail.withdraw')}
          title={t('contributions.detail.withdrawTitle')}
          message={t('contributions.detail.withdrawMessage')}
          doneMessage={t('contributions.detail.withdrawn')}
          isBusy={withdrawal.isPending}
          sendRequest={() => withdrawal.mutateAsync(contribution.id)}
          onDone={navigation.goBack}
        />
      )}
    </>
  );
}

export function ContributionScreen({ route }: ScreenProps<'Contribution'>): ReactNode {
  const { t } = useTranslation();
  const query = useMyContributionsQuery();
  return (
    <Screen title={t('contributions.detail.title')}>
      <QueryContent query={query}>
        {(contributions) => (
          <MyContribution
            contribution={contributions.find(({ id }) => id === route.params.contributionId)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
