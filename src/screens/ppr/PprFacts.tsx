import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Ppr } from '../../utils/ppr/types';
import { describeUkTime } from '../../utils/time/dayLabels';

/** The details that PprCard leaves out. `children` are further rows. */
export function PprFacts({
  title,
  ppr,
  children,
}: {
  title: string;
  ppr: Ppr;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const facts = [
    { title: t('ppr.fields.origin'), value: ppr.origin },
    { title: t('ppr.fields.aircraftType'), value: ppr.aircraftType },
    { title: t('ppr.detail.pilot'), value: ppr.pilotName },
    { title: t('ppr.fields.phone'), value: ppr.phone },
    { title: t('ppr.fields.notes'), caption: ppr.notes },
    { title: t('ppr.detail.sent'), value: describeUkTime(ppr.createdAt) },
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
