import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LogRow } from './LogRow';
import type { BadgeProps } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { Stat, StatRow } from '../../../components/Stat';
import { useProfile } from '../../../state/account/profile';
import {
  useChargeStatus,
  useLinkedEntries,
  useUnsentCharges,
} from '../../../state/syndicates/charges';
import { useFlightLogQuery } from '../../../state/syndicates/flights';
import { groupBy } from '../../../utils/collections';
import { t } from '../../../utils/i18n';
import { describeHours, getPersonName } from '../../../utils/syndicates/labels';
import { computeGapsById, formatMeterHours } from '../../../utils/syndicates/meter';
import type { Charge, Syndicate, SyndicateFlight } from '../../../utils/syndicates/types';
import { formatDate, getMonthKey } from '../../../utils/time/plainDates';

const HOURS_NAMES = ['engineHours', 'airframeHours', 'checkDueAirframeHours'] as const;

function listBadges({ isVoid, billing }: SyndicateFlight, gapHours = 0): BadgeProps[] {
  if (isVoid) return [{ label: t('syndicates.log.removed') }];
  const badges: BadgeProps[] = [];
  if (gapHours !== 0) {
    const hours = describeHours(Math.abs(gapHours));
    const label = t(gapHours > 0 ? 'syndicates.log.gap' : 'syndicates.log.overlap', { hours });
    badges.push({ tone: 'warning', label });
  }
  if (billing?.corrections.length) badges.push({ label: t('syndicates.log.corrected') });
  return badges;
}

function HoursCard({ syndicate }: { syndicate: Syndicate }): ReactNode {
  const stats = HOURS_NAMES.flatMap((name) => {
    const hours = syndicate[name];
    return hours ? [{ label: t(`syndicates.log.${name}`), value: formatMeterHours(hours) }] : [];
  });
  if (stats.length === 0) return null;
  return (
    <Card>
      <StatRow>
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} unit={t('syndicates.hourUnit')} />
        ))}
      </StatRow>
    </Card>
  );
}

function UnsentRow({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const [entry] = useLinkedEntries(charge.id);
  const badge: BadgeProps =
    useChargeStatus(charge.id) === 'rejected'
      ? { tone: 'danger', label: t('syndicates.log.rejected') }
      : { tone: 'warning', label: t('syndicates.log.pending') };
  return (
    <LogRow
      flight={charge}
      pilotName={t('syndicates.people.you')}
      costGbp={charge.costGbp}
      badges={[badge]}
      onPress={() => entry && navigation.navigate('FlightDetail', { flightId: entry.id })}
    />
  );
}

interface MonthSectionsProps {
  syndicateId: string;
  flights: SyndicateFlight[];
}

function MonthSections({ syndicateId, flights }: MonthSectionsProps): ReactNode {
  const navigation = useNavigation();
  const userId = useProfile()?.id;
  const gapsById = computeGapsById(flights);
  return [...groupBy(flights, ({ date }) => getMonthKey(date))].map(([month, monthFlights]) => (
    <Section key={month} title={formatDate(month, 'monthYear')}>
      <ListCard>
        {monthFlights.map((flight) => (
          <LogRow
            key={flight.id}
            flight={flight}
            pilotName={getPersonName(flight.pilot, userId)}
            costGbp={flight.billing?.charge.costGbp}
            badges={listBadges(flight, gapsById.get(flight.id))}
            onPress={() =>
              navigation.navigate('SyndicateFlight', { syndicateId, flightId: flight.id })
            }
          />
        ))}
      </ListCard>
    </Section>
  ));
}

export function FlightLogView({ syndicate }: { syndicate: Syndicate }): ReactNode {
  const query = useFlightLogQuery(syndicate.id);
  const unsentCharges = useUnsentCharges().filter((charge) => charge.syndicateId === syndicate.id);
  return (
    <>
      <HoursCard syndicate={syndicate} />
      {unsentCharges.length > 0 && (
        <Section title={t('syndicates.log.unsent')}>
          <ListCard>
            {unsentCharges.map((charge) => (
              <UnsentRow key={charge.id} charge={charge} />
            ))}
          </ListCard>
        </Section>
      )}
      <QueryContent query={query}>
        {(flights) =>
          flights.length + unsentCharges.length > 0 ? (
            <MonthSections syndicateId={syndicate.id} flights={flights} />
          ) : (
            <EmptyState
              icon="gauge"
              title={t('syndicates.log.emptyTitle')}
              message={t('syndicates.log.emptyMessage')}
            />
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="surface"
          label={t('syndicates.log.showEarlier')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
