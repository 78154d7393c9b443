import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FlyInRow } from './FlyInRow';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { useFlyInsQuery } from '../../state/events/events';
import type { Airfield } from '../../utils/airfields/types';

/** The coming fly-ins at `airfield`, for its page. Renders nothing if there are none. */
export function AirfieldFlyInsSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const flyIns = useFlyInsQuery().data?.filter(({ airfieldId }) => airfieldId === airfield.id);
  if (!flyIns?.length) return null;
  return (
    <Section title={t('events.title')}>
      <ListCard>
        {flyIns.map((flyIn) => (
          <FlyInRow key={flyIn.id} flyIn={{ ...flyIn, distanceFromHomeNm: null }} />
        ))}
      </ListCard>
    </Section>
  );
}
