import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { AirfieldMap } from '../../components/map/AirfieldMap';
import { useBoundsAround } from '../../components/map/useBoundsAround';
import { CARD_PADDING } from '../../components/theme/metrics';
import type { Coordinates } from '../../utils/geo/coordinates';

interface MapCardProps extends Omit<ComponentProps<typeof AirfieldMap>, 'bounds'> {
  centre: Coordinates;
  radiusNm: number;
  height: number;
  children: ReactNode;
}

/** A card with a still map of airfields above `children`. */
export function MapCard({
  centre,
  radiusNm,
  height,
  children,
  ...mapProps
}: MapCardProps): ReactNode {
  const bounds = useBoundsAround(centre, radiusNm);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={[styles.map, { height }]}>
        <AirfieldMap {...mapProps} bounds={bounds} isInteractive={false} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { marginTop: -CARD_PADDING, marginHorizontal: -CARD_PADDING, pointerEvents: 'none' },
});
