import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlyOutIllustration } from './FlyOutIllustration';
import { FlyOutSignInPrompt } from './FlyOutSignInPrompt';
import { NextFlyOutCard } from './NextFlyOutCard';
import { useFlyOutPlanItems } from './useFlyOutPlanItems';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useIsSignedIn } from '../../state/account/profile';
import { useAirfield } from '../../state/airfields/guide';
import { useFlyOutsQuery } from '../../state/flyOuts/flyOuts';
import type { FlyOut } from '../../utils/flyOuts/flyOuts';
import type { ScreenProps } from '../navigation/types';
import { PlanRow } from '../plans/PlanRow';

function FlyOutList({ next }: { next: FlyOut }): ReactNode {
  const { t } = useTranslation();
  const destination = useAirfield(next.destinationId);
  const items = useFlyOutPlanItems().slice(destination ? 1 : 0);
  return (
    <>
      {destination && <NextFlyOutCard flyOut={next} destination={destination} />}
      {items.length > 0 && (
        <Section title={t('plans.comingUp')}>
          <ListCard>
            {items.map((item) => (
              <PlanRow key={item.id} item={item} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function FlyOutsScreen({ navigation }: ScreenProps<'FlyOuts'>): ReactNode {
  const { t } = useTranslation();
  const query = useFlyOutsQuery();
  if (!useIsSignedIn()) {
    return (
      <Screen title={t('flyOuts.title')}>
        <FlyOutSignInPrompt />
      </Screen>
    );
  }

  return (
    <Screen title={t('flyOuts.title')}>
      <QueryContent query={query}>
        {([next]) =>
          next ? (
            <FlyOutList next={next} />
          ) : (
            <EmptyState
              illustration={<FlyOutIllustration />}
              title={t('flyOuts.empty.title')}
              message={t('flyOuts.empty.message')}
            />
          )
        }
      </QueryContent>
      <Button
        icon="plus"
        label={t('flyOuts.start')}
        onPress={() => navigation.navigate('FlyOutForm')}
      />
      <Button
        variant="surface"
        icon="ticket-confirmation-outline"
        label={t('flyOuts.join.open')}
        onPress={() => navigation.navigate('JoinFlyOut')}
      />
    </Screen>
  );
}
