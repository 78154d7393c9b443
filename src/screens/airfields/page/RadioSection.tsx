import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Figure } from '../../../components/Stat';
import { useToday } from '../../../state/clock';
import type { Airfield } from '../../../utils/airfields/types';
import { preventLineBreaks } from '../../../utils/format/text';
import { formatDate } from '../../../utils/time/plainDates';

export function RadioSection({ airfield }: { airfield: Airfield }): ReactNode {
  const { t } = useTranslation();
  const currentYear = useToday().slice(0, 4);
  if (airfield.frequencies.length === 0) return null;

  function describeConfirmation(confirmedOn: string | null): string {
    if (!confirmedOn) return t('airfields.radio.unconfirmed');
    const date = formatDate(
      confirmedOn,
      confirmedOn.startsWith(currentYear) ? 'dayMonth' : 'dayMonthYear',
    );
    return t('airfields.radio.confirmed', { date: preventLineBreaks(date) });
  }

  return (
    <Section title={t('airfields.radio.title')}>
      <ListCard>
        {airfield.frequencies.map(({ label, mhz, confirmedOn }, index) => (
          <ListRow
            key={index}
            title={label ?? t('airfields.radio.noCallsign')}
            caption={describeConfirmation(confirmedOn)}
            trailing={<Figure value={mhz} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
