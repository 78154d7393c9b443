import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FlightActions } from './FlightActions';
import { FlightCostCard } from './FlightCostCard';
import { FlightFactsCard } from './FlightFactsCard';
import { FlightHeadline } from './FlightHeadline';
import { FlightMap } from './FlightMap';
import { FlightTimesCard } from './FlightTimesCard';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { BackButton, Screen } from '../../components/Screen';
import { CARD_GAP, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { useScreenInsets } from '../../components/useScreenInsets';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useRecord } from '../../state/logbook/records';
import { useTrackQuery } from '../../state/logbook/tracks';
import { getArrival, getDeparture } from '../../utils/logbook/routeEnds';
import type { ScreenProps } from '../navigation/types';

const MAP_HEIGHT = 300;

export function FlightDetailScreen({ navigation, route }: ScreenProps<'FlightDetail'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const findAirfield = useAirfieldFinder();
  const flight = useRecord('flight', route.params.flightId);
  const trackQuery = useTrackQuery(flight?.trackId ?? null);
  const track = trackQuery.data;

  if (!flight) {
    return (
      <Screen title={t('logbook.detail.title')}>
        <EmptyState
          icon="trash-can-outline"
          title={t('logbook.detail.missingTitle')}
          message={t('logbook.detail.missingMessage')}
        />
      </Screen>
    );
  }

  const ends = {
    departure: findAirfield(getDeparture(flight)),
    arrival: findAirfield(getArrival(flight)),
  };
  const hasMap = Boolean(track ?? ends.departure ?? ends.arrival);
  return (
    <Column flex={1}>
      <ScrollView style={{ backgroundColor: colors.background }}>
        <View style={{ height: insets.top + (hasMap ? MAP_HEIGHT : MIN_TOUCH_SIZE + radii.sheet) }}>
          {hasMap && (
            <FlightMap
              {...ends}
              track={track}
              padding={{ top: insets.top + 32, right: 64, bottom: 56, left: 64 }}
            />
          )}
        </View>
        <Column
          gap={CARD_GAP}
          style={[
            styles.panel,
            { backgroundColor: colors.background, marginBottom: insets.bottom },
          ]}
        >
          <FlightHeadline flight={flight} {...ends} track={track} />
          {trackQuery.isError && (
            <Banner
              icon="cloud-off-outline"
              message={t('logbook.detail.trackUnavailable')}
              action={{ label: t('common.retry'), onPress: trackQuery.refetch }}
            />
          )}
          <FlightTimesCard flight={flight} track={track} />
          <FlightCostCard flight={flight} />
          <FlightFactsCard flight={flight} />
          <FlightActions flight={flight} track={track} />
        </Column>
      </ScrollView>
      <Row justify="space-between" style={[styles.toolbar, { top: insets.top }]}>
        <BackButton isFloating />
        <IconButton
          variant="floating"
          icon="pencil-outline"
          label={t('flightForm.editTitle')}
          onPress={() => navigation.navigate('FlightForm', { flightId: flight.id })}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: -radii.sheet, padding: SCREEN_MARGIN, borderRadius: radii.sheet },
  toolbar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
});
