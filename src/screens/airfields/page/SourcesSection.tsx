import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { Airfield } from '../../../utils/airfields/types';
import { formatDate } from '../../../utils/time/plainDates';

export function SourcesSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('airfields.sources.title')}>
      <Card gap={4}>
        {airfield.sources.map(({ name, updatedOn }) => (
          <Text key={name} variant="caption" color="text">
            {t(`airfields.sources.${name}`, { date: formatDate(updatedOn) })}
          </Text>
        ))}
        <Text variant="caption">{t('airfields.sources.planningAid')}</Text>
      </Card>
    </Section>
  );
}
