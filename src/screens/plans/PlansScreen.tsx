import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanRow } from './PlanRow';
import { PlansHeadline } from './PlansHeadline';
import { PlanTiles } from './PlanTiles';
import { useAllPlanItems } from './useAllPlanItems';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useNowMs } from '../../state/clock';
import { usePprsQuery, useUpcomingPprs } from '../../state/ppr/pprs';
import { findNextPpr } from '../../utils/ppr/pprStates';
import { AlertsButton } from '../alerts/AlertsButton';

export function PlansScreen(): ReactNode {
  const { t } = useTranslation();
  const nextPpr = findNextPpr(useUpcomingPprs(), useNowMs());
  const items = useAllPlanItems().filter(({ id }) => id !== nextPpr?.id);
  const { isLoading, isLoadingError } = usePprsQuery();
  const arePlansKnown = items.length > 0 || !(isLoading || isLoadingError);
  return (
    <Screen kind="tab" title={t('common.tabs.plans')} actions={<AlertsButton />}>
      <PlansHeadline nextPpr={nextPpr} />
      <PlanTiles />
      {arePlansKnown && (
        <Section title={t('plans.comingUp')} detail={t('common.ukTime')}>
          <ListCard>
            {items.map((item) => (
              <PlanRow key={item.id} item={item} />
            ))}
            {items.length === 0 && (
              <ListRow
                icon="calendar-blank-outline"
                title={t(nextPpr ? 'plans.nothingElse' : 'plans.nothing')}
                caption={t('plans.nothingCaption')}
              />
            )}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
