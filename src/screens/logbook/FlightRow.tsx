import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DatedRow } from '../../components/DatedRow';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useDurationFormatter } from '../../state/preferences';
import { useChargedFlight } from '../../state/syndicates/charges';
import { computeFlightCost } from '../../utils/costs/flightCost';
import { formatGbp } from '../../utils/format/money';
import { describeAircraftAndRole, describeRoute } from '../../utils/logbook/flightLabels';
import { countsAsFlightTime } from '../../utils/logbook/flights';
import type { Flight } from '../../utils/logbook/records';
import { SyncStatusBadge } from '../sync/SyncStatusBadge';

/** A syndicate share depends on other flights, so this part alone re-renders after every save. */
function CostCaption({ flight }: { flight: Flight }): ReactNode {
  const costGbp = computeFlightCost(useChargedFlight(flight));
  return costGbp !== null && <Text variant="caption">{formatGbp(costGbp)}</Text>;
}

export const FlightRow = memo(function FlightRow({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findAirfield = useAirfieldFinder();
  const formatHours = useDurationFormatter();
  return (
    <DatedRow
      date={flight.date}
      figures={
        <>
          <Text
            variant="numericValue"
            color={countsAsFlightTime(flight) ? 'text' : 'textSecondary'}
          >
            {formatHours(flight.blockMinutes)}
          </Text>
          <CostCaption flight={flight} />
        </>
      }
      onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {describeRoute(flight, findAirfield)}
      </Text>
      <Row gap={4}>
        <Text variant="caption" numberOfLines={1}>
          {describeAircraftAndRole(flight)}
        </Text>
        {flight.trackId !== null && (
          <View role="img" aria-label={t('logbook.hasTrack')}>
            <Icon name="map-marker-path" size={15} color="track" />
          </View>
        )}
      </Row>
      <SyncStatusBadge recordId={flight.id} />
    </DatedRow>
  );
});
