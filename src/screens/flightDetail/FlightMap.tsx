import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapView } from '../../components/map/MapView';
import { createWaypointMarker } from '../../components/map/markers';
import type { MapViewProps } from '../../components/map/types';
import { useTheme } from '../../components/theme/theme';
import { getShortName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { computeBounds } from '../../utils/geo/bounds';
import type { Coordinates } from '../../utils/geo/coordinates';

const UNTRACKED_MARGIN_NM = 18;

export interface FlightGeography {
  departure: Airfield | undefined;
  arrival: Airfield | undefined;
  track: Coordinates[] | undefined;
}

/** Draws the recorded track, or a dashed direct line if there is none. */
export function FlightMap({
  departure,
  arrival,
  track,
  ...framing
}: FlightGeography & Pick<MapViewProps, 'padding' | 'coveredEdges'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const airfields = useMemo(
    () => [...new Set([departure, arrival])].filter((airfield) => airfield !== undefined),
    [departure, arrival],
  );
  const bounds = useMemo(
    () => (track ? computeBounds(track) : computeBounds(airfields, UNTRACKED_MARGIN_NM)),
    [track, airfields],
  );
  return (
    <MapView
      accessibilityLabel={t('logbook.detail.map')}
      bounds={bounds}
      {...framing}
      isInteractive={false}
      lines={[
        {
          id: 'route',
          points: track ?? airfields,
          color: colors.track,
          width: 3,
          isDashed: !track,
        },
      ]}
      markers={airfields.map((airfield) =>
        createWaypointMarker(airfield.id, airfield, getShortName(airfield)),
      )}
    />
  );
}
