import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VENUE_ICONS } from './venueIcons';
import { Icon } from '../../../components/Icon';
import { Stat, StatRow } from '../../../components/Stat';
import { useTheme } from '../../../components/theme/theme';
import { useUnits } from '../../../state/preferences';
import type { Airfield } from '../../../utils/airfields/types';
import { formatDistance } from '../../../utils/format/units';
import { computeDistanceNm } from '../../../utils/geo/coordinates';
import {
  getGroundUnits,
  type Venue,
  VENUE_KINDS,
  WALKING_DISTANCE_NM,
} from '../../../utils/nearby/places';
import { MapCard } from '../../airfields/MapCard';

// Leaves room for the outermost marker.
const MAP_MARGIN = 1.2;

export function VenueMap({ airfield, venues }: { airfield: Airfield; venues: Venue[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = getGroundUnits(useUnits());
  const distancesNm = venues.map((venue) => computeDistanceNm(airfield, venue));
  const markers = venues.map((venue) => ({
    id: venue.id,
    position: { latitude: venue.latitude, longitude: venue.longitude },
    accessibilityLabel: venue.name,
    contentKey: colors.text,
    content: (
      <View style={[styles.marker, { backgroundColor: colors.text, borderColor: colors.surface }]}>
        <Icon name={VENUE_ICONS[venue.kind]} size={14} color="surface" />
      </View>
    ),
  }));
  return (
    <MapCard
      height={210}
      centre={airfield}
      radiusNm={Math.max(WALKING_DISTANCE_NM, ...distancesNm) * MAP_MARGIN}
      airfields={[airfield]}
      selectedId={airfield.id}
      markers={markers}
      ring={{ centre: airfield, radiusNm: WALKING_DISTANCE_NM, label: t('nearby.food.ring') }}
    >
      <StatRow>
        {VENUE_KINDS.map((kind) => {
          const distanceNm = distancesNm[venues.findIndex((venue) => venue.kind === kind)];
          return (
            distanceNm !== undefined && (
              <Stat
                key={kind}
                label={t(`nearby.food.nearest.${kind}`)}
                {...formatDistance(distanceNm, units)}
              />
            )
          );
        })}
      </StatRow>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
