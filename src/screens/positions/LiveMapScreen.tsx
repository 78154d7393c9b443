import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrafficMap, type TrafficMapProps } from './TrafficMap';
import { IcaoSign } from '../../components/IcaoSign';
import { Column, Row } from '../../components/layout';
import { ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CARD_GAP, radii, SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/theme';
import { getShortName } from '../../utils/airfields/names';

interface LiveMapScreenProps extends TrafficMapProps {
  /** Shown above the destination's name. */
  caption: string;
  figure: { label: string; value: string };
  children: ReactNode;
}

/** A map of aircraft bound for one airfield, above a scrolling panel of `children`. */
export function LiveMapScreen({
  caption,
  figure,
  children,
  ...map
}: LiveMapScreenProps): ReactNode {
  const { colors } = useTheme();
  const { destination } = map;
  return (
    <Column flex={1}>
      <View style={styles.map}>
        <TrafficMap {...map} />
      </View>
      <Column flex={1} style={[styles.panel, { backgroundColor: colors.background }]}>
        <Row gap={CARD_GAP} align="flex-end" style={styles.headline}>
          <Column flex={1}>
            <Text variant="caption">{caption}</Text>
            <Row>
              <Text role="heading" variant="subtitle" numberOfLines={2}>
                {getShortName(destination)}
              </Text>
              {destination.icao ? <IcaoSign code={destination.icao} /> : null}
            </Row>
          </Column>
          <Column accessible align="flex-end">
            <Text variant="caption">{figure.label}</Text>
            <Text variant="subtitle">{figure.value}</Text>
          </Column>
        </Row>
        <ScrollContent>{children}</ScrollContent>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: '47%' },
  panel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  headline: { paddingHorizontal: SCREEN_MARGIN + 4, paddingTop: 14, paddingBottom: 10 },
});
