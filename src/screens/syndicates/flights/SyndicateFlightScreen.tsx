import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountDueRow } from './chargeRows';
import { CorrectionsSection, EntriesSection } from './flightSections';
import { Banner } from '../../../components/Banner';
import { ListCard, SummaryCard } from '../../../components/Card';
import { DestructiveButton } from '../../../components/destructiveActions';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { Screen } from '../../../components/Screen';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useUnits } from '../../../state/preferences';
import { useSyndicateFlightQuery, useVoidFlightMutation } from '../../../state/syndicates/flights';
import { useSyndicate } from '../../../state/syndicates/syndicates';
import { joinDetails, UNKNOWN_VALUE } from '../../../utils/format/text';
import { describeFuel, describeHours, getPersonName } from '../../../utils/syndicates/labels';
import { computeMeterHours, formatMeterHours } from '../../../utils/syndicates/meter';
import type { Syndicate, SyndicateFlight } from '../../../utils/syndicates/types';
import { formatDate } from '../../../utils/time/plainDates';
import type { ScreenProps } from '../../navigation/types';
import { MissingSyndicate } from '../MissingSyndicate';

interface FlightDetailsProps {
  syndicate: Syndicate;
  flight: SyndicateFlight;
}

function FlightDetails({ syndicate, flight }: FlightDetailsProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const meterHours = computeMeterHours(flight);
  return (
    <>
      <SummaryCard>
        <Column>
          <Text variant="caption">
            {joinDetails(formatDate(flight.date, 'full'), syndicate.registration)}
          </Text>
          <Text variant="subtitle">{getPersonName(flight.pilot)}</Text>
        </Column>
        <StatRow>
          {(['meterStart', 'meterEnd'] as const).map((name) => (
            <Stat
              key={name}
              label={t(`flightForm.${name}.${syndicate.meterKind}`)}
              value={formatMeterHours(flight[name])}
            />
          ))}
          <Stat label={t('syndicates.flight.hours')} value={formatMeterHours(meterHours)} />
        </StatRow>
      </SummaryCard>
      {flight.isVoid && (
        <Banner tone="warning" icon="cancel" message={t('syndicates.flight.removedNotice')} />
      )}
      <ListCard>
        <ListRow
          title={t('syndicates.readings.airframeHours')}
          value={describeHours(flight.airframeHours ?? meterHours)}
        />
        <ListRow
          title={t('syndicates.flight.fuelAdded')}
          value={flight.fuelLitres ? describeFuel(flight.fuelLitres, units) : UNKNOWN_VALUE}
        />
        {flight.billing && !flight.isVoid && <AmountDueRow charge={flight.billing.charge} />}
      </ListCard>
      <EntriesSection chargeId={flight.id} />
      <CorrectionsSection corrections={flight.billing?.corrections ?? []} />
    </>
  );
}

export function SyndicateFlightScreen({
  navigation,
  route,
}: ScreenProps<'SyndicateFlight'>): ReactNode {
  const { t } = useTranslation();
  const syndicate = useSyndicate(route.params.syndicateId);
  const query = useSyndicateFlightQuery(route.params);
  const voidFlight = useVoidFlightMutation(route.params);
  if (!syndicate) return <MissingSyndicate />;

  // The server sends the charge only to those who may correct it.
  const charge = query.data?.isVoid ? undefined : query.data?.billing?.charge;
  return (
    <Screen
      title={t('syndicates.flight.title')}
      actions={
        charge && (
          <IconButton
            icon="pencil-outline"
            label={t('syndicates.flight.correct')}
            onPress={() => navigation.navigate('SyndicateCorrection', { syndicate, charge })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(flight) => <FlightDetails syndicate={syndicate} flight={flight} />}
      </QueryContent>
      {charge && (
        <DestructiveButton
          label={t('syndicates.flight.remove')}
          title={t('syndicates.flight.removeTitle')}
          message={t('syndicates.flight.removeMessage')}
          doneMessage={t('syndicates.flight.removed')}
          isBusy={voidFlight.isPending}
          sendRequest={voidFlight.mutateAsync}
        />
      )}
    </Screen>
  );
}
