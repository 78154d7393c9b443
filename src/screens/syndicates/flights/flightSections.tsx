import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useLinkedEntries } from '../../../state/syndicates/charges';
import { useChargeSyncQuery } from '../../../state/syndicates/syndicateSync';
import type { Schemas } from '../../../utils/api/types';
import { describeChange, getPersonName } from '../../../utils/syndicates/labels';
import { formatUkDate } from '../../../utils/time/dayLabels';
import { FlightRow } from '../../logbook/FlightRow';

export function EntriesSection({ chargeId }: { chargeId: string }): ReactNode {
  const { t } = useTranslation();
  const entries = useLinkedEntries(chargeId);
  useChargeSyncQuery();
  if (entries.length === 0) return null;
  return (
    <Section title={t('syndicates.log.entries')}>
      <ListCard>
        {entries.map((entry) => (
          <FlightRow key={entry.id} flight={entry} />
        ))}
      </ListCard>
    </Section>
  );
}

export function CorrectionsSection({
  corrections,
}: Pick<Schemas['SyndicateBilling'], 'corrections'>): ReactNode {
  const { t } = useTranslation();
  if (corrections.length === 0) return null;
  return (
    <Section title={t('syndicates.flight.corrections')}>
      <ListCard>
        {corrections.map(({ id, author, createdAt, changes }) => (
          <ListRow
            key={id}
            icon="history"
            title={getPersonName(author)}
            caption={changes.map(describeChange).join('\n')}
            trailing={<Text variant="caption">{formatUkDate(createdAt, 'dayMonth')}</Text>}
          />
        ))}
      </ListCard>
    </Section>
  );
}
