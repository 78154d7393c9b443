import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AirfieldCard } from './AirfieldCard';
import { FilterChips } from './FilterChips';
import { LocateButton } from './LocateButton';
import { MapPointSheet } from './MapPointSheet';
import { NoMatchesCard } from './NoMatchesCard';
import { SearchButton } from './SearchButton';
import { useMapFocus } from './useMapFocus';
import { IconButton } from '../../../components/IconButton';
import { AirfieldMap } from '../../../components/map/AirfieldMap';
import { createOwnPositionMarker, createWaypointMarker } from '../../../components/map/markers';
import { CARD_GAP, FLOATING_SHADOW, radii, SCREEN_MARGIN } from '../../../components/theme/metrics';
import { useScreenInsets } from '../../../components/useScreenInsets';
import { useAirfields } from '../../../state/airfields/guide';
import { useFavouriteAirfields, useHomeAirfield } from '../../../state/airfields/myAirfields';
import { useCurrentPosition } from '../../../state/location/currentPosition';
import { useUnits } from '../../../state/preferences';
import { type AirfieldFilter, filterAirfields } from '../../../utils/airfields/filters';
import { DEFAULT_RANGE_NM } from '../../../utils/airfields/range';
import { formatDistance, joinMeasurement } from '../../../utils/format/units';
import type { Coordinates } from '../../../utils/geo/coordinates';
import type { ScreenProps } from '../../navigation/types';
import { MissingGuideCard } from '../MissingGuideCard';

const CONTROLS_HEIGHT = 116;
const MIN_AIRFIELD_CARD_HEIGHT = 170;
const LEGAL_LINK_HEIGHT = 16;

export function AirfieldMapScreen({ route }: ScreenProps<'AirfieldMap'>): ReactNode {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const units = useUnits();
  const allAirfields = useAirfields();
  const home = useHomeAirfield();
  const favourites = useFavouriteAirfields();
  const { position } = useCurrentPosition();
  const [filters, setFilters] = useState<AirfieldFilter[]>([]);
  const focus = useMapFocus(route.params, () => setFilters([]));
  const [measuredCardHeight, setMeasuredCardHeight] = useState(0);
  const [isSatellite, setIsSatellite] = useState(false);
  const [pressedPoint, setPressedPoint] = useState<Coordinates | null>(null);

  const airfields = useMemo(
    () => filterAirfields(allAirfields, filters, favourites),
    [allAirfields, filters, favourites],
  );
  const selected = airfields.find(({ id }) => id === focus.selectedId);
  // The camera can move before a new card has been measured.
  const cardHeight = Math.max(measuredCardHeight, selected ? MIN_AIRFIELD_CARD_HEIGHT : 0);
  const layerToggle = {
    label: t(isSatellite ? 'airfields.map.showStandard' : 'airfields.map.showSatellite'),
    onPress: () => setIsSatellite(!isSatellite),
  };

  function toggleFilter(filter: AirfieldFilter): void {
    const isAdded = !filters.includes(filter);
    setFilters(isAdded ? [...filters, filter] : filters.filter((other) => other !== filter));
    if (isAdded && filter === 'favourites' && favourites.length > 0) focus.showPoints(favourites);
  }

  return (
    <View style={styles.screen}>
      <AirfieldMap
        airfields={airfields}
        bounds={focus.bounds}
        coveredEdges={{ top: insets.top + CONTROLS_HEIGHT, bottom: cardHeight + CARD_GAP }}
        selectedId={selected?.id}
        preferredIds={[...(home ? [home] : []), ...favourites].map(({ id }) => id)}
        ring={
          home && {
            centre: home,
            radiusNm: DEFAULT_RANGE_NM,
            label: joinMeasurement(formatDistance(DEFAULT_RANGE_NM, units)),
          }
        }
        markers={[
          position && createOwnPositionMarker(position),
          pressedPoint &&
            createWaypointMarker('pressedPoint', pressedPoint, t('airfields.origin.mapPoint')),
        ].filter((marker) => marker !== null)}
        isSatellite={isSatellite}
        onPinPress={focus.pressPin}
        onPress={focus.clearSelection}
        onLongPress={setPressedPoint}
      />
      <View style={[styles.controls, { paddingTop: insets.top }]}>
        <SearchButton />
        <FilterChips filters={filters} onToggle={toggleFilter} />
        <View style={styles.button}>
          <IconButton
            variant="floating"
            icon={isSatellite ? 'layers' : 'layers-outline'}
            {...layerToggle}
          />
        </View>
      </View>
      <View style={styles.controls}>
        <View style={[styles.button, styles.locateButton]}>
          <LocateButton onLocate={(point) => focus.showPoints([point])} />
        </View>
        <View
          style={styles.card}
          onLayout={({ nativeEvent }) => setMeasuredCardHeight(nativeEvent.layout.height)}
        >
          {selected && <AirfieldCard airfield={selected} />}
          {allAirfields.length === 0 && <MissingGuideCard />}
          {allAirfields.length > 0 && airfields.length === 0 && (
            <NoMatchesCard filters={filters} onClear={() => setFilters([])} />
          )}
        </View>
      </View>
      {pressedPoint && (
        <MapPointSheet
          point={pressedPoint}
          layerToggle={layerToggle}
          onClose={() => setPressedPoint(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  controls: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  button: { alignSelf: 'flex-end' },
  locateButton: { marginBottom: LEGAL_LINK_HEIGHT },
  card: {
    marginBottom: CARD_GAP,
    borderRadius: radii.card,
    boxShadow: FLOATING_SHADOW,
  },
});
