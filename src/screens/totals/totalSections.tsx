import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTotalFigures } from './useTotalFigures';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProportionRow } from '../../components/ProportionRow';
import { Section } from '../../components/Section';
import { Figure } from '../../components/Stat';
import type { Totals } from '../../utils/totals/totals';

const ROLE_ROWS = [
  { name: 'p1Minutes', captionKey: undefined },
  { name: 'p1sMinutes', captionKey: 'totals.includedInP1' },
  { name: 'instructorMinutes', captionKey: 'totals.includedInP1' },
  { name: 'dualMinutes', captionKey: undefined },
  { name: 'p2Minutes', captionKey: undefined },
  { name: 'simulatorMinutes', captionKey: 'totals.outsideTotalTime' },
  { name: 'passengerMinutes', captionKey: 'totals.outsideTotalTime' },
] as const;

const CONDITION_ROWS = [
  { name: 'nightMinutes', icon: 'weather-night' },
  { name: 'instrumentMinutes', icon: 'gauge' },
  { name: 'ifrMinutes', icon: 'weather-cloudy' },
  { name: 'dayLandingCount', icon: 'airplane-landing' },
  { name: 'nightLandingCount', icon: 'airplane-landing' },
] as const;

export function RoleSection({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const getFigure = useTotalFigures(totals);
  return (
    <Section title={t('totals.byRole')}>
      <ListCard>
        {ROLE_ROWS.filter(({ name }) => totals[name] > 0).map(({ name, captionKey }) => {
          const { label, ...figure } = getFigure(name);
          return (
            <ProportionRow
              key={name}
              title={label}
              caption={captionKey && t(captionKey)}
              fraction={totals[name] / totals.totalMinutes}
              {...figure}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function ConditionsSection({ totals }: { totals: Totals }): ReactNode {
  const { t } = useTranslation();
  const getFigure = useTotalFigures(totals);
  const rows = CONDITION_ROWS.filter(({ name }) => totals[name] > 0);
  if (rows.length === 0) return null;
  return (
    <Section title={t('totals.conditions')}>
      <ListCard>
        {rows.map(({ name, icon }) => {
          const { label, value, onPress } = getFigure(name);
          return (
            <ListRow
              key={name}
              icon={icon}
              title={label}
              trailing={<Figure value={value} />}
              onPress={onPress}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
