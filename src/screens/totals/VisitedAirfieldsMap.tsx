import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapView } from '../../components/map/MapView';
import { createWaypointMarker } from '../../components/map/markers';
import { radii, SCREEN_MARGIN } from '../../components/theme/metrics';
import { type Bounds, computeBounds } from '../../utils/geo/bounds';
import { computeZoom, removeOverlappingPins } from '../../utils/geo/mapLabels';
import type { VisitedAirfield } from '../../utils/totals/visitedAirfields';

const MARGIN_NM = 8;
/** Keeps the outermost markers and their names inside the frame. */
const PADDING = { top: 20, right: 36, bottom: 24, left: 36 };
const MIN_LABEL_SPACING = 22;

interface VisitedAirfieldsMapProps {
  visits: VisitedAirfield[];
  height: number;
  /** Makes the map interactive, and names the airfields that have room, most visited first. */
  onSelect?(visit: VisitedAirfield): void;
}

/** Renders nothing if the guide has none of the airfields. */
export function VisitedAirfieldsMap({
  visits,
  height,
  onSelect,
}: VisitedAirfieldsMapProps): ReactNode {
  const { t } = useTranslation();
  const bounds = useMemo(
    () =>
      computeBounds(
        visits.flatMap((visit) => visit.airfield ?? []),
        MARGIN_NM,
      ),
    [visits],
  );
  const [visibleBounds, setVisibleBounds] = useState<Bounds>();
  const mapWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const zoom = computeZoom(visibleBounds ?? bounds, mapWidth);
  const pins = visits.flatMap((visit) =>
    visit.airfield ? { visit, position: visit.airfield, label: visit.name } : [],
  );
  const labelledPins = new Set(
    onSelect ? removeOverlappingPins(pins, zoom, MIN_LABEL_SPACING) : [],
  );
  const markers = pins.map((pin) => ({
    ...createWaypointMarker(pin.visit.key, pin.position, labelledPins.has(pin) ? pin.label : ''),
    accessibilityLabel: pin.label,
    onPress: onSelect && (() => onSelect(pin.visit)),
  }));
  if (markers.length === 0) return null;
  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        accessibilityLabel={t('totals.airfields.map')}
        bounds={bounds}
        padding={PADDING}
        markers={markers}
        isInteractive={onSelect !== undefined}
        onBoundsChange={setVisibleBounds}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.card, overflow: 'hidden' } });
