import { type ReactNode, useState } from 'react';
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
import { Text } from '../../components/Text';
import { CARD_GAP, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { useScreenInsets } from '../../components/useScreenInsets';
import { useAirfieldFinder } from '../../state/logbook/airfieldFinder';
import { useRecord, useRecordSyncStatus } from '../../state/logbook/records';
import { useTrackQuery } from '../../state/logbook/tracks';
import { describeRoute } from '../../utils/logbook/flightLabels';
import { getArrival, getDeparture } from '../../utils/logbook/routeEnds';
import type { ScreenProps } from '../navigation/types';
import { SyncBanner } from '../sync/SyncBanner';

const MAP_HEIGHT = 300;
const MAP_PADDING = { top: 32, right: 64, bottom: 32, left: 64 };
const TOOLBAR_CLEARANCE = MIN_TOUCH_SIZE + radii.sheet;

export function FlightDetailScreen({ navigation, route }: ScreenProps<'FlightDetail'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const findAirfield = useAirfieldFinder();
  const flight = useRecord('flight', route.params.flightId);
  const syncStatus = useRecordSyncStatus(route.params.flightId);
  const trackQuery = useTrackQuery(flight?.trackId ?? null);
  const track = trackQuery.data;
  const [isToolbarSolid, setIsToolbarSolid] = useState(false);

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
  const heroHeight = hasMap ? MAP_HEIGHT : TOOLBAR_CLEARANCE;
  return (
    <Column flex={1}>
      <ScrollView
        style={{ backgroundColor: colors.background }}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsToolbarSolid(nativeEvent.contentOffset.y > heroHeight - TOOLBAR_CLEARANCE)
        }
      >
        <View style={{ height: insets.top + heroHeight }}>
          {hasMap && (
            <FlightMap
              {...ends}
              track={track}
              coveredEdges={{ top: insets.top, bottom: radii.sheet }}
              padding={MAP_PADDING}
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
          {(syncStatus === 'conflict' || syncStatus === 'rejected') && <SyncBanner />}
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
      <Row
        justify="space-between"
        style={[
          styles.toolbar,
          { paddingTop: insets.top },
          isToolbarSolid && { backgroundColor: colors.background },
        ]}
      >
        <BackButton isFloating={!isToolbarSolid} />
        {isToolbarSolid && (
          <Text variant="heading" numberOfLines={1}>
            {describeRoute(flight, findAirfield)}
          </Text>
        )}
        <IconButton
          variant={isToolbarSolid ? 'surface' : 'floating'}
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
    width: '100%',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: CARD_GAP,
    pointerEvents: 'box-none',
  },
});
