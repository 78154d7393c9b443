import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createAircraftMarker,
  createCourseLine,
  createRingLabel,
  isLocated,
} from './trafficOverlays';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { MapView } from '../../components/map/MapView';
import { createWaypointMarker } from '../../components/map/markers';
import { BackButton } from '../../components/Screen';
import { radii, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { useScreenInsets } from '../../components/useScreenInsets';
import { useUnits } from '../../state/preferences';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { type Bounds, computeBounds } from '../../utils/geo/bounds';
import { computeDistanceNm, type Coordinates } from '../../utils/geo/coordinates';
import { computeZoom } from '../../utils/geo/mapLabels';
import { listLabelledIds } from '../../utils/positions/labels';
import type { TrackedAircraft } from '../../utils/positions/progress';

// A ring gives scale to a map that has no aircraft.
const RING_RADIUS_NM = 15;
const REFIT_DISTANCE_NM = 3;
const RING_PADDING = { top: 0, right: 44, bottom: 16, left: 44 };
// Keeps aircraft below the buttons, and their labels on the map.
const FLEET_PADDING = { top: 60, right: 44, bottom: 30, left: 44 };

/**
 * Frames the destination and `positions` when `fitKey` changes or an aircraft flies well beyond
 * the others. In between, the camera is the user's to move.
 */
function useFittedBounds(
  destination: Coordinates,
  positions: Coordinates[],
  fitKey: string,
): Bounds {
  const bounds = computeBounds(
    [destination, ...positions],
    positions.length > 0 ? 1 : RING_RADIUS_NM,
  );
  const rangeNm = Math.max(
    0,
    ...positions.map((position) => computeDistanceNm(destination, position)),
  );
  const [fit, setFit] = useState({ fitKey, rangeNm, bounds });
  if (fit.fitKey !== fitKey || rangeNm > fit.rangeNm + REFIT_DISTANCE_NM)
    setFit({ fitKey, rangeNm, bounds });
  return fit.bounds;
}

export interface TrafficMapProps {
  destination: Airfield;
  fleet: TrackedAircraft[];
  selectedId: string | null;
  onSelect(aircraftId: string | null): void;
  /** Buttons at the top right. */
  actions?: ReactNode;
}

export function TrafficMap({
  destination,
  fleet,
  selectedId,
  onSelect,
  actions,
}: TrafficMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useScreenInsets();
  const units = useUnits();
  const [fitCount, setFitCount] = useState(0);
  const [mapWidth, setMapWidth] = useState(0);
  const [visibleBounds, setVisibleBounds] = useState<Bounds>();
  const fitCamera = (): void => setFitCount((count) => count + 1);

  const located = fleet.filter(isLocated);
  const bounds = useFittedBounds(
    destination,
    located.map(({ progress }) => progress.position),
    [fitCount, destination.id, ...located.map(({ id }) => id).sort()].join(),
  );
  const name = getShortName(destination);
  const labelledIds = listLabelledIds(
    located.map(({ id, label, progress }) => ({ id, label, position: progress.position })),
    {
      destination: { id: destination.id, label: name, position: destination },
      selectedId,
      zoom: computeZoom(visibleBounds ?? bounds, mapWidth),
    },
  );
  const destinationLabel = labelledIds.includes(destination.id) ? name : '';
  const destinationMarker = {
    ...createWaypointMarker(destination.id, destination, destinationLabel),
    accessibilityLabel: name,
  };
  const markers = located.map((aircraft) => ({
    ...createAircraftMarker(aircraft, {
      isSelected: aircraft.id === selectedId,
      isLabelled: labelledIds.includes(aircraft.id),
    }),
    onPress: () => onSelect(aircraft.id),
  }));
  const lines = located.map((aircraft) =>
    createCourseLine(aircraft, { destination, isSelected: aircraft.id === selectedId, colors }),
  );

  const hasRing = located.length === 0;
  const ring = { id: 'ring', centre: destination, radiusNm: RING_RADIUS_NM, color: colors.link };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => {
        setMapWidth(nativeEvent.layout.width);
        fitCamera();
      }}
    >
      <MapView
        accessibilityLabel={t('positions.map')}
        bounds={bounds}
        coveredEdges={{ top: insets.top, bottom: radii.sheet }}
        padding={hasRing ? RING_PADDING : FLEET_PADDING}
        circles={hasRing ? [ring] : []}
        lines={lines}
        markers={[destinationMarker, ...(hasRing ? [createRingLabel(ring, units)] : markers)]}
        onPress={() => onSelect(null)}
        onBoundsChange={setVisibleBounds}
      />
      <Row style={[styles.controls, { top: insets.top, left: SCREEN_MARGIN }]}>
        <BackButton isFloating />
      </Row>
      <Row style={[styles.controls, { top: insets.top, right: SCREEN_MARGIN }]}>
        {!hasRing && (
          <IconButton
            variant="floating"
            icon="image-filter-center-focus"
            label={t('positions.fitMap')}
            onPress={fitCamera}
          />
        )}
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ controls: { position: 'absolute' } });
