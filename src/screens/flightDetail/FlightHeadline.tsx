import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { FlightGeography } from './FlightMap';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/theme';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useDurationFormatter, useUnits } from '../../state/preferences';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { joinDetails, UNKNOWN_VALUE } from '../../utils/format/text';
import { formatDistance, joinMeasurement } from '../../utils/format/units';
import { computeDistanceNm, computePathLengthNm } from '../../utils/geo/coordinates';
import { describeAircraftAndRole } from '../../utils/logbook/flightLabels';
import type { Flight } from '../../utils/logbook/records';
import { formatDate } from '../../utils/time/plainDates';
import { SyncStatusBadge } from '../sync/SyncStatusBadge';

const MAX_CODE_LENGTH = 5;
const MAX_SHORT_NAME_LENGTH = 9;

/** Longer text is smaller, so that no word breaks on a narrow phone. */
function getRouteEndVariant({ length }: string): 'title' | 'numericValue' | 'bodyStrong' {
  if (length <= MAX_CODE_LENGTH) return 'title';
  return length <= MAX_SHORT_NAME_LENGTH ? 'numericValue' : 'bodyStrong';
}

function RouteEndLabel({
  text,
  airfield,
  align,
}: {
  text: string;
  airfield: Airfield | undefined;
  align: 'left' | 'right';
}): ReactNode {
  const name = airfield ? getShortName(airfield) : text;
  return (
    <Column style={styles.routeEnd}>
      <Text variant={getRouteEndVariant(text)} align={align}>
        {text || UNKNOWN_VALUE}
      </Text>
      {name !== text && (
        <Text variant="caption" align={align}>
          {name}
        </Text>
      )}
    </Column>
  );
}

export function FlightHeadline({
  flight,
  departure,
  arrival,
  track,
}: FlightGeography & { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dateStyle = useIsNarrowScreen() ? 'dayMonthYear' : 'full';
  const units = useUnits();
  const formatHours = useDurationFormatter();

  function describeDistance(): string {
    const formatNm = (distanceNm: number): string =>
      joinMeasurement(formatDistance(distanceNm, units));
    if (track) return t('logbook.detail.flown', { distance: formatNm(computePathLengthNm(track)) });
    if (!departure || !arrival || departure === arrival) return '';
    return t('logbook.detail.direct', {
      distance: formatNm(computeDistanceNm(departure, arrival)),
    });
  }

  return (
    <Column style={styles.headline}>
      <Text variant="caption">
        {joinDetails(formatDate(flight.date, dateStyle), describeAircraftAndRole(flight))}
      </Text>
      <Row gap={14}>
        <RouteEndLabel text={flight.departure} airfield={departure} align="left" />
        <Column flex={1} align="center" gap={2}>
          <Text variant="numericValue">
            {flight.blockMinutes > 0 ? formatHours(flight.blockMinutes) : UNKNOWN_VALUE}
          </Text>
          <Svg aria-hidden width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.chartBarMuted}
              strokeWidth={2}
              strokeDasharray="2 3"
            />
          </Svg>
          <Text variant="caption" align="center">
            {describeDistance()}
          </Text>
        </Column>
        <RouteEndLabel text={flight.arrival} airfield={arrival} align="right" />
      </Row>
      <SyncStatusBadge recordId={flight.id} />
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: 4 },
  routeEnd: { maxWidth: '36%' },
});
