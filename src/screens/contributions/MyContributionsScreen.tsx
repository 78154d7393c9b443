import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContributeSection } from './ContributeSection';
import { ContributorSignInPrompt } from './ContributionForm';
import { ContributionRow } from './ContributionRow';
import { StatusBadge } from './StatusBadge';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useIsSignedIn } from '../../state/account/profile';
import { useMyContributionsQuery } from '../../state/contributions/contributions';
import type { Contribution } from '../../utils/contributions/types';

function ContributionList({ contributions }: { contributions: Contribution[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (contributions.length === 0) {
    return (
      <EmptyState
        icon="hand-heart-outline"
        title={t('contributions.emptyTitle')}
        message={t('contributions.emptyMessage')}
      />
    );
  }
  return (
    <ListCard>
      {contributions.map((contribution) => (
        <ContributionRow
          key={contribution.id}
          contribution={contribution}
          trailing={<StatusBadge status={contribution.status} />}
          onPress={() => navigation.navigate('Contribution', { contributionId: contribution.id })}
        />
      ))}
    </ListCard>
  );
}

export function MyContributionsScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useMyContributionsQuery();
  return (
    <Screen title={t('contributions.title')}>
      {isSignedIn ? (
        <>
          <QueryContent query={query}>
            {(contributions) => <ContributionList contributions={contributions} />}
          </QueryContent>
          <ContributeSection />
        </>
      ) : (
        <ContributorSignInPrompt />
      )}
    </Screen>
  );
}
