import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MapView } from '../../components/map/MapView';
import { createWaypointMarker } from '../../components/map/markers';
import { radii } from '../../components/theme/metrics';
import { computeBounds } from '../../utils/geo/bounds';
import type { VisitedAirfield } from '../../utils/totals/visitedAirfields';

const MARGIN_NM = 8;
/** Keeps the outermost markers and their names inside the frame. */
const PADDING = { top: 20, right: 36, bottom: 24, left: 36 };
/** More names than this would cover one another. */
const MAX_LABEL_COUNT = 12;

interface VisitedAirfieldsMapProps {
  visits: VisitedAirfield[];
  height: number;
  /** Makes the map interactive, and names the most visited airfields. */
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
  const markers = visits.flatMap((visit, index) => {
    if (!visit.airfield) return [];
    const label = onSelect && index < MAX_LABEL_COUNT ? visit.name : '';
    return {
      ...createWaypointMarker(visit.key, visit.airfield, label),
      accessibilityLabel: visit.name,
      onPress: onSelect && (() => onSelect(visit)),
    };
  });
  if (markers.length === 0) return null;
  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        accessibilityLabel={t('totals.airfields.map')}
        bounds={bounds}
        padding={PADDING}
        markers={markers}
        isInteractive={onSelect !== undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.card, overflow: 'hidden' } });
