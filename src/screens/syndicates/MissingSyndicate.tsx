import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AircraftCardSkeleton } from './AircraftCard';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useIsSignedIn } from '../../state/account/profile';
import { useSyndicatesQuery } from '../../state/syndicates/syndicates';

/** Replaces a screen whose syndicate has not loaded, or is no longer one of the user's. */
export function MissingSyndicate(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useSyndicatesQuery();
  const notice = (
    <EmptyState
      icon="account-off-outline"
      title={t('syndicates.missingTitle')}
      message={t('syndicates.missingMessage')}
    />
  );
  return (
    <Screen title={t('syndicates.title')}>
      {isSignedIn ? (
        <QueryContent query={query} skeleton={<AircraftCardSkeleton />}>
          {() => notice}
        </QueryContent>
      ) : (
        notice
      )}
    </Screen>
  );
}
