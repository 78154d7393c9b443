import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { FloatingButton } from '../../../components/FloatingButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useToday } from '../../../state/clock';
import { useAirfieldFinder } from '../../../state/logbook/airfieldFinder';
import { useRecords } from '../../../state/logbook/records';
import { useCharges } from '../../../state/syndicates/charges';
import { groupBy } from '../../../utils/collections';
import { createNextFlight } from '../../../utils/logbook/flightDrafts';
import { describeRoute } from '../../../utils/logbook/flightLabels';
import {
  createSyndicateAircraft,
  listUnloggedEntries,
} from '../../../utils/syndicates/logbookLinks';
import type { Syndicate } from '../../../utils/syndicates/types';
import { formatDate } from '../../../utils/time/plainDates';

const MAX_OFFERED_DAY_COUNT = 5;

/** Offers the pilot's unlogged entries first, so that no flight is typed twice. */
export function LogFlightButton({ syndicate }: { syndicate: Syndicate }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const findAirfield = useAirfieldFinder();
  const flights = useRecords('flight');
  const entries = listUnloggedEntries(flights, useCharges(), syndicate);
  const days = [...groupBy(entries, ({ date }) => date)].slice(0, MAX_OFFERED_DAY_COUNT);
  const [isOpen, setIsOpen] = useState(false);

  function addFlight(): void {
    setIsOpen(false);
    const fleet = [createSyndicateAircraft(syndicate.id, syndicate)];
    const draft = createNextFlight({ id: randomUUID(), date: today }, { flights, fleet });
    navigation.navigate('FlightForm', { draft });
  }

  function logDay(date: string): void {
    setIsOpen(false);
    navigation.navigate('SyndicateLogEntries', { syndicate, date });
  }

  return (
    <>
      <FloatingButton
        icon="plus"
        label={t('syndicates.log.action')}
        onPress={days.length > 0 ? () => setIsOpen(true) : addFlight}
      />
      {isOpen && (
        <Sheet title={t('syndicates.log.chooseTitle')} onClose={() => setIsOpen(false)}>
          <ListCard>
            <ListRow
              icon="plus"
              title={t('syndicates.log.newFlight')}
              caption={t('syndicates.log.newFlightCaption')}
              onPress={addFlight}
            />
          </ListCard>
          <Section title={t('syndicates.log.fromLogbook')}>
            <ListCard>
              {days.map(([date, legs]) => (
                <ListRow
                  key={date}
                  icon="book-open-outline"
                  title={formatDate(date)}
                  caption={legs
                    .map((leg) => describeRoute(leg, findAirfield))
                    .reverse()
                    .join('\n')}
                  onPress={() => logDay(date)}
                />
              ))}
            </ListCard>
          </Section>
        </Sheet>
      )}
    </>
  );
}
