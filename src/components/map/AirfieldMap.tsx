import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createPinMarker } from './airfieldMarkers';
import { MapView } from './MapView';
import { MapLabel } from './markers';
import type { MapMarker, MapViewProps } from './types';
import {
  type AirfieldPin,
  createClusterIndex,
  listCompactPins,
  listPins,
} from '../../utils/airfields/pins';
import type { Airfield } from '../../utils/airfields/types';
import type { Bounds } from '../../utils/geo/bounds';
import { computeDestination, type Coordinates } from '../../utils/geo/coordinates';
import { arePinsOverlapping, computeZoom } from '../../utils/geo/mapLabels';
import { t } from '../../utils/i18n';
import { useTheme } from '../theme/theme';

const RING_LABEL_BEARINGS_DEG = [0, 20, 340, 40, 320, 180, 160, 200, 140, 220];
const RING_LABEL_CLEARANCE = 32;

interface RangeRing {
  centre: Coordinates;
  radiusNm: number;
  label: string;
}

interface AirfieldMapProps extends Omit<MapViewProps, 'accessibilityLabel' | 'circles'> {
  accessibilityLabel?: string;
  airfields: Airfield[];
  selectedId?: string;
  /** After the selected airfield, these stand for their clusters. */
  preferredIds?: string[];
  ring?: RangeRing;
  isCompact?: boolean;
  onPinPress?(pin: AirfieldPin): void;
}

/** Labels the ring at the first position that is clear of `pins`, if there is one. */
function listRingMarkers(
  { centre, radiusNm, label }: RangeRing,
  pins: AirfieldPin[],
  zoom: number,
): MapMarker[] {
  const position = RING_LABEL_BEARINGS_DEG.map((bearingDeg) =>
    computeDestination(centre, bearingDeg, radiusNm),
  ).find(
    (candidate) =>
      !pins.some((pin) =>
        arePinsOverlapping(pin, { position: candidate, label }, zoom, RING_LABEL_CLEARANCE),
      ),
  );
  if (!position) return [];
  const content = <MapLabel text={label} color="link" />;
  return [{ id: 'ringLabel', position, accessibilityLabel: label, contentKey: label, content }];
}

/** A MapView with clustered pins for `airfields`. */
export function AirfieldMap({
  airfields,
  selectedId,
  preferredIds = [],
  ring,
  isCompact,
  markers = [],
  accessibilityLabel = t('airfields.map.label'),
  onPinPress,
  onBoundsChange,
  ...mapProps
}: AirfieldMapProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [reportedBounds, setReportedBounds] = useState<Bounds>();
  const visibleBounds = reportedBounds ?? mapProps.bounds;
  const index = useMemo(() => createClusterIndex(airfields), [airfields]);

  const leadingIds = selectedId ? [selectedId, ...preferredIds] : preferredIds;
  const zoom = computeZoom(visibleBounds, width);
  const pins = (isCompact ? listCompactPins : listPins)(index, visibleBounds, zoom, leadingIds);
  const pinMarkers = pins.map((pin) => ({
    ...createPinMarker(pin, pin.airfield.id === selectedId),
    onPress: onPinPress && (() => onPinPress(pin)),
  }));

  return (
    <View
      style={StyleSheet.absoluteFill}
      // A map on a hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
    >
      <MapView
        {...mapProps}
        accessibilityLabel={accessibilityLabel}
        markers={[...(ring ? listRingMarkers(ring, pins, zoom) : []), ...markers, ...pinMarkers]}
        circles={
          ring && [{ id: 'ring', centre: ring.centre, radiusNm: ring.radiusNm, color: colors.link }]
        }
        onBoundsChange={(bounds) => {
          setReportedBounds(bounds);
          onBoundsChange?.(bounds);
        }}
      />
    </View>
  );
}
