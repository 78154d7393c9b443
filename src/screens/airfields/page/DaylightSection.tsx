import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Stat, StatRow } from '../../../components/Stat';
import { useToday } from '../../../state/clock';
import { formatSunTimes } from '../../../utils/airfields/sunTimes';
import type { Airfield } from '../../../utils/airfields/types';

export function DaylightSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const { sunrise, sunset, nightStart } = formatSunTimes(airfield, useToday());
  return (
    <Section title={t('airfields.daylight.title')} detail={t('common.ukTime')}>
      <Card>
        <StatRow>
          <Stat label={t('airfields.daylight.sunrise')} value={sunrise} />
          <Stat label={t('airfields.daylight.sunset')} value={sunset} />
          <Stat label={t('airfields.daylight.nightStart')} value={nightStart} />
        </StatRow>
      </Card>
    </Section>
  );
}
