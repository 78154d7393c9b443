import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AircraftShape } from '../../components/illustrations/AircraftShape';
import { MapView } from '../../components/map/MapView';
import { createWaypointMarker } from '../../components/map/markers';
import type { MapLine, MapMarker, MapPadding } from '../../components/map/types';
import { useTheme } from '../../components/theme/theme';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { computeBounds } from '../../utils/geo/bounds';
import { computeDistanceNm, type Coordinates } from '../../utils/geo/coordinates';
import type { Fix } from '../../utils/geo/fixes';

const MAX_NEAREST_DISTANCE_NM = 15;
const HEADING_STEP_DEG = 5;

function createOwnAircraftMarker(fix: Fix, accessibilityLabel: string): MapMarker {
  const headingDeg = Math.round((fix.trackDeg ?? 0) / HEADING_STEP_DEG) * HEADING_STEP_DEG;
  return {
    id: 'ownAircraft',
    position: fix,
    accessibilityLabel,
    zIndex: 1000,
    contentKey: String(headingDeg),
    content: (
      <Svg width={40} height={40}>
        <AircraftShape x={20} y={20} headingDeg={headingDeg} />
      </Svg>
    ),
  };
}

interface PositionMapProps {
  fix: Fix | null;
  /** The camera moves when this list's identity changes. */
  trail: Coordinates[];
  departure?: Airfield;
  nearest?: Airfield;
  marginNm: number;
  padding?: MapPadding;
}

/** The aircraft, its track so far, and a dashed line to the nearest airfield. */
export function PositionMap({
  fix,
  trail,
  departure,
  nearest,
  marginNm,
  padding,
}: PositionMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nearby =
    fix && nearest && computeDistanceNm(fix, nearest) <= MAX_NEAREST_DISTANCE_NM
      ? nearest
      : undefined;
  const [height, setHeight] = useState(0);
  const bounds = useMemo(
    () => computeBounds(trail.concat(nearby ?? []), marginNm),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A new height must refit the camera.
    [trail, nearby, marginNm, height],
  );

  const lines: MapLine[] = [];
  const markers = [...new Set([departure, nearby])]
    .filter((airfield) => airfield !== undefined)
    .map((airfield) => createWaypointMarker(airfield.id, airfield, getShortName(airfield)));
  if (fix && nearby)
    lines.push({
      id: 'nearest',
      points: [fix, nearby],
      color: colors.textSecondary,
      width: 1.5,
      isDashed: true,
    });
  if (fix) {
    lines.push({ id: 'trail', points: [...trail, fix], color: colors.track, width: 3.5 });
    markers.push(createOwnAircraftMarker(fix, t('flightLogger.yourAircraft')));
  }
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        accessibilityLabel={t('flightLogger.map')}
        bounds={bounds}
        padding={padding}
        isInteractive={false}
        lines={lines}
        markers={markers}
      />
    </View>
  );
}
