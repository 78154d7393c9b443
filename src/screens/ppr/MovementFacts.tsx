import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Movement } from '../../utils/ppr/types';
import { describeUkTime } from '../../utils/time/dayLabels';

interface MovementFactsProps {
  title: string;
  movement: Partial<Movement> & Pick<Movement, 'createdAt'>;
  /** Further rows. */
  children?: ReactNode;
}

/** The details that MovementCard leaves out. */
export function MovementFacts({ title, movement, children }: MovementFactsProps): ReactNode {
  const { t } = useTranslation();
  const facts = [
    { title: t('ppr.fields.origin'), value: movement.origin ?? '' },
    { title: t('ppr.fields.destination'), value: movement.destination ?? '' },
    { title: t('ppr.fields.aircraftType'), value: movement.aircraftType },
    { title: t('ppr.detail.pilot'), value: movement.pilotName },
    { title: t('ppr.fields.phone'), value: movement.phone },
    { title: t('ppr.fields.notes'), caption: movement.notes },
    { title: t('ppr.detail.sent'), value: describeUkTime(movement.createdAt) },
  ].filter(({ value, caption }) => value || caption);
  return (
    <Section title={title} detail={t('common.ukTime')}>
      <ListCard>
        {facts.map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
        {children}
      </ListCard>
    </Section>
  );
}
