import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import type { Airfield } from '../../../utils/airfields/types';

export function BriefingSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  if (!airfield.briefing) return null;
  return (
    <Section title={t('airfields.visiting.briefing')}>
      <Card gap={8}>
        {airfield.briefing.split(/[\r\n]+/).map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </Card>
    </Section>
  );
}
