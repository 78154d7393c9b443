import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../state/clock';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useRecords } from '../../state/logbook/records';
import { useCharge, useChargeStatus } from '../../state/syndicates/charges';
import { createRepeatFlight, reverseRoute } from '../../utils/logbook/flightDrafts';
import { describeRoute } from '../../utils/logbook/flightLabels';
import type { Flight, TrackPoint } from '../../utils/logbook/records';
import { formatDate } from '../../utils/time/plainDates';
import { useUndoableDeletion } from '../logbook/useUndoableDeletion';
import { ShareTrackRow } from '../logbookExport/ShareTrackRow';

export function FlightActions({
  flight,
  track,
}: {
  flight: Flight;
  track: TrackPoint[] | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const findAirfield = useAirfieldFinder();
  const history = { flights: useRecords('flight'), fleet: useRecords('aircraft') };
  const deleteWithUndo = useUndoableDeletion('flight');
  const charge = useCharge(flight.syndicateFlightId);
  const chargeStatus = useChargeStatus(flight.syndicateFlightId);

  function repeatFlight(source: Flight, date: string): void {
    navigation.navigate('FlightForm', {
      draft: createRepeatFlight({ id: randomUUID(), date }, source, history),
    });
  }

  async function deleteFlight(): Promise<void> {
    const isStillCharged = chargeStatus === 'sent' && charge?.isVoid === false;
    const message = t(isStillCharged ? 'syndicates.link.entryDeleted' : 'logbook.detail.deleted', {
      name: charge?.syndicateName,
      route: describeRoute(flight, findAirfield),
      date: formatDate(flight.date, 'dayMonth'),
    });
    if (await deleteWithUndo(flight, message)) navigation.goBack();
  }

  return (
    <ListCard>
      {flight.departure !== flight.arrival && (
        <ListRow
          icon="swap-horizontal"
          title={t('logbook.detail.returnFlight')}
          onPress={() => repeatFlight(reverseRoute(flight), flight.date)}
        />
      )}
      <ListRow
        icon="repeat"
        title={t('logbook.detail.repeat')}
        onPress={() => repeatFlight(flight, today)}
      />
      {track && <ShareTrackRow flight={flight} track={track} />}
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('logbook.detail.delete')}
        hasChevron={false}
        onPress={deleteFlight}
      />
    </ListCard>
  );
}
