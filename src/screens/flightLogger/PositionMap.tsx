import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { listPositionMarkers } from './positionMarkers';
import { MapView } from '../../components/map/MapView';
import type { MapLine, MapViewProps } from '../../components/map/types';
import { useTheme } from '../../components/theme/theme';
import type { Airfield } from '../../utils/airfields/types';
import { type Bounds, computeBounds } from '../../utils/geo/bounds';
import { computeDistanceNm, type Coordinates } from '../../utils/geo/coordinates';
import type { Fix } from '../../utils/geo/fixes';
import { computeZoom } from '../../utils/geo/mapLabels';

const MAX_NEAREST_DISTANCE_NM = 15;

interface PositionMapProps extends Pick<MapViewProps, 'coveredEdges' | 'padding'> {
  fix: Fix | null;
  /** The camera moves when this list's identity changes. */
  trail: Coordinates[];
  departure?: Airfield;
  nearest?: Airfield;
  marginNm: number;
}

/** The aircraft, its track so far, and a dashed line to the nearest airfield. */
export function PositionMap({
  fix,
  trail,
  departure,
  nearest,
  marginNm,
  ...mapProps
}: PositionMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nearby =
    fix && nearest && computeDistanceNm(fix, nearest) <= MAX_NEAREST_DISTANCE_NM
      ? nearest
      : undefined;
  const bounds = useMemo(
    () => computeBounds(trail.concat(nearby ?? []), marginNm),
    [trail, nearby, marginNm],
  );
  const [visibleBounds, setVisibleBounds] = useState<Bounds>();
  const zoom = computeZoom(visibleBounds ?? bounds, useWindowDimensions().width);
  const airfields = [...new Set([departure, nearby])].filter((airfield) => airfield !== undefined);

  const lines: MapLine[] = [];
  if (fix && nearby)
    lines.push({
      id: 'nearest',
      points: [fix, nearby],
      color: colors.textSecondary,
      width: 1.5,
      isDashed: true,
    });
  if (fix) lines.push({ id: 'trail', points: [...trail, fix], color: colors.track, width: 3.5 });
  return (
    <MapView
      {...mapProps}
      accessibilityLabel={t('flightLogger.map')}
      bounds={bounds}
      isInteractive={false}
      lines={lines}
      markers={fix ? listPositionMarkers(fix, airfields, zoom) : []}
      onBoundsChange={setVisibleBounds}
    />
  );
}
