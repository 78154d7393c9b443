import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AircraftCard, AircraftCardSkeleton } from './AircraftCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Touchable } from '../../components/Touchable';
import { useIsSignedIn } from '../../state/account/profile';
import { useSyndicatesQuery } from '../../state/syndicates/syndicates';
import type { Syndicate } from '../../utils/syndicates/types';

function SyndicateList({ syndicates }: { syndicates: Syndicate[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = syndicates.length === 0;
  return (
    <>
      {isEmpty && (
        <EmptyState
          icon="account-group-outline"
          title={t('syndicates.emptyTitle')}
          message={t('syndicates.emptyMessage')}
        />
      )}
      {syndicates.map((syndicate) => (
        <Section
          key={syndicate.id}
          title={syndicate.name}
          detail={t('syndicates.members.count', { count: syndicate.members.length })}
        >
          <Touchable
            aria-label={syndicate.name}
            onPress={() => navigation.navigate('Syndicate', { syndicateId: syndicate.id })}
          >
            <AircraftCard syndicate={syndicate} hasChevron />
          </Touchable>
        </Section>
      ))}
      <Button
        variant={isEmpty ? 'primary' : 'surface'}
        icon="ticket-confirmation-outline"
        label={t('syndicates.join.action')}
        onPress={() => navigation.navigate('JoinSyndicate')}
      />
      <Button
        variant="surface"
        icon="plus"
        label={t('syndicates.create')}
        onPress={() => navigation.navigate('SyndicateForm')}
      />
    </>
  );
}

export function SyndicatesScreen(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const query = useSyndicatesQuery();
  return (
    <Screen title={t('syndicates.title')}>
      {isSignedIn ? (
        <QueryContent query={query} skeleton={<AircraftCardSkeleton />}>
          {(syndicates) => <SyndicateList syndicates={syndicates} />}
        </QueryContent>
      ) : (
        <SignInPrompt
          icon="account-group-outline"
          title={t('syndicates.emptyTitle')}
          message={t('syndicates.signedOutMessage')}
        />
      )}
    </Screen>
  );
}
