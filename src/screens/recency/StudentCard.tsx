import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useTotals } from '../../state/totals/totals';
import { useTotalFigures } from '../totals/useTotalFigures';

export function StudentCard(): ReactNode {
  const { t } = useTranslation();
  const getFigure = useTotalFigures(useTotals());
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('recency.student.title')}
      </Text>
      <StatRow>
        <Stat size="title" {...getFigure('dualMinutes')} />
        <Stat size="title" {...getFigure('p1Minutes')} />
        <Stat size="title" {...getFigure('landingCount')} />
      </StatRow>
      <Banner icon="school-outline" message={t('recency.student.message')} />
    </Card>
  );
}
